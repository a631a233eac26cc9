import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import type { IconProps } from "./Icon";
import { IconFrame } from "./IconFrame";

export function AngleIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M15 4 4 20h17" />
      <Path d="M9.1 12.6A9 9 0 0 1 13 20" />
    </IconFrame>
  );
}
