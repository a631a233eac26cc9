import type { Label, Point } from "@kerf/planning";

import { clampValue, convertImageToScreen, type Size, type Viewport } from "./viewport";

export interface Rectangle extends Point, Size {}

export interface LabelArea {
  /** Labels stay inside this area, and a label whose anchor is outside it is hidden. */
  size: Size;
  /** The width of a strip at the right edge that labels keep out of. */
  rightInset: number;
  /** Other graphics that labels must not cover, in points. */
  obstacles: readonly Rectangle[];
}

export const LABEL_FONT_SIZE_PT = 13;
export const LABEL_HEIGHT_PT = 24;

const LABEL_PADDING_PT = 10;
const EDGE_MARGIN_PT = 4;
const LABEL_GAP_PT = 2;
const ROW_HEIGHT_PT = LABEL_HEIGHT_PT + LABEL_GAP_PT;
const MIN_ANCHOR_DISTANCE_PT = 12;
const ANCHOR_DISTANCES_PT = [MIN_ANCHOR_DISTANCE_PT, 26, 52, 78, 104, 130];
/** The preferred side at any distance comes before the opposite side, which is often on the bone. */
const CANDIDATE_POSITIONS = [
  [0, 45, -45, 90, -90],
  [135, -135, 180],
].flatMap((offsetsDeg) =>
  ANCHOR_DISTANCES_PT.flatMap((distancePt) =>
    offsetsDeg.map((offsetDeg) => ({ distancePt, offsetDeg })),
  ),
);

const ALIGNED_POSITIONS = ANCHOR_DISTANCES_PT.flatMap((distancePt) =>
  [0, 180].map((offsetDeg) => ({ distancePt, offsetDeg })),
);

/** A failed search tries every position. After this many, only `NEAR_POSITIONS` are tried. */
const MAX_FAILED_SEARCH_COUNT = 16;
const NEAR_POSITIONS = CANDIDATE_POSITIONS.slice(0, 5);

const NARROW_CHARACTERS = " .,:°·'()Iijl";
const WIDE_CHARACTERS = "MWmw%";

/** Returns an upper estimate for the bold app font, since a worklet cannot measure text. */
export function estimateLabelWidth(text: string): number {
  "worklet";
  let widthEm = 0;
  for (const character of text) {
    if (NARROW_CHARACTERS.includes(character)) widthEm += 0.34;
    else if (WIDE_CHARACTERS.includes(character)) widthEm += 0.92;
    else widthEm += 0.6;
  }
  return Math.ceil(widthEm * LABEL_FONT_SIZE_PT) + 2 * LABEL_PADDING_PT;
}

/** Returns the width of a label, which is never wider than `area`. */
export function computeLabelWidth(text: string, area: Omit<LabelArea, "obstacles">): number {
  "worklet";
  return Math.min(estimateLabelWidth(text), area.size.width - area.rightInset - 2 * EDGE_MARGIN_PT);
}

export function createSquare(centre: Point, sidePt: number): Rectangle {
  "worklet";
  return { x: centre.x - sidePt / 2, y: centre.y - sidePt / 2, width: sidePt, height: sidePt };
}

function overlapsAny(rectangle: Rectangle, others: readonly Rectangle[]): boolean {
  "worklet";
  const left = rectangle.x - LABEL_GAP_PT;
  const right = rectangle.x + rectangle.width + LABEL_GAP_PT;
  const top = rectangle.y - LABEL_GAP_PT;
  const bottom = rectangle.y + rectangle.height + LABEL_GAP_PT;
  for (const { x, y, width, height } of others) {
    if (x < right && left < x + width && y < bottom && top < y + height) return true;
  }
  return false;
}

/** Returns a rectangle whose near side is `distancePt` from `anchor`. */
function createCandidate(
  anchor: Point,
  width: number,
  directionDeg: number,
  distancePt: number,
): Rectangle {
  "worklet";
  const height = LABEL_HEIGHT_PT;
  const cosine = Math.cos((directionDeg * Math.PI) / 180);
  const sine = Math.sin((directionDeg * Math.PI) / 180);
  const centreDistancePt = distancePt + (Math.abs(cosine) * width + Math.abs(sine) * height) / 2;
  return {
    x: anchor.x + cosine * centreDistancePt - width / 2,
    y: anchor.y + sine * centreDistancePt - height / 2,
    width,
    height,
  };
}

function clampRectangle(rectangle: Rectangle, area: LabelArea): Rectangle {
  "worklet";
  const maxX = area.size.width - area.rightInset - EDGE_MARGIN_PT - rectangle.width;
  const maxY = area.size.height - EDGE_MARGIN_PT - rectangle.height;
  return {
    x: clampValue(rectangle.x, EDGE_MARGIN_PT, maxX),
    y: clampValue(rectangle.y, EDGE_MARGIN_PT, maxY),
    width: rectangle.width,
    height: rectangle.height,
  };
}

/** Reverses a direction in which clamping to `area` would push the label onto its own line. */
function chooseDirectionDeg(label: Label, anchor: Point, width: number, area: LabelArea): number {
  "worklet";
  if (label.isOneSided) return label.directionDeg;
  const fittingDeg = [label.directionDeg, label.directionDeg + 180].find((directionDeg) => {
    const candidate = createCandidate(anchor, width, directionDeg, MIN_ANCHOR_DISTANCE_PT);
    const clamped = clampRectangle(candidate, area);
    const directionRad = (directionDeg * Math.PI) / 180;
    const shiftToAnchorPt =
      (candidate.x - clamped.x) * Math.cos(directionRad) +
      (candidate.y - clamped.y) * Math.sin(directionRad);
    return shiftToAnchorPt <= MIN_ANCHOR_DISTANCE_PT;
  });
  return fittingDeg ?? label.directionDeg;
}

/** By row number, the placed labels that a label whose top edge is in that row can overlap. */
type RowIndex = Record<number, Rectangle[]>;

function computeRowNumber(rectangle: Rectangle): number {
  "worklet";
  return Math.floor(rectangle.y / ROW_HEIGHT_PT);
}

function addToRowIndex(rows: RowIndex, rectangle: Rectangle): void {
  "worklet";
  const topRowNumber = computeRowNumber(rectangle);
  for (let rowNumber = topRowNumber - 1; rowNumber <= topRowNumber + 1; rowNumber++) {
    (rows[rowNumber] ??= []).push(rectangle);
  }
}

function findFreeRectangle(
  label: Label,
  anchor: Point,
  area: LabelArea,
  rows: RowIndex,
  positions: typeof CANDIDATE_POSITIONS,
): Rectangle | null {
  "worklet";
  const width = computeLabelWidth(label.text, area);
  const obstacles = [createSquare(anchor, 0), ...area.obstacles];
  const preferredDeg = chooseDirectionDeg(label, anchor, width, area);
  for (const { distancePt, offsetDeg } of positions) {
    const directionDeg = preferredDeg + offsetDeg;
    const candidate = clampRectangle(
      createCandidate(anchor, width, directionDeg, distancePt),
      area,
    );
    const nearbyLabels = rows[computeRowNumber(candidate)] ?? [];
    if (!overlapsAny(candidate, nearbyLabels) && !overlapsAny(candidate, obstacles))
      return candidate;
  }
  return null;
}

/**
 * Returns each label's rectangle in screen points, or null when its anchor is outside `area` or
 * there is no free position near it. Aligned labels, which have fewer positions, take precedence,
 * and then earlier ones.
 */
export function layoutLabels(
  labels: readonly Label[],
  viewport: Viewport,
  area: LabelArea,
): (Rectangle | null)[] {
  "worklet";
  const { width, height } = area.size;
  const rows: RowIndex = {};
  let failedSearchCount = 0;

  function placeLabel(label: Label): Rectangle | null {
    const anchor = convertImageToScreen(label.anchor, viewport);
    const isAnchorVisible =
      anchor.x >= 0 && anchor.x <= width && anchor.y >= 0 && anchor.y <= height;
    if (!isAnchorVisible) return null;
    const isCrowded = failedSearchCount >= MAX_FAILED_SEARCH_COUNT;
    const unalignedPositions = isCrowded ? NEAR_POSITIONS : CANDIDATE_POSITIONS;
    const positions = label.isAligned ? ALIGNED_POSITIONS : unalignedPositions;
    const rectangle = findFreeRectangle(label, anchor, area, rows, positions);
    if (rectangle !== null) addToRowIndex(rows, rectangle);
    else if (positions === CANDIDATE_POSITIONS) failedSearchCount += 1;
    return rectangle;
  }

  const alignedRectangles = labels.map((label) => (label.isAligned ? placeLabel(label) : null));
  return labels.map((label, index) =>
    label.isAligned ? (alignedRectangles[index] ?? null) : placeLabel(label),
  );
}
