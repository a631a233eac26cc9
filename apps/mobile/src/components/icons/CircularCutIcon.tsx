import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import type { IconProps } from "./Icon";
import { IconFrame } from "./IconFrame";

export function CircularCutIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M2.5 8a9.5 9.5 0 0 0 19 0" />
      <Path d="m14.2 10.2.6.6m1.9 1.9 2 2" />
      <Circle cx={12} cy={8} r={1} fill={props.color} />
    </IconFrame>
  );
}
