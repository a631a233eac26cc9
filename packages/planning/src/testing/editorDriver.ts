import { measureAnnotation } from "../annotations/registry";
import { buildHandles } from "../display/displayList";
import {
  createEditorState,
  getSelectedAnnotation,
  type EditorEnvironment,
  type EditorState,
} from "../editor/editorState";
import { reducePlanner, type PlannerAction } from "../guides/reducePlanner";
import type { DrawingTool } from "../editor/tools";
import { formatQuantity } from "../format/quantity";
import type { Point } from "../geometry/point";
import type { Annotation } from "../plan/annotationSchema";
import type { Plan } from "../plan/planSchema";
import { createTestEnvironment, createTestPlan } from "./fixtures";

export type Coordinates = readonly [x: number, y: number];

/** Drives the editor with one finger, without a canvas. */
export class EditorDriver {
  state: EditorState;
  /** Screen points per image pixel. */
  scale = 1;
  private readonly environment: EditorEnvironment;

  constructor(plan = createTestPlan(), environment: Partial<EditorEnvironment> = {}) {
    this.state = createEditorState(plan);
    this.environment = createTestEnvironment(environment);
  }

  get plan(): Plan {
    return this.state.history.present;
  }

  get selected(): Annotation {
    const annotation = getSelectedAnnotation(this.state);
    if (annotation === undefined) throw new Error("state.selection is null");
    return annotation;
  }

  dispatch(action: PlannerAction): this {
    this.state = reducePlanner(this.state, action, this.environment);
    return this;
  }

  sendPointer(type: "down" | "move" | "up", [x, y]: Coordinates): this {
    return this.dispatch({ type: "pointer", event: { type, point: { x, y }, scale: this.scale } });
  }

  tap(...positions: Coordinates[]): this {
    for (const position of positions)
      this.sendPointer("down", position).sendPointer("up", position);
    return this;
  }

  drag(start: Coordinates, ...path: Coordinates[]): this {
    this.sendPointer("down", start);
    for (const position of path) this.sendPointer("move", position);
    return this.sendPointer("up", path.at(-1) ?? start);
  }

  editPlan(editPlan: (plan: Plan, environment: EditorEnvironment) => Plan): this {
    return this.dispatch({ type: "editPlan", editPlan });
  }

  selectTool(tool: DrawingTool): this {
    return this.dispatch({ type: "selectTool", tool });
  }

  /** Selects `tool` and taps each position. */
  draw(tool: DrawingTool, ...positions: Coordinates[]): this {
    return this.selectTool(tool).tap(...positions);
  }

  selectAnnotation(index: number): this {
    const annotationId = this.plan.annotations[index]?.id ?? null;
    return this.dispatch({ type: "selectAnnotation", annotationId });
  }

  getHandlePoint(handleId: string): Point {
    const handle = buildHandles(
      this.plan,
      this.selected,
      this.state.selection?.handleMode ?? "shape",
    ).find(({ id }) => id === handleId);
    if (handle === undefined) throw new Error(`handleId ${handleId} is not on the selection`);
    return handle.point;
  }

  dragHandle(handleId: string, target: Coordinates): this {
    const { x, y } = this.getHandlePoint(handleId);
    return this.drag([x, y], target);
  }

  /** Returns the displayed values of the annotation at `index`, by name. */
  getValues(index = -1): Record<string, string> {
    const annotation = this.plan.annotations.at(index);
    if (annotation === undefined) throw new Error(`index ${index} has no annotation`);
    const measurements = measureAnnotation(this.plan, annotation);
    return Object.fromEntries(measurements.map((value) => [value.name, formatQuantity(value)]));
  }
}
