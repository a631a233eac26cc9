import { isTemplateMirrored } from "@kerf/planning";
import Bone from "lucide-react-native/icons/bone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../components/ui/Badge";
import type { EditorStore } from "../editor/editorStore";
import { useTemplatePlacement } from "./useTemplatePlacement";

/** Says that a second limb is on the canvas, and which. */
export function TemplateBadge({ store }: { store: EditorStore }): ReactElement | null {
  const { t } = useTranslation();
  const placement = useTemplatePlacement(store);
  if (placement === null) return null;

  const { limbSide, name: imageName } = placement.templateImage;
  const name = limbSide === "none" ? imageName : t(`common.limbSide.${limbSide}`);
  const key = isTemplateMirrored(placement) ? "limbTemplate.mirroredBadge" : "limbTemplate.badge";
  return <Badge label={t(key, { name })} tone="accent" icon={Bone} />;
}
