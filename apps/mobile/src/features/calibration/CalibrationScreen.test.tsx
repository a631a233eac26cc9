import { Skia } from "@shopify/react-native-skia";
import { fireEvent, screen } from "@testing-library/react-native";

import { encodePng } from "../../../../../dev/radiographs/encodePng";
import {
  CALIBRATED_IMAGE,
  dragOnImage,
  pressButton,
  renderEditor,
} from "../../../../../dev/testing/renderEditor";

async function enterCalibration(lineLengthPx, lengthText) {
  const editor = await renderEditor("/calibrate?next=planner");
  await dragOnImage({ x: 100, y: 100 }, { x: 100 + lineLengthPx, y: 100 });
  fireEvent.changeText(screen.getByLabelText("Real length of the line"), lengthText);
  return editor;
}

it.each(["25.4", "25,4", " 25.4 mm"])("stores the scale for a length of %j", async (lengthText) => {
  const { readStoredPlan } = await enterCalibration(200, lengthText);
  await pressButton("Set scale");
  expect((await readStoredPlan()).image.mmPerPx).toBeCloseTo(0.127, 9);
});

it("shows the image height that the length implies", async () => {
  await enterCalibration(200, "25");
  expect(screen.getByLabelText("Height of the image: 6.3 cm")).toBeOnTheScreen();
});

it("warns when no radiograph is that size", async () => {
  await enterCalibration(40, "100");
  expect(screen.getByText(/No radiograph is this size/)).toBeOnTheScreen();
});

it.each([
  [15, "25", /at least 20 px/],
  [200, "", /Enter the marker’s length/],
  [200, "2.5 cm", /number of millimetres/],
  [200, "501", /between 1 and 500 mm/],
])("names the cause for a %d px line and a length of %j", async (lineLengthPx, text, message) => {
  await enterCalibration(lineLengthPx, text);
  await pressButton("Set scale");
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it("opens the planner uncalibrated on Skip", async () => {
  await renderEditor("/calibrate?next=planner");
  await pressButton("Skip");
  expect(screen.getByText("Not calibrated · Saved")).toBeOnTheScreen();
});

it("starts a recalibration from the stored length", async () => {
  await renderEditor("/calibrate", CALIBRATED_IMAGE);
  expect(screen.getByLabelText("Real length of the line")).toHaveDisplayValue("20");
});

describe("marker detection", () => {
  const FIRST_BALL = { x: 100, y: 100, radiusPx: 50 };
  const SECOND_BALL = { x: 100, y: 400, radiusPx: 20 };
  const SMALL_BALL = { x: 300, y: 100, radiusPx: 8.5 };
  const BACKGROUND_POINT = { x: 320, y: 300 };

  function encodeBalls(balls) {
    const luminance = Uint8Array.from({ length: 400 * 500 }, (_, index) => {
      const [x, y] = [(index % 400) + 0.5, Math.floor(index / 400) + 0.5];
      const depthPx = Math.max(
        ...balls.map((ball) => ball.radiusPx - Math.hypot(x - ball.x, y - ball.y)),
      );
      return 50 + 150 / (1 + Math.exp(-2 * depthPx));
    });
    return encodePng({ luminance, widthPx: 400, heightPx: 500 });
  }

  const png = encodeBalls([FIRST_BALL, SECOND_BALL, SMALL_BALL]);
  const tapOnImage = (point) => dragOnImage(point, point);
  const pressRadio = (name) => fireEvent.press(screen.getByRole("radio", { name }));
  let decodeSpy;

  beforeEach(() => {
    const decode = Skia.Image.MakeImageFromEncoded.bind(Skia.Image);
    decodeSpy = jest
      .spyOn(Skia.Image, "MakeImageFromEncoded")
      .mockImplementation(() => decode(Skia.Data.fromBytes(Uint8Array.from(png))));
  });
  afterEach(() => decodeSpy.mockRestore());

  it("takes the scale from a tapped ball's diameter", async () => {
    const { readStoredPlan } = await renderEditor("/calibrate?next=planner");
    await tapOnImage({ x: 120, y: 90 });
    pressRadio("25 mm");
    await pressButton("Set scale");
    expect((await readStoredPlan()).image.mmPerPx).toBeCloseTo(0.25, 3);
  });

  it("takes the scale from the centres of two balls", async () => {
    const { readStoredPlan } = await renderEditor("/calibrate?next=planner");
    pressRadio("Two balls");
    await tapOnImage({ x: 120, y: 90 });
    await tapOnImage({ x: 95, y: 408 });
    pressRadio("100 mm");
    await pressButton("Set scale");
    expect((await readStoredPlan()).image.mmPerPx).toBeCloseTo(0.3333, 3);
  });

  it("decodes the image once for the canvas, the detector and the magnified fit", async () => {
    await renderEditor("/calibrate");
    await tapOnImage(FIRST_BALL);
    expect(screen.getByLabelText(/^Magnified ball/)).toBeOnTheScreen();
    expect(decodeSpy).toHaveBeenCalledTimes(1);
  });

  it("does not apply the stored length to a detected ball", async () => {
    await renderEditor("/calibrate", CALIBRATED_IMAGE);
    await pressButton("Redraw");
    await tapOnImage(FIRST_BALL);
    expect(screen.getByLabelText("Real diameter of the ball")).toHaveDisplayValue("");
  });

  it("hides the fit when the line is moved by hand", async () => {
    await renderEditor("/calibrate");
    await tapOnImage(FIRST_BALL);
    await dragOnImage({ x: 150, y: 100 }, { x: 190, y: 100 });
    expect(screen.queryByText("Ball found")).toBeNull();
  });

  it.each([
    ["the background", BACKGROUND_POINT, "No ball here"],
    ["a point outside the image", { x: 200, y: -10 }, "No ball here"],
    ["a 17 px ball", SMALL_BALL, "This ball is too small to measure"],
  ])("rejects a tap on %s", async (_, point, message) => {
    await renderEditor("/calibrate");
    await tapOnImage(point);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it("rejects the same ball twice", async () => {
    await renderEditor("/calibrate");
    pressRadio("Two balls");
    await tapOnImage(FIRST_BALL);
    await tapOnImage({ x: 130, y: 110 });
    expect(screen.getByText("That is the same ball")).toBeOnTheScreen();
  });

  it("takes two taps as the ends of the line in the Line method", async () => {
    await renderEditor("/calibrate");
    pressRadio("Line");
    await tapOnImage(FIRST_BALL);
    await tapOnImage({ x: 300, y: 100 });
    fireEvent.changeText(screen.getByLabelText("Real length of the line"), "20");
    expect(screen.getByLabelText("Height of the image: 5.0 cm")).toBeOnTheScreen();
  });
});
