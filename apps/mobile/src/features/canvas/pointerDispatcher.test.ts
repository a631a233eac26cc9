import { createPointerDispatcher } from "./pointerDispatcher";

function createHarness() {
  const dispatchEvent = createPointerDispatcher();
  const target = {
    onPointerEvent: jest.fn().mockReturnValue("pan"),
    onPanStart: jest.fn(),
    onDoubleTap: jest.fn(),
  };
  function tapAt(x: number, canDoubleTapAtDown = true) {
    const position = { point: { x, y: 0 }, scale: 2 };
    const downTarget = canDoubleTapAtDown ? target : { ...target, onDoubleTap: undefined };
    dispatchEvent({ type: "down", ...position }, downTarget);
    dispatchEvent({ type: "up", ...position, isTap: true }, target);
  }
  return { dispatchEvent, target, tapAt };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("createPointerDispatcher", () => {
  it("drops a move that was sent before the decision to pan arrived", () => {
    const { dispatchEvent, target } = createHarness();
    dispatchEvent({ type: "down", point: { x: 0, y: 0 }, scale: 1 }, target);
    dispatchEvent({ type: "move", point: { x: 9, y: 0 }, scale: 1 }, target);
    expect(target.onPointerEvent).toHaveBeenCalledTimes(1);
  });

  it("reports two quick, close taps as a double tap", () => {
    const { target, tapAt } = createHarness();
    tapAt(0);
    tapAt(5);
    expect(target.onDoubleTap).toHaveBeenCalledTimes(1);
  });

  it("does not pair taps that are far apart on screen", () => {
    const { target, tapAt } = createHarness();
    tapAt(0);
    tapAt(20);
    expect(target.onDoubleTap).not.toHaveBeenCalled();
  });

  it("does not pair taps that are half a second apart", () => {
    const { target, tapAt } = createHarness();
    tapAt(0);
    jest.advanceTimersByTime(500);
    tapAt(0);
    expect(target.onDoubleTap).not.toHaveBeenCalled();
  });

  it("does not count a tap that began while a double tap had no meaning", () => {
    const { target, tapAt } = createHarness();
    tapAt(0, false);
    tapAt(0);
    expect(target.onDoubleTap).not.toHaveBeenCalled();
  });
});
