import type { DisplayItem, Handle } from "../display/displayTypes";
import type { Quantity } from "../format/quantity";
import type { FragmentTree } from "../fragments/fragmentTree";
import type { Matrix } from "../geometry/matrix";
import type { Point } from "../geometry/point";
import type { Annotation, AnnotationBase } from "../plan/annotationSchema";
import type { ImageSize } from "../plan/orientation";
import type { CutFragment } from "../plan/planSchema";
import type { AnchoredPoint } from "../plan/pointSchema";

export interface PlanContext {
  annotations: readonly Annotation[];
  tree: FragmentTree;
  mmPerPx: number | null;
  imageSize: ImageSize;
}

/** What the handles and a drag act on: the drawn shape, a cut's fragment, or its outline. */
export type HandleMode = "shape" | "fragment" | "outline";

export interface EditContext extends PlanContext {
  handleMode: HandleMode;
  bladeRadiiMm: readonly number[];
}

export interface CreationContext extends EditContext {
  base: AnnotationBase;
  /** The id for the fragment, if the new annotation is a cut. */
  fragmentId: string;
  isSawSnappingEnabled: boolean;
}

/** The new value of an annotation and, for a cut, of its fragment. */
export interface AnnotationEdit<Kind extends Annotation = Annotation> {
  annotation: Kind;
  fragment?: CutFragment;
}

export type MeasurementName =
  | "length"
  | "radius"
  | "diameter"
  | "angle"
  | "supplement"
  | "firstArm"
  | "secondArm"
  | "firstAngle"
  | "secondAngle"
  | "thirdAngle"
  | "wedgeAngle"
  | "base"
  | "gap"
  | "rotation"
  | "displacement"
  | "chord"
  | "tpa"
  | "plannedTpa"
  | "d1"
  | "d2"
  | "d3"
  | "insertionToCut"
  | "proximalCut"
  | "deformity"
  | "distalCut";

export interface Measurement extends Quantity {
  name: MeasurementName;
}

export type HandleGeometry = Omit<Handle, "color">;

export type Graphics = Omit<DisplayItem, "id">;

/** Returns the fragment that should own `point` after a cut has changed. */
export type FindOwner = (point: AnchoredPoint) => string | null;

/** The behaviour of one annotation kind. Points passed in and out are planned positions. */
export interface AnnotationDefinition<Kind extends Annotation> {
  /** By default "shape". */
  initialHandleMode?: HandleMode;
  /** The annotations that this one is derived from. Deleting one of them deletes it too. */
  getReferencedIds?(annotation: Kind): string[];
  /** The fragments whose movement changes this annotation's graphics. */
  getFragmentIds(annotation: Kind, tree: FragmentTree): (string | null)[];
  getMeasurements(annotation: Kind, context: PlanContext): Measurement[];
  getGraphics(annotation: Kind, context: PlanContext): Graphics;
  getHandles(annotation: Kind, context: PlanContext, handleMode: HandleMode): HandleGeometry[];
  moveHandle(
    annotation: Kind,
    handleId: string,
    target: Point,
    context: EditContext,
  ): AnnotationEdit<Kind>;
  translate(annotation: Kind, offset: Point, context: EditContext): AnnotationEdit<Kind>;
  /** Applies a similarity transform to the stored pixels, for a new crop of the image. */
  transform(annotation: Kind, matrix: Matrix): Kind;
  /** For a cut whose fragment has a position of its own, to which a reset returns it. */
  resetFragment?(annotation: Kind, context: PlanContext): AnnotationEdit<Kind>;
  /** Handles a drag that starts off the handles. Without it, such a drag translates. */
  dragBody?(annotation: Kind, start: Point, end: Point, context: EditContext): AnnotationEdit<Kind>;
  /** For kinds that follow the bone. Returns `annotation` itself when no owner changes. */
  reassignOwners?(annotation: Kind, findOwner: FindOwner): Kind;
  /** For kinds whose stored pixels depend on the scale; `context` has the new scale. */
  applyScale?(annotation: Kind, context: PlanContext): AnnotationEdit<Kind>;
}
