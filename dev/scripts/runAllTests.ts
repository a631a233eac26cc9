import { spawnSync } from "node:child_process";

const TEST_SCRIPTS = ["test:unit", "test:screens", "test:e2e"];

const results = TEST_SCRIPTS.map((script) => ({
  script,
  hasPassed: spawnSync(`npm run ${script}`, { shell: true, stdio: "inherit" }).status === 0,
}));

console.log();
for (const { script, hasPassed } of results) {
  console.log(`${hasPassed ? "PASS" : "FAIL"}  npm run ${script}`);
}

const haveAllPassed = results.every(({ hasPassed }) => hasPassed);
console.log(haveAllPassed ? "\nAll tests passed." : "\nTests failed.");
process.exitCode = haveAllPassed ? 0 : 1;
