import type { Storage } from "../../apps/mobile/src/storage/storageTypes";
import { listPlans } from "./storageFixture";
import type { WriteFaults } from "./writeFaults";

export type FaultName = "failNthWrite" | "failWritesFrom";

/** Guards against a test that passes because its operation never reached storage. */
const MIN_WRITE_COUNT = 6;

/** Runs `operation` on a fresh fixture once for each of its writes, with a fault at that write. */
export async function runWithFaultAtEachWrite<Fixture extends { faults: WriteFaults }>(
  createFixture: () => Promise<Fixture>,
  operation: (fixture: Fixture) => Promise<unknown>,
  faultName: FaultName,
): Promise<{ fixture: Fixture; hasResolved: boolean }[]> {
  const runs = [];
  for (let writeNumber = 1; ; writeNumber += 1) {
    const fixture = await createFixture();
    fixture.faults[faultName](writeNumber);
    const [result] = await Promise.allSettled([operation(fixture)]);
    if (fixture.faults.getFailureCount() === 0) {
      if (result.status === "rejected") throw result.reason;
      break;
    }
    fixture.faults.clearFaults();
    runs.push({ fixture, hasResolved: result.status === "fulfilled" });
  }
  if (runs.length < MIN_WRITE_COUNT) {
    throw new Error(`operation must make at least ${MIN_WRITE_COUNT} writes, made ${runs.length}`);
  }
  return runs;
}

/** Returns "<title> (<image count>): <image names>" for each project, sorted. */
export function describeState(storage: Storage): string[] {
  return storage
    .getProjectList()
    .projects.map(({ id, title, imageCount }) => {
      const names = listPlans(storage, id).map(({ image }) => image.name);
      return `${title} (${imageCount}): ${names.join(", ")}`;
    })
    .sort();
}
