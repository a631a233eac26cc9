import {
  computeDistance,
  formatDecimal,
  formatLength,
  getCalibration,
  type PlanImage,
} from "@kerf/planning";

import { i18n } from "../../i18n";
import { createTextBlocks, createValueRow, type RowValue } from "./blocks";
import { createBlock, sumHeights } from "./markup";
import type { ContentSize } from "./pageFrame";
import { paginateSections } from "./paginate";
import type { Block, Page, Report } from "./reportTypes";

const DISCLAIMER_TOPICS = ["judgement", "scale", "implants"] as const;
const PARAGRAPH_GAP = createBlock("gap", 5, []);

function listCalibrationValues(image: PlanImage): RowValue[] {
  const scaleCaption = i18n.t("report.calibration.scale");
  const calibration = getCalibration(image);
  if (calibration === null) {
    return [{ caption: scaleCaption, text: i18n.t("export.caption.notCalibrated") }];
  }
  const lineLengthPx = computeDistance(calibration.start, calibration.end);
  const mmPerPx = calibration.lengthMm / lineLengthPx;
  return [
    { caption: i18n.t("report.calibration.marker"), text: formatLength(lineLengthPx, mmPerPx) },
    { caption: i18n.t("report.calibration.line"), text: formatLength(lineLengthPx, null) },
    {
      caption: scaleCaption,
      text: i18n.t("report.calibration.scaleValue", { mmPerPx: formatDecimal(mmPerPx, 4) }),
    },
  ];
}

function createDisclaimerBlock(widthPt: number): Block {
  const lines = DISCLAIMER_TOPICS.flatMap((topic) => [
    PARAGRAPH_GAP,
    ...createTextBlocks("strong", i18n.t(`common.disclaimer.${topic}.title`), widthPt),
    ...createTextBlocks("secondary", i18n.t(`common.disclaimer.${topic}.message`), widthPt),
  ]);
  return createBlock(
    "disclaimer",
    sumHeights(lines),
    lines.map((line) => line.html),
  );
}

/** The notes, the calibration of each image and the disclaimer. */
export function buildClosingPages({ notes, images }: Report, content: ContentSize): Page[] {
  const { widthPt, heightPt } = content;
  const noteRows = notes ? [PARAGRAPH_GAP, ...createTextBlocks("note", notes, widthPt)] : [];
  const calibrationRows = images.map(({ plan, title }) =>
    createValueRow({ title, values: listCalibrationValues(plan.image) }),
  );
  return paginateSections({
    heightPt,
    sections: [
      { heading: i18n.t("report.notes"), rows: noteRows },
      { heading: i18n.t("report.calibration.heading"), rows: calibrationRows },
      { heading: i18n.t("report.disclaimer"), rows: [createDisclaimerBlock(widthPt)] },
    ],
  });
}
