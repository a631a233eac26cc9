import type { GuideName } from "@kerf/planning";

import type { IconComponent } from "../../components/icons/Icon";
import { TOOL_ICONS } from "../planner/toolIcons";

export const GUIDE_ICONS: Record<GuideName, IconComponent> = {
  tpa: TOOL_ICONS.tpa,
  tplo: TOOL_ICONS.tploGuide,
  ctwo: TOOL_ICONS.ctwoGuide,
  deformity: TOOL_ICONS.deformity,
};
