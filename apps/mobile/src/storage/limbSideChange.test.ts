import { runWithFaultAtEachWrite } from "../../../../dev/testing/faultRuns";
import {
  addTestImage,
  computeExpectedLayout,
  createStorageFixture,
  listPlans,
  readLayout,
  type StorageFixture,
} from "../../../../dev/testing/storageFixture";
import { openStorage } from "./openStorage";
import type { Storage } from "./storageTypes";

const SIDES_BEFORE = ["left", "left", "left"];
const SIDES_AFTER = ["right", "right", "right"];

async function createFixture() {
  const fixture = await createStorageFixture();
  await addTestImage(fixture, fixture.project.id);
  return fixture;
}

function correctLimbSide({ storage, project }: StorageFixture) {
  return storage.updateProject(project.id, { ...project, limbSide: "right" });
}

/** Returns the project's side, then the side of each image. */
function listSides(storage: Storage): string[] {
  const [{ id, limbSide }] = storage.getProjectList().projects;
  return [limbSide, ...listPlans(storage, id).map(({ image }) => image.limbSide)];
}

beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

it("changes every side or none when one write fails", async () => {
  const runs = await runWithFaultAtEachWrite(createFixture, correctLimbSide, "failNthWrite");
  for (const { fixture, hasResolved } of runs) {
    expect(listSides(fixture.storage)).toEqual(hasResolved ? SIDES_AFTER : SIDES_BEFORE);
  }
});

describe("after a crash or a full disk at any write", () => {
  const runWithEachFault = () =>
    runWithFaultAtEachWrite(createFixture, correctLimbSide, "failWritesFrom");

  it("has changed every side or none after a restart", async () => {
    for (const { fixture, hasResolved } of await runWithEachFault()) {
      const sides = listSides(await openStorage(fixture.services));
      expect(sides).toEqual(hasResolved ? SIDES_AFTER : SIDES_BEFORE);
    }
  });

  it("leaves no marker after a restart", async () => {
    for (const { fixture } of await runWithEachFault()) {
      const storage = await openStorage(fixture.services);
      expect(readLayout(fixture.services)).toEqual(computeExpectedLayout(storage));
    }
  });

  it("changes every side when it is retried", async () => {
    for (const { fixture } of await runWithEachFault()) {
      await correctLimbSide(fixture);
      expect(listSides(fixture.storage)).toEqual(SIDES_AFTER);
    }
  });

  it("keeps a side that is set by hand before the restart", async () => {
    for (const { fixture } of await runWithEachFault()) {
      await fixture.storage.updateImage(fixture.plan.image.id, { limbSide: "none" });
      expect(listSides(await openStorage(fixture.services))[1]).toBe("none");
    }
  });
});
