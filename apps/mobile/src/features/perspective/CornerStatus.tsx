import type { PerspectiveCorrection } from "@kerf/planning";
import type { SkImage } from "@shopify/react-native-skia";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../../components/icons/Icon";
import { Text } from "../../components/ui/Text";
import { colors } from "../../theme";
import { CornerDiagram } from "./CornerDiagram";
import { CorrectedPreview } from "./CorrectedPreview";

const TILE_SIDE_PT = 112;
const CORNER_NAMES = ["topLeft", "topRight", "bottomRight", "bottomLeft"] as const;

function StatusRow({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View
        className="items-center justify-center rounded-segment bg-dark-surface"
        style={{ width: TILE_SIDE_PT, height: TILE_SIDE_PT }}
      >
        {children}
      </View>
      <View aria-live="polite" className="flex-1">
        <Text variant="title" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text variant="secondary" maxFontSizeMultiplier={1.5}>
          {message}
        </Text>
      </View>
    </View>
  );
}

interface CornerStatusProps {
  /** Null until it is decoded. */
  image: SkImage | null;
  cornerCount: number;
  correction: PerspectiveCorrection | null;
  isPending: boolean;
}

/** The next corner to place, the reason that the corners are refused, or the corrected preview. */
export function CornerStatus({
  image,
  cornerCount,
  correction,
  isPending,
}: CornerStatusProps): ReactElement {
  const { t } = useTranslation();
  const nextCornerName = CORNER_NAMES[cornerCount];

  if (nextCornerName !== undefined) {
    return (
      <StatusRow
        title={t(`perspective.corner.${nextCornerName}`)}
        message={t(`perspective.corner.${cornerCount === 0 ? "firstMessage" : "nextMessage"}`)}
      >
        <CornerDiagram activeIndex={cornerCount} />
      </StatusRow>
    );
  }
  if (correction === null) {
    return (
      <StatusRow title={t("perspective.invalid.title")} message={t("perspective.invalid.message")}>
        <Icon icon={TriangleAlert} size={36} color={colors.canvas.cut} />
      </StatusRow>
    );
  }
  const status = isPending ? "working" : "valid";
  return (
    <StatusRow
      title={t(`perspective.${status}.title`)}
      message={t(`perspective.${status}.message`)}
    >
      {image && (
        <CorrectedPreview image={image} correction={correction} sidePt={TILE_SIDE_PT - 8} />
      )}
    </StatusRow>
  );
}
