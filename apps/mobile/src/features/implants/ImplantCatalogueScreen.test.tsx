import { fireEvent, screen } from "@testing-library/react-native";

import { createServicesWithAcceptedDisclaimer } from "../../../../../dev/testing/acceptDisclaimer";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { advanceTime } from "../../../../../dev/testing/renderEditor";

async function openRoute(initialUrl: string) {
  renderApp({ services: await createServicesWithAcceptedDisclaimer(), initialUrl });
  await screen.findAllByRole("heading");
  await advanceTime(100);
}

async function pressControl(role: "button" | "radio", name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

async function enterQuery(query: string) {
  fireEvent.changeText(screen.getByRole("searchbox"), query);
  await advanceTime(100);
}

describe("the catalogue", () => {
  beforeEach(() => openRoute("/implants"));

  it("opens an implant's detail", async () => {
    await pressControl("button", /Broad TPLO plate/);
    expect(screen.getByLabelText("Length: 80.0 mm")).toBeOnTheScreen();
  });

  it("clears a search that matches nothing", async () => {
    await enterQuery("titanium");
    await pressControl("button", "Show all implants");
    expect(screen.getByRole("searchbox")).toHaveDisplayValue("");
  });

  it("widens a search whose matches are filtered out", async () => {
    await pressControl("radio", "2.0");
    await enterQuery("broad tplo");
    await pressControl("button", "Search all implants");
    expect(screen.getByText(/Broad TPLO plate/)).toBeOnTheScreen();
  });

  it("says that a type does not come in a size", async () => {
    await pressControl("radio", "3.5");
    await pressControl("radio", "Maxillofacial");
    expect(screen.getByText("None in size 3.5")).toBeOnTheScreen();
  });
});

describe("the detail", () => {
  it("says that a handed plate has two versions", async () => {
    await openRoute("/implants/tplo-2.7-standard");
    expect(screen.getByLabelText("Side: Left and right versions")).toBeOnTheScreen();
  });

  it("says that the dimensions are nominal", async () => {
    await openRoute("/implants/tplo-2.7-standard");
    expect(screen.getByText(/generic templates with nominal dimensions/)).toBeOnTheScreen();
  });

  it("explains an id that is not in the catalogue", async () => {
    await openRoute("/implants/withdrawn");
    expect(screen.getByText("Implant not found")).toBeOnTheScreen();
  });
});
