import { filterProjects } from "./filterProjects";

const projects = [
  { title: "Left stifle", patientName: "Zoë", procedure: "TPLO" as const },
  { title: "Fémur", patientName: "Bjørn", procedure: "fracture" as const },
  { title: "Right stifle", patientName: null, procedure: "CTWO" as const },
];

it.each([
  ["letter case", "STIFLE", ["Left stifle", "Right stifle"]],
  ["an accent in the record", "zoe", ["Left stifle"]],
  ["an accent in the query", "stíflé zoë", ["Left stifle"]],
  ["a stroke through a letter", "bjorn", ["Fémur"]],
  ["surrounding spaces", "  femur ", ["Fémur"]],
])("ignores %s", (_description, query, expectedTitles) => {
  const matches = filterProjects(projects, { query, procedure: null });

  expect(matches.map(({ title }) => title)).toEqual(expectedTitles);
});

it("applies the query and the procedure together", () => {
  const matches = filterProjects(projects, { query: "stifle", procedure: "CTWO" });

  expect(matches.map(({ title }) => title)).toEqual(["Right stifle"]);
});
