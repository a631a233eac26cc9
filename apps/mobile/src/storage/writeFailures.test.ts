import { createFakeKeyValueStore } from "../../../../dev/testing/fakeKeyValueStore";
import {
  describeState,
  runWithFaultAtEachWrite,
  type FaultName,
} from "../../../../dev/testing/faultRuns";
import {
  buildNewImage,
  buildProjectFields,
  writeImageFiles,
} from "../../../../dev/testing/seedProject";
import {
  changeImage,
  computeExpectedLayout,
  createStorageFixture,
  readLayout,
  removeAllKeys,
  type StorageFixture,
} from "../../../../dev/testing/storageFixture";
import { openStorage } from "./openStorage";
import type { NewImageFiles } from "./storageTypes";

type Operation = (fixture: StorageFixture, files: NewImageFiles) => Promise<unknown>;

const STATE_BEFORE = ["Left TPLO (1): Lateral"];

const OPERATIONS: { name: string; run: Operation; stateAfter: string[] }[] = [
  {
    name: "createProject",
    run: ({ storage }) => storage.createProject(buildProjectFields({ title: "New" })),
    stateAfter: ["Left TPLO (1): Lateral", "New (0): "],
  },
  {
    name: "updateProject",
    run: ({ storage, project }) =>
      storage.updateProject(project.id, { ...project, title: "Edited" }),
    stateAfter: ["Edited (1): Lateral"],
  },
  {
    name: "duplicateProject",
    run: ({ storage, project }) => storage.duplicateProject(project.id, "Copy"),
    stateAfter: ["Copy (1): Lateral", "Left TPLO (1): Lateral"],
  },
  {
    name: "deleteProject",
    run: ({ storage, project }) => storage.deleteProject(project.id),
    stateAfter: [],
  },
  {
    name: "addImage",
    run: ({ storage, project }, files) =>
      storage.addImage(buildNewImage(project.id, { name: "Added" }), files),
    stateAfter: ["Left TPLO (2): Lateral, Added"],
  },
  {
    name: "savePlan",
    run: ({ storage, plan }) => storage.savePlan(changeImage(plan, { name: "Saved" })),
    stateAfter: ["Left TPLO (1): Saved"],
  },
  {
    name: "addProcessedFiles, then savePlan",
    async run({ storage, plan }, files) {
      const fileUris = await storage.addProcessedFiles(plan.image.id, files);
      await storage.savePlan(changeImage(plan, { ...fileUris, name: "Mirrored" }));
    },
    stateAfter: ["Left TPLO (1): Mirrored"],
  },
  {
    name: "deleteImage",
    run: ({ storage, project, plan }) => storage.deleteImage(project.id, plan.image.id),
    stateAfter: ["Left TPLO (0): "],
  },
];

async function createFixtureWithFiles() {
  const fixture = await createStorageFixture();
  return { ...fixture, files: await writeImageFiles(fixture.services, fixture.plan.image) };
}

function runWithEachFault(operation: Operation, faultName: FaultName) {
  return runWithFaultAtEachWrite(
    createFixtureWithFiles,
    (fixture) => operation(fixture, fixture.files),
    faultName,
  );
}

beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

describe.each(OPERATIONS)("$name", ({ run, stateAfter }) => {
  it("shows the change after a failed write only if it resolved", async () => {
    for (const { fixture, hasResolved } of await runWithEachFault(run, "failNthWrite")) {
      const expectedState = hasResolved ? stateAfter : STATE_BEFORE;
      expect(describeState(fixture.storage)).toEqual(expectedState);
      expect(describeState(await openStorage(fixture.services))).toEqual(expectedState);
    }
  });

  it("takes effect once when it is retried after a rejection", async () => {
    for (const { fixture, hasResolved } of await runWithEachFault(run, "failNthWrite")) {
      if (!hasResolved) await run(fixture, fixture.files);
      expect(describeState(await openStorage(fixture.services))).toEqual(stateAfter);
    }
  });

  it("is complete or absent after a crash at any write", async () => {
    for (const { fixture, hasResolved } of await runWithEachFault(run, "failWritesFrom")) {
      const allowedStates = hasResolved ? [stateAfter] : [STATE_BEFORE, stateAfter];
      expect(allowedStates).toContainEqual(describeState(await openStorage(fixture.services)));
    }
  });

  it("leaves no extra or missing key or file after a crash at any write", async () => {
    for (const { fixture } of await runWithEachFault(run, "failWritesFrom")) {
      const storage = await openStorage(fixture.services);
      expect(readLayout(fixture.services)).toEqual(computeExpectedLayout(storage));
    }
  });

  it("is complete or absent when a crash at any write also loses every key", async () => {
    for (const { fixture } of await runWithEachFault(run, "failWritesFrom")) {
      removeAllKeys(fixture.services);
      const state = describeState(await openStorage(fixture.services));
      expect([STATE_BEFORE, stateAfter]).toContainEqual(state);
    }
  });
});

it("keeps a whole JSON copy through two interrupted saves in a row", async () => {
  const saveAgain: Operation = ({ storage, plan }) => storage.savePlan(plan);
  for (let writeNumber = 1; writeNumber <= 8; writeNumber += 1) {
    for (const { fixture } of await runWithEachFault(saveAgain, "failWritesFrom")) {
      fixture.faults.failWritesFrom(writeNumber);
      await Promise.allSettled([saveAgain(fixture, fixture.files)]);
      fixture.faults.clearFaults();
      removeAllKeys(fixture.services);
      expect(describeState(await openStorage(fixture.services))).toEqual(STATE_BEFORE);
    }
  }
});

it("finishes a recovery of lost keys that crashed at any write", async () => {
  const recoverKeys: Operation = ({ services, fileSystem }) => {
    const keyValueStore = createFakeKeyValueStore(services.faults);
    services.keyValueStore = keyValueStore;
    return openStorage({ fileSystem, keyValueStore });
  };
  for (const { fixture } of await runWithEachFault(recoverKeys, "failWritesFrom")) {
    const storage = await openStorage(fixture.services);
    expect(describeState(storage)).toEqual(STATE_BEFORE);
    expect(readLayout(fixture.services)).toEqual(computeExpectedLayout(storage));
  }
});

it("opens and lists the projects when no write succeeds", async () => {
  const { services, faults, keyValueStore, project } = await createStorageFixture();
  keyValueStore.removeKey(`index:${project.id}`);
  faults.failWritesFrom(1);
  expect(describeState(await openStorage(services))).toEqual(STATE_BEFORE);
});
