import type { DisplayItem, Handle, Label } from "@kerf/planning";
import { type DerivedValue, useDerivedValue } from "react-native-reanimated";

import { HANDLE_RADII_PT } from "./handlePath";
import {
  computeLabelWidth,
  createSquare,
  type LabelArea,
  layoutLabels,
  type Rectangle,
} from "./labelLayout";
import { buildLeaderPath } from "./leaderPath";
import { EMPTY_PATH } from "./pathData";
import { convertImageToScreen, type Viewport } from "./viewport";

export interface LabelLayout {
  labels: (Label & { key: string; widthPt: number })[];
  /** By label key, in screen points. A hidden label has none. */
  rectangles: DerivedValue<Record<string, Rectangle | null | undefined>>;
  /** The lines that join the labels to what they measure. */
  leaderPathData: DerivedValue<string>;
}

/** Lays the labels out on the UI thread, off `handles` and `area.obstacles`. */
export function useLabelLayout(
  items: readonly DisplayItem[],
  handles: readonly Handle[],
  area: LabelArea,
  viewport: DerivedValue<Viewport>,
): LabelLayout {
  const labels = items.flatMap((item) =>
    item.labels.map((label, index) => ({
      ...label,
      key: `${item.id}:${index}`,
      widthPt: computeLabelWidth(label.text, area),
    })),
  );
  const rectangles: LabelLayout["rectangles"] = useDerivedValue(() => {
    const currentViewport = viewport.get();
    const handleSquares = handles.map(({ point, role }) =>
      createSquare(convertImageToScreen(point, currentViewport), 2 * HANDLE_RADII_PT[role]),
    );
    const obstacles = [...area.obstacles, ...handleSquares];
    const layout = layoutLabels(labels, currentViewport, { ...area, obstacles });
    return Object.fromEntries(labels.map(({ key }, index) => [key, layout[index]]));
  });
  const leaderPathData = useDerivedValue(() => {
    const currentViewport = viewport.get();
    const currentRectangles = rectangles.get();
    const leaderPaths = labels.map(({ key, anchor }) => {
      const rectangle = currentRectangles[key];
      return rectangle
        ? buildLeaderPath(convertImageToScreen(anchor, currentViewport), rectangle)
        : "";
    });
    return leaderPaths.join("") || EMPTY_PATH;
  });
  return { labels, rectangles, leaderPathData };
}
