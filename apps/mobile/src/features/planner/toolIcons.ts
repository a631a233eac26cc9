import type { Tool } from "@kerf/planning";
import MousePointer2 from "lucide-react-native/icons/mouse-pointer-2";
import Ruler from "lucide-react-native/icons/ruler";

import { CircularCutIcon } from "../../components/icons/CircularCutIcon";
import type { IconComponent } from "../../components/icons/Icon";
import { PlateIcon } from "../../components/icons/PlateIcon";

export const TOOL_ICONS: Record<Tool | "implant", IconComponent> = {
  select: MousePointer2,
  line: Ruler,
  circularCut: CircularCutIcon,
  implant: PlateIcon,
};
