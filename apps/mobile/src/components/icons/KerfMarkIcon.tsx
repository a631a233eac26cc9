import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import type { IconProps } from "./Icon";
import { IconFrame } from "./IconFrame";

export function KerfMarkIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M3.5 7.5a8.5 8.5 0 0 0 17 0M12 16v3.5M8.5 19.5h7" />
      <Circle cx={12} cy={7.5} r={1} fill={props.color} />
    </IconFrame>
  );
}
