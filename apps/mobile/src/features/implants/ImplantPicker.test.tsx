import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { I18nextProvider } from "react-i18next";
import { Button } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";

import { i18n } from "../../i18n";
import { palettes } from "../../theme";
import { AppearanceProvider } from "../../theme/AppearanceProvider";
import { ImplantPicker } from "./ImplantPicker";

const onSelect = jest.fn();

function DarkScreenWithPicker() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <AppearanceProvider appearance="dark">
      <Button title="Open" onPress={() => setIsOpen(true)} />
      <ImplantPicker isOpen={isOpen} onClose={() => setIsOpen(false)} onSelect={onSelect} />
    </AppearanceProvider>
  );
}

async function finishAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function pressControl(role: "button" | "radio", name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await finishAnimations();
}

async function enterQuery(query: string) {
  fireEvent.changeText(screen.getByRole("searchbox"), query);
  await finishAnimations();
}

function listRowSubtitles() {
  return screen.queryAllByText(/mm · generic template/).map((text) => text.props.children);
}

beforeEach(async () => {
  jest.useFakeTimers();
  onSelect.mockClear();
  render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <PaperProvider>
          <DarkScreenWithPicker />
        </PaperProvider>
      </I18nextProvider>
    </GestureHandlerRootView>,
  );
  await pressControl("button", /^open$/i);
});

describe("ImplantPicker", () => {
  it("is light above a dark screen", () => {
    expect(screen.getByText("Short TPLO plate, 6 holes")).toHaveStyle({
      color: palettes.light.heading,
    });
  });

  it("offers the four sizes and only the types in the catalogue", () => {
    const labels = screen.getAllByRole("radio").map((radio) => radio.props.accessibilityLabel);
    expect(labels).toEqual(["All", "2.0", "2.4", "2.7", "3.5", "All types", "TPLO", "Multi-hole"]);
  });

  it("filters by size and type", async () => {
    await pressControl("radio", "2.7");
    await pressControl("radio", "TPLO");
    expect(listRowSubtitles()).toEqual(["46 mm · generic template"]);
  });

  it("filters by the search text", async () => {
    await enterQuery("50 mm");
    expect(listRowSubtitles()).toEqual(["50 mm · generic template"]);
  });

  it("explains an empty result", async () => {
    await enterQuery("titanium");
    expect(screen.getByText("No matching implants")).toBeOnTheScreen();
  });

  it("clears every filter from the empty result", async () => {
    await pressControl("radio", "2.0");
    await enterQuery("broad");
    await pressControl("button", "Show all implants");
    expect(screen.getByText("Short TPLO plate, 6 holes")).toBeOnTheScreen();
  });

  it("passes the chosen implant to onSelect", async () => {
    await pressControl("button", /Broad TPLO plate/);
    expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ id: "tplo-3.5-broad" }));
  });

  it("closes after a choice", async () => {
    await pressControl("button", /Broad TPLO plate/);
    expect(screen.queryByText("Implants")).not.toBeOnTheScreen();
  });

  it("selects once on a double tap", async () => {
    const row = screen.getByRole("button", { name: /Broad TPLO plate/ });
    fireEvent.press(row);
    fireEvent.press(row);
    await finishAnimations();
    expect(onSelect).toHaveBeenCalledTimes(1);
  });

  it("keeps the filter when it is reopened", async () => {
    await pressControl("radio", "3.5");
    await pressControl("button", "Close");
    await pressControl("button", /^open$/i);
    expect(screen.getByRole("radio", { name: "3.5" })).toBeChecked();
  });
});
