import { execFileSync } from "node:child_process";

/** Runs the Expo CLI without network access, and throws when its exit code is not 0. */
export function runExpo(projectDirectory: string, commandArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "inherit",
  });
}
