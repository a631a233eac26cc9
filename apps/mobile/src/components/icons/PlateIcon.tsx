import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import type { IconProps } from "./Icon";
import { IconFrame } from "./IconFrame";

export function PlateIcon(props: IconProps): ReactElement {
  return (
    <IconFrame {...props}>
      <Path d="M14.5 4.2a3.75 3.75 0 0 1 5.3 5.3L9.5 19.8a3.75 3.75 0 0 1-5.3-5.3z" />
      <Path d="M16.5 7.5h.01M12 12h.01M7.5 16.5h.01" strokeWidth={2.6} />
    </IconFrame>
  );
}
