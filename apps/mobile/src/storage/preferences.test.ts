import { createFakeStorageServices } from "../../../../dev/testing/storageFixture";
import { openStorage } from "./openStorage";

it("has not accepted the disclaimer on a fresh install", async () => {
  const storage = await openStorage(createFakeStorageServices());
  expect(storage.getPreference("isDisclaimerAccepted")).toBe(false);
});

it("keeps a pending capture over a restart", async () => {
  const services = createFakeStorageServices();
  const capture = { projectId: "6f1c2c0e-5b1a-4c55-9d53-0c1f6f0a7b11", phase: "postop" } as const;
  (await openStorage(services)).setPreference("pendingCapture", capture);
  expect((await openStorage(services)).getPreference("pendingCapture")).toEqual(capture);
});

it("reads a value of the wrong type as the default", async () => {
  const services = createFakeStorageServices();
  services.keyValueStore.setString(
    "preference:isSawSnappingEnabled",
    '{"schemaVersion":1,"data":"yes"}',
  );
  expect((await openStorage(services)).getPreference("isSawSnappingEnabled")).toBe(false);
});

it("reads an empty blade list as the default", async () => {
  const services = createFakeStorageServices();
  services.keyValueStore.setString("preference:bladeRadiiMm", '{"schemaVersion":1,"data":[]}');
  expect((await openStorage(services)).getPreference("bladeRadiiMm")).toEqual([
    12, 15, 18, 21, 24, 27, 30,
  ]);
});

it("reads a target TPA outside 0 to 15° as the default", async () => {
  const services = createFakeStorageServices();
  services.keyValueStore.setString(
    "preference:defaultTargetTpaDeg",
    '{"schemaVersion":1,"data":16}',
  );
  expect((await openStorage(services)).getPreference("defaultTargetTpaDeg")).toBe(5);
});
