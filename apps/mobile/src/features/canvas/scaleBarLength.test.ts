import { computeScaleBarLength } from "./scaleBarLength";

describe("computeScaleBarLength", () => {
  it("chooses the longest round length that fits", () => {
    expect(computeScaleBarLength(0.1, 0.3, 96)).toEqual({
      lengthMm: 20,
      lengthPt: expect.closeTo(60),
    });
  });

  it("shows a fraction of a millimetre at high zoom", () => {
    expect(computeScaleBarLength(0.1, 16, 96)).toEqual({ lengthMm: 0.5, lengthPt: 80 });
  });

  it("stays true to scale when no length fits", () => {
    expect(computeScaleBarLength(0.001, 16, 96)).toEqual({ lengthMm: 0.01, lengthPt: 160 });
  });
});
