import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { layoutCanvas } from "../../../../../dev/testing/canvasTouch";
import {
  advanceTime,
  CALIBRATED_IMAGE,
  dragOnImage,
  pressButton,
  renderEditor,
} from "../../../../../dev/testing/renderEditor";
import { buildProjectFields } from "../../../../../dev/testing/seedProject";
import { openStorage } from "../../storage";
import { palettes } from "../../theme";

const AUTOSAVE_DELAY_MS = 2000;

async function pressControl(role: "button" | "radio", name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(500);
}

async function enterQuery(query: string) {
  fireEvent.changeText(screen.getByRole("searchbox"), query);
  await advanceTime(500);
}

async function openPicker(image = CALIBRATED_IMAGE) {
  const editor = await renderEditor("", image);
  await pressControl("button", "Implant");
  return editor;
}

function listRowSubtitles() {
  return screen.queryAllByText(/mm · generic template/).map((text) => text.props.children);
}

async function listStoredImplantIds({ readStoredPlan }) {
  await advanceTime(AUTOSAVE_DELAY_MS);
  return (await readStoredPlan()).annotations.map(({ implantId }) => implantId);
}

describe("browsing", () => {
  it("is light above the dark planner", async () => {
    await openPicker();
    expect(screen.getByText(/Short TPLO plate/)).toHaveStyle({ color: palettes.light.heading });
  });

  it("filters the procedure's type by size", async () => {
    await openPicker();
    await pressControl("radio", "2.7");
    expect(listRowSubtitles()).toEqual(["46.0 mm · generic template"]);
  });

  it("searches beyond the procedure's type", async () => {
    await openPicker();
    await enterQuery("2.4 multi-hole 50 mm");
    expect(listRowSubtitles()).toEqual(["50.0 mm · generic template"]);
  });

  it("keeps the filter when it is reopened", async () => {
    await openPicker();
    await pressControl("radio", "3.5");
    await pressControl("button", "Close");
    await pressControl("button", "Implant");
    expect(screen.getByRole("radio", { name: "3.5" })).toBeChecked();
  });

  it("clears the search when it is reopened", async () => {
    await openPicker();
    await enterQuery("broad");
    await pressControl("button", "Close");
    await pressControl("button", "Implant");
    expect(screen.getByRole("searchbox")).toHaveDisplayValue("");
  });

  it("marks the usual size for the body weight", async () => {
    const { app, readStoredPlan } = await renderEditor("", CALIBRATED_IMAGE);
    const { image } = await readStoredPlan();
    const storage = await openStorage(app.services);
    await storage.updateProject(image.projectId, buildProjectFields({ bodyWeightKg: 18 }));
    app.restart(`/images/${image.id}`);
    fireEvent.press(await screen.findByRole("button", { name: "Implant" }));
    await advanceTime(500);
    expect(screen.getByRole("button", { name: "Usual size" })).toHaveTextContent(/46\.0 mm/);
  });

  it("marks the implant that was placed last", async () => {
    await openPicker();
    await pressControl("button", /Broad TPLO plate/);
    await pressButton("Done");
    await pressControl("button", "Implant");
    expect(screen.getByRole("button", { name: "Recent" })).toHaveTextContent(/Broad TPLO plate/);
  });

  it("places one implant on a double tap", async () => {
    const editor = await openPicker();
    const row = screen.getByRole("button", { name: /Broad TPLO plate/ });
    fireEvent.press(row);
    fireEvent.press(row);
    expect(await listStoredImplantIds(editor)).toEqual(["tplo-3.5-broad"]);
  });
});

describe("on an uncalibrated image", () => {
  async function openCalibrationFromPrompt() {
    const editor = await openPicker({});
    await pressControl("button", /Broad TPLO plate/);
    await pressControl("button", "Calibrate now");
    return editor;
  }

  async function completeCalibration() {
    const layout = { width: 400, height: 100 };
    fireEvent(screen.getByTestId("bottom-panel"), "layout", { nativeEvent: { layout } });
    await layoutCanvas(400, 700);
    await dragOnImage({ x: 100, y: 100 }, { x: 300, y: 100 });
    fireEvent.changeText(screen.getByLabelText("Real length of the line"), "20");
    await pressControl("button", "Set scale");
  }

  it("says that placing needs calibration", async () => {
    await openPicker({});
    expect(screen.getByText(/needs a calibrated image/)).toBeOnTheScreen();
  });

  it("places the chosen implant after the calibration", async () => {
    const editor = await openCalibrationFromPrompt();
    await completeCalibration();
    expect(await listStoredImplantIds(editor)).toEqual(["tplo-3.5-broad"]);
  });

  it("discards the choice when the calibration is cancelled", async () => {
    const editor = await openCalibrationFromPrompt();
    await pressControl("button", "Back");
    const { image } = await editor.readStoredPlan();
    act(() => router.navigate(`/images/${image.id}/calibrate`));
    await advanceTime(500);
    await completeCalibration();
    expect(await listStoredImplantIds(editor)).toEqual([]);
  });
});
