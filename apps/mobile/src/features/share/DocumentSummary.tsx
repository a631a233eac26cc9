import type { Plan } from "@kerf/planning";
import Check from "lucide-react-native/icons/check";
import FileArchive from "lucide-react-native/icons/file-archive";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Icon } from "../../components/icons/Icon";
import { Card } from "../../components/ui/Card";
import { FramedIcon } from "../../components/ui/FramedIcon";
import { Text } from "../../components/ui/Text";
import { colors } from "../../theme";
import { Thumbnail } from "../projects/Thumbnail";
import type { ContentKey, DocumentFormat } from "./documentContents";

const FORMAT_ICONS = { pdf: FileText, bundle: FileArchive };

function ThumbnailRow({ plans }: { plans: readonly Plan[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2.5 px-4"
    >
      {plans.map(({ image }) => (
        <View key={image.id} className="w-[124px] gap-1.5">
          <Thumbnail
            projectId={image.projectId}
            thumbnailUri={image.thumbnailUri}
            className="h-[148px] rounded-tile"
          />
          <Text variant="secondary" className="text-center">
            {t(`common.phase.${image.phase}`)} · {t(`export.caption.limbSide.${image.limbSide}`)}
          </Text>
        </View>
      ))}
    </ScrollView>
  );
}

interface DocumentSummaryProps {
  format: DocumentFormat;
  fileName: string;
  plans: readonly Plan[];
  contentKeys: readonly ContentKey[];
}

export function DocumentSummary({
  format,
  fileName,
  plans,
  contentKeys,
}: DocumentSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-4 py-4">
      <View className="flex-row items-center gap-3 px-4">
        <FramedIcon icon={FORMAT_ICONS[format]} />
        <View className="flex-1">
          <Text role="heading" variant="title">
            {t(`export.format.${format}.summary`, { count: plans.length })}
          </Text>
          <Text variant="secondary">{fileName}</Text>
        </View>
      </View>
      <ThumbnailRow plans={plans} />
      <View className="mx-4 gap-2 border-t border-dark-border pt-4">
        {contentKeys.map((key) => (
          <View key={key} className="flex-row items-center gap-2.5">
            <Icon icon={Check} size={18} color={colors.dark.accentText} />
            <Text className="flex-1">{t(`export.contents.${key}`)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
