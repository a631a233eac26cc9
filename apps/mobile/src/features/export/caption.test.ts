import type { Annotation, PlanImage } from "@kerf/planning";

import { addTplo, startTplo } from "../../../../../dev/testing/guidedPlans";
import { createTestPlan, TEST_PLATE } from "../../../../../packages/planning/src/testing/fixtures";
import { buildCaption, buildComparisonCaption } from "./caption";

const SOURCE = {
  project: {
    title: "Left stifle",
    patientName: "Bruno",
    species: "dog",
    procedure: "TPLO",
    bodyWeightKg: 30,
    limbSide: "left",
  } as const,
  isAnonymous: false,
  plan: createTestPlan(),
  omittedLabels: [],
  date: new Date(2027, 0, 10),
};

const PLATE = { kind: "implant", implant: TEST_PLATE, screws: [null] } as Annotation;

function getBadgeLabels(overrides: Partial<PlanImage>) {
  return buildCaption({ ...SOURCE, plan: createTestPlan(overrides) }).badges.map(
    ({ label }) => label,
  );
}

function getNotes(annotations: Annotation[]) {
  return buildCaption({ ...SOURCE, plan: { ...SOURCE.plan, annotations } }).notes;
}

it("names the patient, the project, the image and the date", () => {
  expect(buildCaption(SOURCE)).toMatchObject({
    heading: "Bruno",
    subheading: "Left stifle · Mediolateral",
    date: "10 Jan 2027",
  });
});

it("is headed by the project's title when the patient has no name", () => {
  const project = { ...SOURCE.project, patientName: null };

  expect(buildCaption({ ...SOURCE, project })).toMatchObject({
    heading: "Left stifle",
    subheading: "Mediolateral",
  });
});

it("gives the TPA before and as planned", () => {
  expect(buildCaption({ ...SOURCE, plan: addTplo() }).notes[0]).toMatch(
    /^TPA 24\.9° .* Planned TPA 5\.0°$/,
  );
});

it("gives a guide's warnings", () => {
  expect(buildCaption({ ...SOURCE, plan: startTplo() }).notes).toContain(
    "Warning: This guide has not been finished.",
  );
});

it("marks a scale that no radiograph has", () => {
  expect(getBadgeLabels({ mmPerPx: 0.9 })).toContain("Check the scale");
});

it("shows the image's side and phase", () => {
  expect(getBadgeLabels({ limbSide: "right", phase: "postop" })).toEqual(["Right limb", "Postop"]);
});

it("says Mirrored beside the side", () => {
  expect(getBadgeLabels({ mirrored: true })).toEqual(["Left limb", "Mirrored", "Preop"]);
});

it("says that an image without a scale is not calibrated", () => {
  expect(getBadgeLabels({ mmPerPx: null })).toContain("Not calibrated");
});

it("marks an uncorrected photo", () => {
  expect(getBadgeLabels({ isUncorrectedPhoto: true })).toContain("Uncorrected photo");
});

it("names an implant, with its size, as a generic template", () => {
  expect(getNotes([PLATE])).toEqual(["Implant (generic template): 3.5 Test plate"]);
});

it("counts identical implants", () => {
  expect(getNotes([PLATE, PLATE])).toEqual(["Implants (generic templates): 2 × 3.5 Test plate"]);
});

it("lists the labels that the figure has no room for", () => {
  expect(buildCaption({ ...SOURCE, omittedLabels: ["1.0 mm", "2.0 mm"] }).notes).toEqual([
    "Not labelled in the picture: 1.0 mm · 2.0 mm",
  ]);
});

it("names only the procedure and the species when anonymous", () => {
  expect(buildCaption({ ...SOURCE, isAnonymous: true })).toMatchObject({
    heading: "TPLO plan",
    subheading: "Canine patient",
  });
});

describe("a comparison", () => {
  const postop = createTestPlan({ phase: "postop", limbSide: "right", mirrored: true });
  const comparison = { preop: SOURCE.plan, postop, mode: "overlay", opacity: 40 } as const;

  it("shows the side and the mirroring of each image", () => {
    expect(buildComparisonCaption(comparison, SOURCE, []).badges.map(({ label }) => label)).toEqual(
      ["Preop · Left limb", "Postop · Right limb", "Postop · Mirrored", "Not aligned"],
    );
  });

  it("says which image is an uncorrected photo", () => {
    const preop = createTestPlan({ isUncorrectedPhoto: true });

    expect(buildComparisonCaption({ ...comparison, preop }, SOURCE, []).badges).toContainEqual({
      label: "Preop · Uncorrected photo",
      isWarning: true,
    });
  });

  it("gives the TPA figures", () => {
    const figures = [{ caption: "Achieved TPA", quantity: { value: 7.1, unit: "deg" } }];
    expect(buildComparisonCaption(comparison, SOURCE, figures).notes[0]).toBe("Achieved TPA 7.1°");
  });

  it("states the opacity of an overlay", () => {
    expect(buildComparisonCaption(comparison, SOURCE, []).notes).toEqual([
      "Postop laid over preop at 40%. Measurements and scale are the preop image’s.",
    ]);
  });
});
