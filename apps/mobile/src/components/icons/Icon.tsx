import type { ComponentType, ReactElement } from "react";

import { usePalette } from "../../theme";

export interface IconProps {
  size?: number;
  color?: string;
  strokeWidth?: number;
}

/** A Lucide icon, or one of the icons in this directory. */
export type IconComponent = ComponentType<IconProps>;

export function Icon({
  icon: Glyph,
  size = 24,
  color,
}: { icon: IconComponent } & Omit<IconProps, "strokeWidth">): ReactElement {
  const palette = usePalette();
  return <Glyph size={size} color={color ?? palette.heading} strokeWidth={1.8} />;
}
