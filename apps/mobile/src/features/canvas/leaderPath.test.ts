import { buildLeaderPath } from "./leaderPath";

const rectangle = { x: 100, y: 50, width: 80, height: 24 };

it("joins an anchor below a label to its lower edge", () => {
  expect(buildLeaderPath({ x: 130, y: 120 }, rectangle)).toMatch(/^M130 120L130 74M/);
});

it("joins an anchor beside a label to its rounded end", () => {
  expect(buildLeaderPath({ x: 60, y: 62 }, rectangle)).toMatch(/^M60 62L100 62M/);
});
