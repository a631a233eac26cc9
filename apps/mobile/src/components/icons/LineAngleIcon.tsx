import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import type { IconProps } from "./Icon";
import { IconFrame } from "./IconFrame";

export function LineAngleIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M7 13 19 4M3 20h18" />
      <Path d="M13 8.5A14 14 0 0 1 17 20" strokeDasharray="0.1 3.2" />
    </IconFrame>
  );
}
