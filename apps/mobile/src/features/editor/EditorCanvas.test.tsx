import { createEditorState, reduceEditor, type Point } from "@kerf/planning";
import { render, renderHook, screen } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { fireCanvasTouch, layoutCanvas } from "../../../../../dev/testing/canvasTouch";
import { createFakeServices } from "../../../../../dev/testing/createFakeServices";
import { seedImage, seedProject } from "../../../../../dev/testing/seedProject";
import * as textModule from "../../components/ui/Text";
import "../../i18n";
import { ServicesContext } from "../../services/ServicesContext";
import { openStorage } from "../../storage";
import * as pathModule from "../canvas/AnimatedPath";
import { useViewport } from "../canvas/useViewport";
import { EditorCanvas } from "./EditorCanvas";
import { createEditorEnvironment } from "./editorEnvironment";
import { createEditorStore, type EditorStore } from "./editorStore";

// Every shape, handle and label, also in the magnifier, renders one of these components.
const renderSpies = [
  jest.spyOn(pathModule, "AnimatedPath"),
  jest.spyOn(pathModule, "OutlinedPath"),
  jest.spyOn(textModule, "Text"),
];

function drawLine(store: EditorStore, start: Point, end: Point) {
  store.dispatch({ type: "selectTool", tool: "line" });
  store.dispatch({ type: "pointer", event: { type: "down", point: start, scale: 1 } });
  store.dispatch({ type: "pointer", event: { type: "move", point: end, scale: 1 } });
  store.dispatch({ type: "pointer", event: { type: "up", point: end, scale: 1 } });
}

/** Renders `itemCount` lines at a zoom of 1. The last is selected, and ends at (316, 416) pt. */
async function renderLines(itemCount: number) {
  const services = createFakeServices();
  const project = await seedProject(services);
  const plan = await seedImage(services, project.id, { widthPx: 400, heightPx: 500 });
  const environment = createEditorEnvironment(await openStorage(services));
  const store = createEditorStore(createEditorState(plan), reduceEditor, () => environment);
  for (let y = 1; y < itemCount; y += 1) drawLine(store, { x: 50, y }, { x: 150, y });
  drawLine(store, { x: 100, y: 400 }, { x: 300, y: 400 });

  const viewport = renderHook(useViewport).result.current;
  render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <EditorCanvas store={store} viewport={viewport} bottomInset={0} />
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await layoutCanvas(432, 532);
}

async function countDragRenders(itemCount: number) {
  await renderLines(itemCount);
  jest.clearAllMocks();
  await fireCanvasTouch("down", { x: 316, y: 416 });
  await fireCanvasTouch("move", { x: 346, y: 416 });
  await fireCanvasTouch("up", { x: 346, y: 416 });
  expect(screen.getByText("230 px")).toBeOnTheScreen();
  const renderCount = renderSpies.reduce((count, spy) => count + spy.mock.calls.length, 0);
  screen.unmount();
  return renderCount;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("renders as many components for a drag among 200 items as among 20", async () => {
  const smallPlanCount = await countDragRenders(20);
  expect(smallPlanCount).toBeGreaterThan(0);
  expect(await countDragRenders(200)).toBe(smallPlanCount);
}, 60_000);

it("draws the dragged item in the magnifier", async () => {
  await renderLines(2);
  await fireCanvasTouch("down", { x: 316, y: 416 });
  const magnifier = screen.getByTestId("magnifier", { includeHiddenElements: true });
  expect(magnifier.findAll(({ props }) => props.item !== undefined)).toHaveLength(1);
});
