import { registerImage, type Plan } from "@kerf/planning";

import {
  createFakeServices,
  type FakeServices,
} from "../../../../../dev/testing/createFakeServices";
import { enableSkiaOffscreen } from "../../../../../dev/testing/enableSkiaOffscreen";
import { seedImage, seedProject } from "../../../../../dev/testing/seedProject";
import { EditorDriver } from "../../../../../packages/planning/src/testing/editorDriver";
import type { Project } from "../../storage";
import { writeReport } from "./writeReport";

let services: FakeServices;
let project: Project;
let preop: Plan;

async function printHtml(
  plans: Plan[],
  overrides: Partial<Parameters<typeof writeReport>[0]> = {},
) {
  const defaults = { isAnonymous: false, targetPath: "exports/plan.pdf", onProgress: jest.fn() };
  await writeReport({ project, plans, services, ...defaults, ...overrides });
  return services.pdfPrinter.printJobs[0]?.html ?? "";
}

function listCaptions(html: string) {
  return Array.from(html.matchAll(/class="figure-caption"[^>]*>([^<]+)/g), (match) => match[1]);
}

function drawCut(rotDeg: number): Plan {
  const { plan } = new EditorDriver(preop).draw("circularCut", [32, 20], [32, 60]);
  return {
    ...plan,
    annotations: plan.annotations.map((cut) => ({ ...cut, label: "Smith" })),
    fragments: plan.fragments.map((fragment) => ({ ...fragment, rotDeg })),
  };
}

beforeEach(async () => {
  // `drawAsPicture` awaits the commit of its own React root, which `act` would defer.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  enableSkiaOffscreen();
  services = createFakeServices();
  project = await seedProject(services, { title: "Second side", notes: "Owner away" });
  preop = await seedImage(services, project.id);
});

it("prints on the paper of the phone's region", async () => {
  services.pdfPrinter.getRegionCode = () => "US";

  await printHtml([preop]);

  expect(services.pdfPrinter.printJobs).toMatchObject([
    { paperSize: { widthPt: 612, heightPt: 792 }, targetPath: "exports/plan.pdf" },
  ]);
});

it("shows an image uncut and as planned", async () => {
  expect(listCaptions(await printHtml([drawCut(20)]))).toEqual(["Uncut", "As planned"]);
});

it("shows an image once if no bone has moved", async () => {
  expect(listCaptions(await printHtml([drawCut(0)]))).toEqual(["Preop"]);
});

it("compares the first preop and postop images if no pair is registered", async () => {
  const postop = await seedImage(services, project.id, { phase: "postop" });

  expect(await printHtml([preop, postop])).toContain("Not aligned.");
});

it("compares a registered pair side by side and overlaid", async () => {
  const postop = await seedImage(services, project.id, { phase: "postop" });
  const image = registerImage(preop.image, postop.image, {
    preopPoints: [
      { x: 30, y: 10 },
      { x: 30, y: 80 },
    ],
    postopPoints: [
      { x: 20, y: 10 },
      { x: 40, y: 80 },
    ],
    isMirrored: false,
  });

  expect(listCaptions(await printHtml([preop, { ...postop, image }])).slice(2)).toEqual([
    "Comparison: the plan beside the result",
    "Comparison: the result over the plan",
  ]);
});

it.each([
  [false, ["Bella", "Second side", "Lateral", "Smith", "Owner away"]],
  [true, []],
])("with isAnonymous %s prints the typed texts %j", async (isAnonymous, expectedTexts) => {
  const html = await printHtml([drawCut(20)], { isAnonymous });

  const typedTexts = ["Bella", "Second side", "Lateral", "Smith", "Owner away"];
  expect(typedTexts.filter((text) => html.includes(text))).toEqual(expectedTexts);
});

it("reports progress after each image", async () => {
  const onProgress = jest.fn();

  await printHtml([preop, preop], { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.375, 0.75, 0.9, 1]);
});

it("leaves no temporary file when printing fails", async () => {
  services.pdfPrinter.printToFile = () => Promise.reject(new Error("ENOSPC"));

  await expect(printHtml([preop])).rejects.toThrow("ENOSPC");
  expect(await services.fileSystem.listDirectory("temporary")).toEqual([]);
});
