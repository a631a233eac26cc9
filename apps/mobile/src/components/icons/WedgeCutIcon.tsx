import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import type { IconProps } from "./Icon";
import { IconFrame } from "./IconFrame";

export function WedgeCutIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M7 2v5.5M17 2v2.5M7 22v-5.5M17 22v-2.5" />
      <Path d="M3 12 21 7v10Z" />
    </IconFrame>
  );
}
