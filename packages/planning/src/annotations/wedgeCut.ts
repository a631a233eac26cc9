import type { Shape } from "../display/displayTypes";
import { formatQuantity, measureAngle, measureLength } from "../format/quantity";
import { haveSamePosition, translateFragment } from "../fragments/fragmentMotion";
import { convertToUncutPoint, getFragmentOfCut } from "../fragments/fragmentTree";
import { transformPoint, transformPoints } from "../geometry/matrix";
import {
  addPoints,
  computeDirectionDeg,
  computeDistance,
  computeMidpoint,
  computePolarPoint,
  type Point,
} from "../geometry/point";
import { mapPoints } from "./anchoredPoints";
import type { AnnotationDefinition, AnnotationEdit, Measurement, PlanContext } from "./definition";
import {
  getMotionHandles,
  getOutlineHandles,
  measureFragmentMotion,
  moveMotionHandle,
  moveOutlineHandle,
} from "./fragmentHandles";
import {
  createAngleArc,
  createDashedShape,
  createLabel,
  createPolyline,
  createShape,
} from "./graphics";
import { updateWedge } from "./wedgeEdits";
import {
  applyWedgeCorrection,
  computeExcisedPolygon,
  computeSignedWedgeAngleDeg,
  computeWedgeAngleDeg,
  constrainOutlineVertex,
  getEditableOutline,
  hasSideChanged,
  type WedgeCut,
} from "./wedgeGeometry";

const POINT_HANDLE_IDS = ["apex", "proximalEnd", "distalEnd"] as const;
const FILL_OPACITY = 0.2;

/** Returns the wedge's points as they lie on the bone that stays. */
function getPlannedPoints(wedge: WedgeCut, { tree }: PlanContext): WedgeCut["points"] {
  const matrix = tree.getMatrix(getFragmentOfCut(tree, wedge.id).parentId);
  return mapPoints(wedge.points, (point) => transformPoint(matrix, point));
}

/** Returns the planned position of the fragment's cut surface: its apex, then its far end. */
function getPlannedCutSurface(wedge: WedgeCut, { tree }: PlanContext): [Point, Point] {
  const [apex, proximalEnd, distalEnd] = wedge.points;
  const matrix = tree.getMatrix(getFragmentOfCut(tree, wedge.id).id);
  const end = wedge.correction === "opening" ? proximalEnd : distalEnd;
  return [transformPoint(matrix, apex), transformPoint(matrix, end)];
}

/** The rotation handle lies on the fragment, two arm lengths from the middle of the cut. */
function computeRotationHandlePoint(wedge: WedgeCut): Point {
  const [apex, , distalEnd] = wedge.points;
  const distalDeg =
    computeDirectionDeg(apex, distalEnd) + 90 * Math.sign(computeSignedWedgeAngleDeg(wedge));
  return computePolarPoint(
    computeMidpoint(apex, distalEnd),
    2 * computeDistance(apex, distalEnd),
    distalDeg,
  );
}

function measureWedge(wedge: WedgeCut, context: PlanContext): Measurement[] {
  const [, proximalEnd, distalEnd] = getPlannedPoints(wedge, context);
  const isOpening = wedge.correction === "opening";
  const baseEnd = isOpening ? getPlannedCutSurface(wedge, context)[1] : distalEnd;
  return [
    { name: "wedgeAngle", ...measureAngle(computeWedgeAngleDeg(wedge.points)) },
    {
      name: isOpening ? "gap" : "base",
      ...measureLength(computeDistance(proximalEnd, baseEnd), context.mmPerPx),
    },
  ];
}

/** After a move by hand the wedge's angle is not the correction, so the movement is shown too. */
function formatLabelText(wedge: WedgeCut, context: PlanContext): string {
  const fragment = getFragmentOfCut(context.tree, wedge.id);
  const formatValues = (values: Measurement[]) => values.map(formatQuantity).join(" · ");
  const wedgeText = formatValues(measureWedge(wedge, context));
  if (haveSamePosition(fragment, applyWedgeCorrection(wedge, fragment))) return wedgeText;
  return `${wedgeText} (total ${formatValues(measureFragmentMotion(fragment, wedge.points[0], context.mmPerPx))})`;
}

function createWedgeShapes(wedge: WedgeCut, context: PlanContext): Shape[] {
  const [apex, proximalEnd, distalEnd] = getPlannedPoints(wedge, context);
  const cutSurface = getPlannedCutSurface(wedge, context);
  const surfaces = createShape(wedge, [
    createPolyline([apex, proximalEnd]),
    createPolyline(cutSurface),
  ]);
  if (wedge.correction === "closing") {
    return [createDashedShape(wedge, [createPolyline([apex, distalEnd, proximalEnd])]), surfaces];
  }
  const baseEnd = wedge.correction === "opening" ? cutSurface[1] : distalEnd;
  const triangle = createPolyline([apex, proximalEnd, baseEnd], true);
  return [
    { ...createDashedShape(wedge, [triangle]), fillOpacity: FILL_OPACITY },
    createShape(wedge, [...surfaces.primitives, createAngleArc(proximalEnd, apex, baseEnd)]),
  ];
}

function editOutline(
  wedge: WedgeCut,
  handleId: string,
  target: Point,
  context: PlanContext,
): AnnotationEdit<WedgeCut> {
  const fragment = getFragmentOfCut(context.tree, wedge.id);
  const outline = getEditableOutline(wedge, fragment, context.imageSize);
  const vertex = outline.find((_, index) => handleId === `vertex-${index}`);
  const uncutTarget = convertToUncutPoint(context.tree, fragment.id, target);
  const polygon = moveOutlineHandle(
    outline,
    handleId,
    constrainOutlineVertex(wedge, vertex, uncutTarget),
  );
  return {
    annotation: { ...wedge, isOutlineEdited: true },
    fragment: { ...fragment, polygon, excisedPolygon: computeExcisedPolygon(wedge, polygon) },
  };
}

/** `plannedPoints` replace the wedge's points. */
function movePoints(
  wedge: WedgeCut,
  plannedPoints: WedgeCut["points"],
  context: PlanContext,
): AnnotationEdit<WedgeCut> {
  const { parentId } = getFragmentOfCut(context.tree, wedge.id);
  const points = mapPoints(plannedPoints, (point) =>
    convertToUncutPoint(context.tree, parentId, point),
  );
  // Dragging one arm past the other would swap the side that moves.
  if (hasSideChanged(wedge, { ...wedge, points })) return { annotation: wedge };
  return updateWedge(wedge, { points }, context);
}

export const wedgeCutDefinition: AnnotationDefinition<WedgeCut> = {
  getFragmentIds: (wedge, tree) => [getFragmentOfCut(tree, wedge.id).id],

  getMeasurements: (wedge, context) => [
    ...measureWedge(wedge, context),
    ...measureFragmentMotion(
      getFragmentOfCut(context.tree, wedge.id),
      wedge.points[0],
      context.mmPerPx,
    ),
  ],

  getGraphics(wedge, context) {
    const shapes = createWedgeShapes(wedge, context);
    if (wedge.isOutlineEdited) {
      const { id, polygon } = getFragmentOfCut(context.tree, wedge.id);
      const outline = transformPoints(context.tree.getMatrix(id), polygon);
      shapes.unshift(createDashedShape(wedge, [createPolyline(outline, true)]));
    }
    const [apex, proximalEnd, distalEnd] = getPlannedPoints(wedge, context);
    const anchor = computeMidpoint(proximalEnd, distalEnd);
    const text = formatLabelText(wedge, context);
    return {
      shapes,
      labels: [createLabel(wedge, text, anchor, computeDirectionDeg(apex, anchor))],
    };
  },

  getHandles(wedge, context, handleMode) {
    const { tree, imageSize } = context;
    const fragment = getFragmentOfCut(tree, wedge.id);
    if (handleMode === "fragment")
      return getMotionHandles(tree, fragment, computeRotationHandlePoint(wedge));
    if (handleMode === "outline") {
      return getOutlineHandles(
        getEditableOutline(wedge, fragment, imageSize),
        tree.getMatrix(fragment.id),
      );
    }
    return getPlannedPoints(wedge, context).map((point, index) => ({
      id: POINT_HANDLE_IDS[index] ?? "",
      role: "point",
      point,
    }));
  },

  moveHandle(wedge, handleId, target, context) {
    const fragment = getFragmentOfCut(context.tree, wedge.id);
    const moved = moveMotionHandle(
      context.tree,
      fragment,
      computeRotationHandlePoint(wedge),
      handleId,
      target,
    );
    if (moved !== null) return { annotation: wedge, fragment: moved };

    const pointIndex = POINT_HANDLE_IDS.findIndex((id) => id === handleId);
    if (pointIndex === -1) return editOutline(wedge, handleId, target, context);
    const points = getPlannedPoints(wedge, context);
    points[pointIndex] = target;
    return movePoints(wedge, points, context);
  },

  translate(wedge, offset, context) {
    if (context.handleMode === "shape") {
      const points = mapPoints(getPlannedPoints(wedge, context), (point) =>
        addPoints(point, offset),
      );
      return movePoints(wedge, points, context);
    }
    const fragment = getFragmentOfCut(context.tree, wedge.id);
    return { annotation: wedge, fragment: translateFragment(context.tree, fragment, offset) };
  },

  transform: (wedge, matrix) => ({
    ...wedge,
    points: mapPoints(wedge.points, (point) => transformPoint(matrix, point)),
  }),

  resetFragment: (wedge, { tree }) => ({
    annotation: wedge,
    fragment: applyWedgeCorrection(wedge, getFragmentOfCut(tree, wedge.id)),
  }),
};
