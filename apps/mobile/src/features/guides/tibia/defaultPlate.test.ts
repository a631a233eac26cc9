import { loadBundledCatalogue } from "@kerf/catalogue";

import { chooseDefaultPlate } from "./defaultPlate";

const { implants } = loadBundledCatalogue();

it.each([
  [12, "tplo-2.0-standard"],
  [18, "tplo-2.7-standard"],
  [24, "tplo-3.5-standard"],
])("follows a %d mm blade without a body weight", (radiusMm, expectedId) => {
  expect(chooseDefaultPlate(implants, "tplo", null, radiusMm)?.id).toBe(expectedId);
});

it("prefers the body weight to the blade", () => {
  expect(chooseDefaultPlate(implants, "tplo", 10, 24)?.id).toBe("tplo-2.4-standard");
});

it("returns undefined for a catalogue without the type", () => {
  expect(chooseDefaultPlate([], "ctwo", 10, 24)).toBeUndefined();
});
