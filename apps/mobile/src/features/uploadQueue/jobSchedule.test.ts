import { createJobSchedule } from "./jobSchedule";
import type { UploadJob } from "./uploadJob";

function buildJob(subjectId: string, nextAttemptAtMs: number | null): UploadJob {
  return { kind: "backup", subjectId, nextAttemptAtMs, failedAttemptCount: 0, lastFailure: null };
}

function listSubjectIdsInOrder(jobs: UploadJob[]): string[] {
  const currentJobs = new Set(jobs);
  const schedule = createJobSchedule((job) => currentJobs.has(job));
  jobs.forEach(schedule.addJob);
  const subjectIds: string[] = [];
  let entry = schedule.findEarliestEntry("backup");
  while (entry !== undefined) {
    subjectIds.push(entry.job.subjectId);
    currentJobs.delete(entry.job);
    entry = schedule.findEarliestEntry("backup");
  }
  return subjectIds;
}

it("orders jobs by their next attempt", () => {
  const jobs = [buildJob("a", 30), buildJob("b", 10), buildJob("c", 20)];

  expect(listSubjectIdsInOrder(jobs)).toEqual(["b", "c", "a"]);
});

it("keeps jobs with equal times in order of addition", () => {
  const jobs = ["a", "b", "c", "d", "e"].map((subjectId) => buildJob(subjectId, 10));

  expect(listSubjectIdsInOrder(jobs)).toEqual(["a", "b", "c", "d", "e"]);
});

it("omits a job that has no next attempt", () => {
  expect(listSubjectIdsInOrder([buildJob("a", null), buildJob("b", 10)])).toEqual(["b"]);
});
