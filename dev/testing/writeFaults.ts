/** Makes writes to the fake stores fail. Share one instance to count the writes of both. */
export interface WriteFaults {
  /** Fails only the nth write from now, counted from 1. */
  failNthWrite(writeNumber: number): void;
  /** Fails every write from the nth on: a full disk, or a process that stopped there. */
  failWritesFrom(writeNumber: number): void;
  clearFaults(): void;
  /** The number of writes that failed since a fault was last set. */
  getFailureCount(): number;
  /** Called by a fake before each write. Throws if that write must fail. */
  checkWrite(target: string): void;
}

export function createWriteFaults(): WriteFaults {
  let shouldFail: (writeNumber: number) => boolean = () => false;
  let writeCount = 0;
  let failureCount = 0;

  function setFault(predicate: typeof shouldFail): void {
    shouldFail = predicate;
    writeCount = 0;
    failureCount = 0;
  }

  return {
    failNthWrite: (failingNumber) => setFault((writeNumber) => writeNumber === failingNumber),
    failWritesFrom: (firstNumber) => setFault((writeNumber) => writeNumber >= firstNumber),
    clearFaults: () => setFault(() => false),
    getFailureCount: () => failureCount,
    checkWrite(target) {
      writeCount += 1;
      if (!shouldFail(writeCount)) return;
      failureCount += 1;
      throw new Error(`Injected failure of write ${writeCount}, to ${target}`);
    },
  };
}
