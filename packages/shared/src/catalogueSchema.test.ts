import { describe, expect, it } from "vitest";

import { catalogueSchema } from "./catalogueSchema";

const plate = {
  id: "plate",
  type: "multiHole",
  series: "multiHole",
  size: "2.0",
  name: "Plate",
  holes: 1,
  lengthMm: 10,
  widthMm: 10,
  thicknessMm: 1.5,
  outline: [
    { x: 0, y: -5 },
    { x: 5, y: 5 },
    { x: -5, y: 5 },
  ],
  holeCentres: [{ x: 0, y: 2 }],
  holeDiametersMm: [2.5],
  isHanded: false,
  isScrew: false,
};

const metadata = {
  version: "1.0.0",
  updatedAt: "2027-01-10T00:00:00Z",
  supportChannel: "support@kerf.example",
};

function listIssuePaths(implants: unknown[]) {
  const result = catalogueSchema.safeParse({ ...metadata, implants });
  return result.error?.issues.map((issue) => issue.path.join("."));
}

describe("catalogueSchema", () => {
  it("reads an omitted screwLengthMm as null", () => {
    const catalogue = catalogueSchema.parse({ ...metadata, implants: [plate] });
    expect(catalogue.implants[0]?.screwLengthMm).toBeNull();
  });

  it("accepts a screw without a hole count", () => {
    const screw = { ...plate, holes: undefined, holeCentres: [], holeDiametersMm: [] };
    const catalogue = catalogueSchema.parse({
      ...metadata,
      implants: [{ ...screw, type: "lockingScrew", isScrew: true, screwLengthMm: 10 }],
    });
    expect(catalogue.implants[0]?.holes).toBeNull();
  });

  it("rejects a numeric size", () => {
    expect(listIssuePaths([{ ...plate, size: 2.4 }])).toEqual(["implants.0.size"]);
  });

  it("rejects a hole without a diameter", () => {
    expect(listIssuePaths([{ ...plate, holeDiametersMm: [] }])).toEqual([
      "implants.0.holeDiametersMm",
    ]);
  });

  it("rejects a hole count that differs from the geometry", () => {
    expect(listIssuePaths([{ ...plate, holes: 2 }])).toEqual(["implants.0.holes"]);
  });

  it("rejects duplicate ids", () => {
    expect(listIssuePaths([plate, plate])).toEqual(["implants"]);
  });

  it("rejects a catalogue without implants", () => {
    expect(listIssuePaths([])).toEqual(["implants"]);
  });
});
