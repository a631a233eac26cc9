import type { Annotation, Tool } from "@kerf/planning";
import Bone from "lucide-react-native/icons/bone";
import Circle from "lucide-react-native/icons/circle";
import CircleDot from "lucide-react-native/icons/circle-dot";
import MousePointer2 from "lucide-react-native/icons/mouse-pointer-2";
import Pencil from "lucide-react-native/icons/pencil";
import Route from "lucide-react-native/icons/route";
import Ruler from "lucide-react-native/icons/ruler";
import Triangle from "lucide-react-native/icons/triangle";

import { AngleIcon } from "../../components/icons/AngleIcon";
import { CircularCutIcon } from "../../components/icons/CircularCutIcon";
import { FreeCutIcon } from "../../components/icons/FreeCutIcon";
import type { IconComponent } from "../../components/icons/Icon";
import { LineAngleIcon } from "../../components/icons/LineAngleIcon";
import { PlateIcon } from "../../components/icons/PlateIcon";
import { WedgeCutIcon } from "../../components/icons/WedgeCutIcon";

export const TOOL_ICONS: Record<Tool | Annotation["kind"] | "guides", IconComponent> = {
  select: MousePointer2,
  line: Ruler,
  circle: CircleDot,
  circleFromRim: Circle,
  angle: AngleIcon,
  triangle: Triangle,
  lineAngle: LineAngleIcon,
  freeDraw: Pencil,
  freeCut: FreeCutIcon,
  wedgeCut: WedgeCutIcon,
  circularCut: CircularCutIcon,
  implant: PlateIcon,
  guides: Route,
  tpa: LineAngleIcon,
  tploGuide: CircularCutIcon,
  ctwoGuide: WedgeCutIcon,
  deformity: Bone,
};
