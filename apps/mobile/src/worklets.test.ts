import path from "node:path";
import vm from "node:vm";

import {
  type Callee,
  compileWorklets,
  listWorkletSourcePaths,
  serialiseWorklet,
} from "../../../dev/testing/workletInspection";
import { layoutLabels } from "./features/canvas/labelLayout";
import { buildClippedShapePath } from "./features/canvas/shapePath";
import { reduceTouchInput } from "./features/canvas/touchTracking";

const LIBRARY_WORKLET_SPECIFIERS = ["react-native-reanimated", "react-native-worklets"];

const worklets = [__dirname, path.join(__dirname, "../app")]
  .flatMap(listWorkletSourcePaths)
  .flatMap((sourcePath) =>
    compileWorklets(sourcePath).map((worklet, index) => ({
      ...worklet,
      sourcePath,
      title: `${path.relative(__dirname, sourcePath)}, worklet ${index + 1}`,
    })),
  );

function isWorkletCallee(callee: Callee, sourcePath: string) {
  if (callee.origin !== "import") return callee.origin === "precedingWorklet";
  const { specifier, exportName } = callee;
  if (LIBRARY_WORKLET_SPECIFIERS.includes(specifier)) return true;
  const modulePath = specifier.startsWith(".") ? path.join(sourcePath, "..", specifier) : specifier;
  return "__initData" in jest.requireActual(modulePath)[exportName];
}

it("discovers both declared and inferred worklets", () => {
  expect(worklets.map(({ sourcePath }) => path.basename(sourcePath))).toEqual(
    expect.arrayContaining(["viewport.ts", "useCanvasGesture.ts", "PixelCanvas.tsx"]),
  );
});

describe.each(worklets)("$title", ({ code, globalNames, callees, sourcePath }) => {
  it("needs only its closure and the globals of an empty context", () => {
    const context = vm.createContext();
    expect(vm.runInContext(`typeof (${code})`, context)).toBe("function");
    expect(
      globalNames.filter((name) => !vm.runInContext(`"${name}" in globalThis`, context)),
    ).toEqual([]);
  });

  it("calls only worklets that are defined before it", () => {
    expect(callees.filter((callee) => !isWorkletCallee(callee, sourcePath))).toEqual([]);
  });
});

describe("after serialisation", () => {
  const viewport = { scale: 1, offsetX: 0, offsetY: 0 };
  const size = { width: 400, height: 600 };

  it("reduceTouchInput zooms", () => {
    const startPoints = [
      { x: 0, y: 0 },
      { x: 100, y: 0 },
    ] as const;
    const touches = [
      { id: 0, x: 0, y: 0 },
      { id: 1, x: 200, y: 0 },
    ];
    const result = serialiseWorklet(reduceTouchInput)(
      { kind: "pinch", startPoints, startViewport: viewport },
      { type: "move", allTouches: touches, changedTouches: touches },
      { viewport, layout: { imageSize: size, visibleSize: size }, isPanning: false },
    );
    expect(result.viewport).toEqual({ scale: 2, offsetX: 0, offsetY: 0 });
  });

  it("buildClippedShapePath projects an arc", () => {
    const arc = {
      kind: "arc",
      centre: { x: 0, y: 0 },
      radiusPx: 10,
      startDeg: 0,
      sweepDeg: 30,
    } as const;
    expect(serialiseWorklet(buildClippedShapePath)([arc], viewport, size)).toBe(
      "M10 0A10 10 0 0 1 8.66 5",
    );
  });

  it("layoutLabels places a label", () => {
    const label = { text: "5.0°", color: "cyan", anchor: { x: 100, y: 100 }, directionDeg: 0 };
    const area = { size, rightInset: 0, obstacles: [] };
    expect(serialiseWorklet(layoutLabels)([label], viewport, area)).toMatchObject([
      { x: 112, y: 88 },
    ]);
  });
});
