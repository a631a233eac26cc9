import { createFakeImageProcessor } from "../../../../../dev/testing/fakeImageProcessor";
import {
  computeExpectedLayout,
  createStorageFixture,
  readLayout,
  type StorageFixture,
} from "../../../../../dev/testing/storageFixture";
import { getProjectFilePath, openStorage } from "../../storage";
import { writeReorientedFiles } from "./writeReorientedFiles";

const ORIENTATION = { mirrored: true, rotationDeg: 0, cropRect: { x: 1, y: 0, w: 3, h: 2 } };

function reorientImage({ fileSystem, storage, plan }: StorageFixture) {
  const services = { fileSystem, imageProcessor: createFakeImageProcessor(fileSystem) };
  return writeReorientedFiles(services, storage, plan.image, ORIENTATION);
}

it("returns the orientation and the new size", async () => {
  const reorientation = await reorientImage(await createStorageFixture());
  expect(reorientation).toMatchObject({ ...ORIENTATION, widthPx: 3, heightPx: 2 });
});

it("adds two files and keeps the earlier ones for undo", async () => {
  const fixture = await createStorageFixture();
  const earlierPaths = fixture.fileSystem.listFilePaths();
  const { processedUri, thumbnailUri } = await reorientImage(fixture);
  const newPaths = [processedUri, thumbnailUri].map((fileUri) =>
    getProjectFilePath(fixture.project.id, fileUri),
  );
  expect(fixture.fileSystem.listFilePaths()).toEqual([...earlierPaths, ...newPaths].sort());
});

it("leaves no file after a restart if the plan was never saved", async () => {
  const fixture = await createStorageFixture();
  const earlierLayout = readLayout(fixture.services);
  await reorientImage(fixture);
  await openStorage(fixture.services);
  expect(readLayout(fixture.services)).toEqual(earlierLayout);
});

it("leaves no extra or missing file after a crash at any write", async () => {
  let hasFailed = true;
  for (let writeNumber = 1; hasFailed; writeNumber += 1) {
    const fixture = await createStorageFixture();
    fixture.faults.failWritesFrom(writeNumber);
    await Promise.allSettled([reorientImage(fixture)]);
    hasFailed = fixture.faults.getFailureCount() > 0;
    fixture.faults.clearFaults();
    const storage = await openStorage(fixture.services);
    expect(readLayout(fixture.services)).toEqual(computeExpectedLayout(storage));
  }
});
