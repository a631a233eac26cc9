import { phaseSchema, type Plan, type PlanImage } from "@kerf/planning";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Icon } from "../../components/icons/Icon";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { RowCard } from "../../components/ui/RowCard";
import { SectionHeading } from "../../components/ui/SectionHeading";
import { colors } from "../../theme";
import { ImageBadges } from "../projects/ImageBadges";
import { Thumbnail } from "../projects/Thumbnail";
import { listPlansOfPhase, type ComparisonPair } from "./comparisonPair";

interface ImageRowProps {
  image: PlanImage;
  isSelected: boolean;
  onPress: () => void;
}

function ImageRow({ image, isSelected, onPress }: ImageRowProps): ReactElement {
  return (
    <RowCard
      title={image.name}
      leading={
        <Thumbnail
          projectId={image.projectId}
          thumbnailUri={image.thumbnailUri}
          className="size-14 rounded-tile"
        />
      }
      badges={<ImageBadges image={image} />}
      trailing={
        isSelected ? (
          <View className="px-3">
            <Icon icon={CircleCheck} size={22} color={colors.accentText} />
          </View>
        ) : null
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

interface PairSheetProps {
  isOpen: boolean;
  plans: readonly Plan[];
  pair: ComparisonPair;
  onChoose: (image: PlanImage) => void;
  onClose: () => void;
}

export function PairSheet({
  isOpen,
  plans,
  pair,
  onChoose,
  onClose,
}: PairSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t("compare.chooseImages")}>
      <ScrollView contentContainerClassName="gap-3 px-5 pb-3">
        {phaseSchema.options.map((phase) => (
          <Fragment key={phase}>
            <SectionHeading title={t(`common.phase.${phase}`)} />
            {listPlansOfPhase(plans, phase).map(({ image }) => (
              <ImageRow
                key={image.id}
                image={image}
                isSelected={image.id === pair[phase].image.id}
                onPress={() => onChoose(image)}
              />
            ))}
          </Fragment>
        ))}
      </ScrollView>
      <View className="px-5 pb-5 pt-2">
        <Button label={t("common.done")} onPress={onClose} />
      </View>
    </BottomSheet>
  );
}
