import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import type { IconProps } from "./Icon";
import { IconFrame } from "./IconFrame";

export function FreeCutIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="m9.5 4 8.5-1 3 9-5 3-2 6-10-4 1.3-9.5" />
      <Circle cx={6} cy={4.5} r={2} />
    </IconFrame>
  );
}
