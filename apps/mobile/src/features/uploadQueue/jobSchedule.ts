import { Heap } from "heap-js";

import type { UploadJob, UploadKind } from "./uploadJob";

export interface ScheduleEntry {
  job: UploadJob;
  nextAttemptAtMs: number;
  /** Keeps jobs with equal times in order of addition. */
  sequenceNumber: number;
}

/** Orders jobs by their next attempt, in amortised logarithmic time for each operation. */
export interface JobSchedule {
  /** Ignores a job that has no next attempt. */
  addJob(job: UploadJob): void;
  findEarliestEntry(kind: UploadKind): ScheduleEntry | undefined;
}

function compareEntries(first: ScheduleEntry, second: ScheduleEntry): number {
  return (
    first.nextAttemptAtMs - second.nextAttemptAtMs || first.sequenceNumber - second.sequenceNumber
  );
}

/** A job leaves the schedule once `isJobCurrent` returns false for it. */
export function createJobSchedule(isJobCurrent: (job: UploadJob) => boolean): JobSchedule {
  const heaps: Record<UploadKind, Heap<ScheduleEntry>> = {
    support: new Heap(compareEntries),
    backup: new Heap(compareEntries),
  };
  let sequenceNumber = 0;

  return {
    addJob(job) {
      const { kind, nextAttemptAtMs } = job;
      if (nextAttemptAtMs === null) return;
      sequenceNumber += 1;
      heaps[kind].push({ job, nextAttemptAtMs, sequenceNumber });
    },
    findEarliestEntry(kind) {
      const heap = heaps[kind];
      let entry = heap.peek();
      while (entry !== undefined && !isJobCurrent(entry.job)) {
        heap.pop();
        entry = heap.peek();
      }
      return entry;
    },
  };
}
