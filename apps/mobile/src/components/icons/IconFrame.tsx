import type { ReactElement, ReactNode } from "react";
import Svg from "react-native-svg";

import type { IconProps } from "./Icon";

/** Lucide's 24-unit grid and stroke style, for the icons that Lucide lacks. */
export function IconFrame({
  size,
  color,
  strokeWidth,
  children,
}: IconProps & { children: ReactNode }): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {children}
    </Svg>
  );
}
