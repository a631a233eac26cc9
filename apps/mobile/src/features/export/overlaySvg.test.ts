import type { DisplayItem, Shape } from "@kerf/planning";

import { buildOverlay } from "./overlaySvg";

const LAYOUT = {
  size: { width: 450, height: 675 },
  viewport: { scale: 0.5, offsetX: 20, offsetY: 30 },
};

function buildLineItem(overrides: Partial<Shape> = {}): DisplayItem {
  const points = [
    { x: 0, y: 0 },
    { x: 200, y: 100 },
  ];
  const shape: Shape = {
    primitives: [{ kind: "polyline", points, isClosed: false }],
    color: "#5FDCEC",
    strokeWidthPt: 1.5,
    isDashed: false,
    fillOpacity: 0,
    ...overrides,
  };
  return { id: "line", shapes: [shape], labels: [] };
}

function buildLabelItem(text: string): DisplayItem {
  const label = { text, color: "#5FDCEC", anchor: { x: 400, y: 600 }, directionDeg: 0 };
  return { id: text, shapes: [], labels: [label] };
}

it("projects shapes into the figure", () => {
  expect(buildOverlay([buildLineItem()], LAYOUT, null).svg).toContain('d="M20 30L120 80"');
});

it("leaves the holes of a filled shape clear", () => {
  const { svg } = buildOverlay([buildLineItem({ fillOpacity: 0.4 })], LAYOUT, null);

  expect(svg).toContain('fill-opacity="0.4" fill-rule="evenodd"');
});

it("escapes the text of a label", () => {
  const { svg } = buildOverlay([buildLabelItem("<b>A & B")], LAYOUT, null);

  expect(svg).toContain(">&lt;b&gt;A &amp; B</text>");
});

it("joins a label to its anchor", () => {
  expect(buildOverlay([buildLabelItem("9.0 mm")], LAYOUT, null).svg).toContain(
    'd="M220 330L232 330',
  );
});

it("draws a 20 mm scale bar 100 pt long at 5 pt per mm", () => {
  const { svg } = buildOverlay([], LAYOUT, 0.1);

  expect(svg).toMatch(/d="M20 652L20 659L120 659L120 652".*>20 mm<\/text>/);
});

it("draws no scale bar on an uncalibrated image", () => {
  expect(buildOverlay([], LAYOUT, null).svg).toBe('<svg viewBox="0 0 450 675"></svg>');
});

it("reports exactly the labels that it has no room to draw", () => {
  const texts = Array.from({ length: 60 }, (_, index) => `${index}.0 mm`);

  const { svg, omittedLabels } = buildOverlay(texts.map(buildLabelItem), LAYOUT, null);

  expect(omittedLabels).not.toHaveLength(0);
  expect(omittedLabels).toEqual(texts.filter((text) => !svg.includes(`>${text}<`)));
});
