import { createPointerDispatcher } from "./pointerDispatcher";

function createHarness() {
  const { setHandlers, dispatchEvent } = createPointerDispatcher();
  const handlers = { onPointerEvent: jest.fn().mockReturnValue("pan"), onDoubleTap: jest.fn() };
  setHandlers(handlers);

  function tapAt(x: number, canDoubleTapAtDown = true) {
    const position = { point: { x, y: 0 }, scale: 2 };
    setHandlers(canDoubleTapAtDown ? handlers : { ...handlers, onDoubleTap: undefined });
    dispatchEvent({ type: "down", ...position }, jest.fn());
    setHandlers(handlers);
    dispatchEvent({ type: "up", ...position, isTap: true }, jest.fn());
  }
  return { dispatchEvent, handlers, tapAt };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("createPointerDispatcher", () => {
  it("drops a move that was sent before the decision to pan arrived", () => {
    const { dispatchEvent, handlers } = createHarness();
    dispatchEvent({ type: "down", point: { x: 0, y: 0 }, scale: 1 }, jest.fn());
    dispatchEvent({ type: "move", point: { x: 9, y: 0 }, scale: 1 }, jest.fn());
    expect(handlers.onPointerEvent).toHaveBeenCalledTimes(1);
  });

  it("reports two quick, close taps as a double tap", () => {
    const { handlers, tapAt } = createHarness();
    tapAt(0);
    tapAt(5);
    expect(handlers.onDoubleTap).toHaveBeenCalledTimes(1);
  });

  it("does not pair taps that are far apart on screen", () => {
    const { handlers, tapAt } = createHarness();
    tapAt(0);
    tapAt(20);
    expect(handlers.onDoubleTap).not.toHaveBeenCalled();
  });

  it("does not pair taps that are half a second apart", () => {
    const { handlers, tapAt } = createHarness();
    tapAt(0);
    jest.advanceTimersByTime(500);
    tapAt(0);
    expect(handlers.onDoubleTap).not.toHaveBeenCalled();
  });

  it("does not count a tap that began while a double tap had no meaning", () => {
    const { handlers, tapAt } = createHarness();
    tapAt(0, false);
    tapAt(0);
    expect(handlers.onDoubleTap).not.toHaveBeenCalled();
  });
});
