import type { ReactElement } from "react";
import { Text as SvgText } from "react-native-svg";

import { typography, usePalette } from "../../../theme";

interface DrawingLabelProps {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  anchor?: "start" | "middle";
  isCaption?: boolean;
}

export function DrawingLabel({
  text,
  x,
  y,
  anchor = "middle",
  isCaption = false,
}: DrawingLabelProps): ReactElement {
  const palette = usePalette();
  const { fontFamily, fontSize } = isCaption ? typography.caption : typography.label;
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={isCaption ? palette.textSecondary : palette.heading}
    >
      {text}
    </SvgText>
  );
}
