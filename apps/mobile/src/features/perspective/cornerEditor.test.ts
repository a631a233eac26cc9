import { createCornerEditorState, reduceCornerEditor } from "./cornerEditor";

const STATE = createCornerEditorState({ widthPx: 300, heightPx: 200 }, [{ x: 50, y: 50 }]);

function applyActions(...actions: Parameters<typeof reduceCornerEditor>[1][]) {
  return actions.reduce(reduceCornerEditor, STATE).corners;
}

function createEvent(type: "down" | "move" | "up", x: number, y: number) {
  return { type, point: { x, y }, scale: 1 };
}

it("places a new corner where the finger lifts", () => {
  expect(applyActions(createEvent("down", 200, 50), createEvent("up", 210, 40))[1]).toEqual({
    x: 210,
    y: 40,
  });
});

it("moves a grabbed corner by the finger's offset", () => {
  expect(applyActions(createEvent("down", 60, 60), createEvent("up", 65, 60))).toEqual([
    { x: 55, y: 50 },
  ]);
});

it("keeps a corner inside the image", () => {
  expect(applyActions(createEvent("down", 50, 50), createEvent("up", -9, 250))).toEqual([
    { x: 0, y: 200 },
  ]);
});

it("removes a new corner when a second finger cancels the touch", () => {
  expect(applyActions(createEvent("down", 200, 50), { type: "cancel" })).toEqual([
    { x: 50, y: 50 },
  ]);
});

it("nudges the corner that was touched last", () => {
  const nudge = { type: "nudge", offset: { x: 1, y: 0 } } as const;
  expect(applyActions(createEvent("down", 50, 50), createEvent("up", 50, 50), nudge)).toEqual([
    { x: 51, y: 50 },
  ]);
});
