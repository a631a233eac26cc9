import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CalibrationScreen } from "../../../src/features/calibration/CalibrationScreen";

export default function CalibrationRoute(): ReactElement {
  const { imageId, next } = useLocalSearchParams<{ imageId: string; next?: string }>();
  return <CalibrationScreen imageId={imageId} isAfterImport={next === "planner"} />;
}
