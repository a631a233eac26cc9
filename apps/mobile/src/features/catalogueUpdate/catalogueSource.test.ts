import { createFakeKeyValueStore } from "../../../../../dev/testing/fakeKeyValueStore";
import { TEST_PLATE } from "../../../../../packages/planning/src/testing/fixtures";
import { createCatalogueSource } from "./catalogueSource";

const NEWER_CATALOGUE = {
  version: "2.0.0",
  updatedAt: "2030-01-01T00:00:00Z",
  supportChannel: "help@clinic.example",
  implants: [TEST_PLATE],
};

function createServices(catalogue, isConnected = true) {
  const response = { status: 200, body: JSON.stringify(catalogue), entityTag: '"tag"' };
  return {
    keyValueStore: createFakeKeyValueStore(),
    downloadClient: { fetchCatalogue: jest.fn().mockResolvedValue(response) },
    networkMonitor: { isConnected: async () => isConnected },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("uses a newer catalogue, also after a restart", async () => {
  const services = createServices(NEWER_CATALOGUE);
  await createCatalogueSource(services).checkForUpdate();
  expect(createCatalogueSource(services).getCatalogue().version).toBe("2.0.0");
});

it.each([
  ["an older", { ...NEWER_CATALOGUE, version: "0.9.0", updatedAt: "2020-01-01T00:00:00Z" }],
  ["an invalid", { ...NEWER_CATALOGUE, implants: [{ id: "plate" }] }],
])("keeps the bundled catalogue when the server has %s one", async (_description, catalogue) => {
  const source = createCatalogueSource(createServices(catalogue));
  await source.checkForUpdate();
  expect(source.getCatalogue().version).toBe("1.0.0");
});

it("gives up after 10 s", async () => {
  const services = createServices(NEWER_CATALOGUE);
  services.downloadClient.fetchCatalogue = (_tag, signal) =>
    new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
  const result = createCatalogueSource(services).checkForUpdate();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toBe("unavailable");
});

it("checks at most once a day, with the last entity tag", async () => {
  const services = createServices(NEWER_CATALOGUE);
  for (const elapsedHours of [0, 23, 1]) {
    jest.advanceTimersByTime(elapsedHours * 3_600_000);
    await createCatalogueSource(services).checkForUpdateIfDue();
  }
  expect(services.downloadClient.fetchCatalogue.mock.calls.map(([tag]) => tag)).toEqual([
    null,
    '"tag"',
  ]);
});

it("does not use up the day's check while offline", async () => {
  const services = createServices(NEWER_CATALOGUE, false);
  await createCatalogueSource(services).checkForUpdateIfDue();
  expect(services.keyValueStore.listKeys()).toEqual([]);
});
