/** Prints the error for the operator and makes the process exit with status 1. */
export function reportFatalError(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
