import type { Handle } from "@kerf/planning";
import type { ReactElement } from "react";
import { type DerivedValue, useDerivedValue } from "react-native-reanimated";

import { colors } from "../../theme";
import { AnimatedPath, OutlinedPath } from "./AnimatedPath";
import {
  buildHandlePath,
  buildPlusPath,
  buildRotationArrowPath,
  HANDLE_RADII_PT,
} from "./handlePath";
import { formatCircle } from "./pathData";
import { convertImageToScreen, type Viewport } from "./viewport";

const SELECTION_RING_GAP_PT = 4.5;

interface HandleProps {
  handle: Handle;
  viewport: DerivedValue<Viewport>;
}

function RingHandle({ handle: { role, point, color }, viewport }: HandleProps): ReactElement {
  const pathData = useDerivedValue(() =>
    buildHandlePath(role, convertImageToScreen(point, viewport.get())),
  );
  return <OutlinedPath pathData={pathData} color={color} widthPt={2} />;
}

/** A filled handle with a symbol: an arrow to rotate, or a plus to insert a vertex. */
function DiscHandle({ handle: { role, point, color }, viewport }: HandleProps): ReactElement {
  const discPathData = useDerivedValue(() =>
    buildHandlePath(role, convertImageToScreen(point, viewport.get())),
  );
  const symbolPathData = useDerivedValue(() => {
    const centre = convertImageToScreen(point, viewport.get());
    return role === "midpoint" ? buildPlusPath(centre) : buildRotationArrowPath(centre);
  });
  const { outline } = colors.canvas;
  return (
    <>
      <AnimatedPath pathData={discPathData} fill={color} stroke={outline} strokeWidth={1} />
      <AnimatedPath pathData={symbolPathData} stroke={outline} strokeWidth={1.8} />
    </>
  );
}

function SelectionRing({ handle: { role, point }, viewport }: HandleProps): ReactElement {
  const radiusPt = HANDLE_RADII_PT[role] + SELECTION_RING_GAP_PT;
  const pathData = useDerivedValue(() =>
    formatCircle(convertImageToScreen(point, viewport.get()), radiusPt),
  );
  return <OutlinedPath pathData={pathData} color={colors.dark.heading} widthPt={2} />;
}

export function HandlePaths({
  isSelected,
  ...props
}: HandleProps & { isSelected: boolean }): ReactElement {
  const isDisc = props.handle.role === "rotation" || props.handle.role === "midpoint";
  return (
    <>
      {isSelected && <SelectionRing {...props} />}
      {isDisc ? <DiscHandle {...props} /> : <RingHandle {...props} />}
    </>
  );
}
