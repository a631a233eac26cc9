import { randomUUID } from "node:crypto";

import type { Plan } from "@kerf/planning";

import {
  addCtwo,
  addPostopTpa,
  addPreopTpa,
  addTplo,
  startTplo,
} from "../../../../../dev/testing/guidedPlans";
import { EditorDriver } from "../../../../../packages/planning/src/testing/editorDriver";
import { createTestPlan, TEST_PLATE } from "../../../../../packages/planning/src/testing/fixtures";
import { buildReportHtml } from "./reportHtml";
import type { Report } from "./reportTypes";

const FIGURE = {
  size: { width: 450, height: 675 },
  dataUri: "data:image/jpeg;base64,",
  overlaySvg: "<svg></svg>",
  hasOmittedLabels: false,
};

function buildHtml(plan: Plan, overrides: Partial<Report> = {}) {
  return buildReportHtml({
    project: { species: "dog", limbSide: "left", procedure: "TPLO", bodyWeightKg: 22 },
    patientName: "Bruno",
    title: "Stifle",
    notes: null,
    images: [
      { plan, title: "Image 1", uncutFigure: null, plannedFigure: FIGURE, closeUpFigure: null },
    ],
    comparisons: [],
    date: new Date(2027, 0, 10),
    paperSize: { widthPt: 595, heightPt: 842 },
    ...overrides,
  });
}

function getPageTexts(plan: Plan, overrides: Partial<Report> = {}) {
  return buildHtml(plan, overrides)
    .split('<div class="page">')
    .slice(1)
    .map((page) => page.replace(/(<[^>]+>)+/g, " "));
}

function drawLine(plan = createTestPlan()) {
  return new EditorDriver(plan).draw("line", [100, 100], [100, 350]).plan;
}

it("names the patient, the procedure and the limb on every page", () => {
  const header = expect.stringContaining("Bruno TPLO · Dog · 22 kg Stifle Left limb");

  expect(getPageTexts(createTestPlan())).toEqual([header, header]);
});

it("heads the theatre sheet with the side of its own image", () => {
  const plan = addTplo(createTestPlan({ mmPerPx: 0.139, limbSide: "right" }));
  expect(getPageTexts(plan)[0]).toContain("Stifle Right limb");
});

it("numbers the pages", () => {
  expect(getPageTexts(createTestPlan())).toEqual([
    expect.stringContaining("Page 1 of 2"),
    expect.stringContaining("Page 2 of 2"),
  ]);
});

it.each([
  [{ mirrored: true }, "Mirrored"],
  [{ mmPerPx: null }, "Not calibrated"],
  [{ mmPerPx: 0.9 }, "Check the scale"],
  [{ isUncorrectedPhoto: true }, "Uncorrected photo"],
  [{ limbSide: "right" }, "Opposite limb"],
] as const)("marks an image with %j", (overrides, expectedMark) => {
  expect(getPageTexts(createTestPlan(overrides))[0]).toContain(expectedMark);
});

it.each([
  [0.1, "Line Length 25.0 mm"],
  [null, "Line Length 250 px"],
])("lists a length at %s mm per pixel", (mmPerPx, expectedRow) => {
  expect(getPageTexts(drawLine(createTestPlan({ mmPerPx })))[0]).toContain(expectedRow);
});

it.each([
  [30, "clockwise"],
  [-30, "anticlockwise"],
])("gives the direction of a rotation by %d°", (rotDeg, expectedDirection) => {
  const { plan } = new EditorDriver().draw("circularCut", [500, 300], [500, 600]);
  const fragments = plan.fragments.map((fragment) => ({ ...fragment, rotDeg }));

  expect(getPageTexts({ ...plan, fragments })[0]).toContain(
    `Radius 30.0 mm Rotation 30.0° ${expectedDirection} Chord 15.5 mm`,
  );
});

it("lists a measurement that a cut changes both uncut and as planned", () => {
  const { plan } = new EditorDriver()
    .draw("line", [500, 500], [500, 900])
    .draw("circularCut", [500, 300], [500, 600]);
  const fragments = plan.fragments.map((fragment) => ({ ...fragment, rotDeg: 180 }));

  expect(getPageTexts({ ...plan, fragments })[0]).toContain(
    "Line Uncut Length 40.0 mm Line As planned Length 80.0 mm",
  );
});

it("lists implants as generic templates", () => {
  const centre = { x: 500, y: 500 };
  const { plan } = new EditorDriver().dispatch({
    type: "placeImplant",
    implant: TEST_PLATE,
    centre,
  });

  expect(getPageTexts(plan)[0]).toContain(
    "Implants Generic templates, for this image only 1 × 3.5 Test plate",
  );
});

it("states the calibration", () => {
  expect(getPageTexts(createTestPlan())[1]).toContain(
    "Image 1 Marker length 25.0 mm Line drawn 250 px Scale 0.1000 mm/px",
  );
});

it("ends with the disclaimer", () => {
  expect(getPageTexts(createTestPlan()).at(-1)).toContain("Confirm each plan against the patient.");
});

it("spreads 200 measurements over pages without losing one", () => {
  const plan = drawLine();
  const annotations = Array.from({ length: 200 }, () => plan.annotations).flat();

  const rowCounts = getPageTexts({ ...plan, annotations }).map(
    (text) => text.split("Length 25.0 mm").length - 1,
  );

  expect(rowCounts.reduce((sum, count) => sum + count)).toBe(200);
  // A row is 30 pt high, and an A4 page has about 600 pt under its headings.
  expect(Math.max(...rowCounts)).toBeLessThanOrEqual(20);
});

it.each([
  ["short lines", "Q\n".repeat(1000), 1000],
  ["one word", "Q".repeat(2000), 2000],
])("prints every character of notes that are %s", (_, notes, expectedCount) => {
  expect(getPageTexts(createTestPlan(), { notes }).join("").match(/Q/g)).toHaveLength(
    expectedCount,
  );
});

it.each(["patientName", "title", "notes"])("escapes %s", (field) => {
  expect(buildHtml(createTestPlan(), { [field]: '<b>Röntgen</b> "左"' })).toContain(
    "&lt;b&gt;Röntgen&lt;/b&gt; &quot;左&quot;",
  );
});

describe("theatre sheet", () => {
  it("opens the report with the side and the TPLO's figures", () => {
    expect(getPageTexts(addTplo())[0]).toContain(
      "TPLO · Left limb Theatre sheet TPA 24.9° Blade 18.0 mm Chord 6.2 mm Planned TPA 5.0°",
    );
  });

  it("explains a distance", () => {
    expect(getPageTexts(addTplo())[0]).toContain(
      "D2 15.0 mm Tendon insertion to the cut’s cranial exit",
    );
  });

  it("gives the distances of a wedge", () => {
    expect(getPageTexts(addCtwo())[0]).toContain("Insertion to cut 26.7 mm");
  });

  it("prints the warnings", () => {
    expect(getPageTexts(startTplo())[0]).toContain("This guide has not been finished.");
  });

  it("fits seven implants on one Letter page", () => {
    const driver = new EditorDriver(addTplo(), { createId: randomUUID });
    for (const name of "ABCDEFG") {
      const implant = { ...TEST_PLATE, id: name, name };
      driver.dispatch({ type: "placeImplant", implant, centre: { x: 500, y: 500 } });
    }

    const [sheet] = getPageTexts(driver.plan, { paperSize: { widthPt: 612, heightPt: 792 } });

    expect(sheet.match(/1 ×/g)).toHaveLength(7);
  });

  it("prints no mm for an uncalibrated image", () => {
    const plan = addTplo();

    const [sheet] = getPageTexts({ ...plan, image: { ...plan.image, mmPerPx: null } });

    expect(sheet).not.toContain(" mm");
  });

  it("warns of an uncorrected photo", () => {
    const plan = addTplo();

    const [sheet] = getPageTexts({ ...plan, image: { ...plan.image, isUncorrectedPhoto: true } });

    expect(sheet).toContain("Uncorrected photo: any tilt of the camera");
  });

  it("is left out for a TPA alone", () => {
    expect(buildHtml(addPreopTpa())).not.toContain("Theatre sheet");
  });
});

it("prints the TPA before, planned and achieved with a comparison", () => {
  const [preop, postop] = [addTplo(), addPostopTpa()].map((plan) => ({
    plan,
    title: "Image",
    uncutFigure: null,
    plannedFigure: FIGURE,
    closeUpFigure: null,
  }));
  const comparisons = [{ preop, postop, mode: "sideBySide", figure: FIGURE } as const];

  expect(getPageTexts(preop.plan, { comparisons }).join("")).toContain(
    "TPA before 24.9° Planned TPA 5.0° Achieved TPA 5.7°",
  );
});
