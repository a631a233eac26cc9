import {
  computePerspectiveCorrection,
  type ImageSize,
  type PerspectiveCorrection,
  type Point,
  type PointerEvent,
} from "@kerf/planning";
import type { SkImage } from "@shopify/react-native-skia";
import { useNavigation } from "expo-router";
import { useReducer, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { useHardwareBackPress } from "../../components/hooks/useHardwareBackPress";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { Text } from "../../components/ui/Text";
import { DecodedRadiographCanvas } from "../canvas/RadiographCanvas";
import { useRadiograph } from "../canvas/useRadiograph";
import { useViewport } from "../canvas/useViewport";
import { BottomPanel } from "../editor/BottomPanel";
import { NudgePad } from "../editor/NudgePad";
import {
  CORNER_COUNT,
  createCornerEditorState,
  findTouchedIndex,
  getSelectedCorner,
  reduceCornerEditor,
} from "./cornerEditor";
import { buildCornerGraphics } from "./cornerGraphics";
import { orderCorners } from "./cornerOrder";
import { CornerStatus } from "./CornerStatus";
import { UNCUT_LAYERS } from "./CorrectedPreview";

/** Resampling blocks the JS thread, so the working state is drawn first. */
const RENDER_DELAY_MS = 50;

interface CornerStepProps {
  /** The uncropped, upright image: the correction assumes that its centre is on the optical axis. */
  imagePath: string;
  imageSize: ImageSize;
  focalLength35mm: number | null;
  isPhoto: boolean;
  initialCorners: readonly Point[];
  onStraighten: (
    image: SkImage,
    correction: PerspectiveCorrection,
    corners: readonly Point[],
  ) => Promise<void>;
  onSkip: () => void;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
}

/** Asks for the four corners of a rectangle. It fills a dark `Screen`. */
export function CornerStep({
  imagePath,
  imageSize,
  focalLength35mm,
  isPhoto,
  initialCorners,
  onStraighten,
  onSkip,
  onBack,
}: CornerStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewport = useViewport();
  const radiograph = useRadiograph(imagePath);
  const [panelHeight, setPanelHeight] = useState<number | null>(null);
  const [state, dispatch] = useReducer(
    reduceCornerEditor,
    createCornerEditorState(imageSize, initialCorners),
  );

  const { corners, selectedIndex, drag } = state;
  const image = radiograph.status === "ready" ? radiograph.image : null;
  const isComplete = corners.length === CORNER_COUNT;
  // The prompt stays on a corner until the finger lifts. The preview follows the last one at once.
  const placedCornerCount = drag && !isComplete ? drag.previousCorners.length : corners.length;
  const correction = computePerspectiveCorrection({
    corners: orderCorners(corners),
    ...imageSize,
    focalLength35mm,
  });
  const { items, handles } = buildCornerGraphics(corners, isComplete && correction === null);

  const straightenAction = useAsyncAction(async () => {
    await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
    // Leaving the screen disposes of the image.
    if (image && correction && navigation.isFocused())
      await onStraighten(image, correction, corners);
  });
  const { isPending } = straightenAction;
  // Like a touch, the back button does nothing until the correction is written.
  useHardwareBackPress(isPending, () => undefined);

  function getSkipLabel(): string {
    if (initialCorners.length > 0) return t("perspective.useOriginal");
    return t(isPhoto ? "perspective.skip" : "common.cancel");
  }

  function handlePointerEvent(event: PointerEvent): "edit" | "pan" {
    dispatch(event);
    const isPan =
      event.type === "down" && findTouchedIndex(corners, event.point, event.scale) === null;
    return isPan ? "pan" : "edit";
  }

  const footer = (
    <View className="flex-row gap-2.5">
      <Button
        label={getSkipLabel()}
        variant="secondary"
        className="flex-1"
        isDisabled={isPending}
        onPress={onSkip}
      />
      <Button
        label={t("perspective.confirm")}
        className="flex-[2]"
        isDisabled={image === null || correction === null}
        isLoading={isPending}
        onPress={straightenAction.run}
      />
    </View>
  );

  return (
    <View className="flex-1" style={{ pointerEvents: isPending ? "none" : "auto" }}>
      <ScreenHeader
        title={t("perspective.title")}
        subtitle={t("perspective.subtitle")}
        maxSubtitleLineCount={2}
        onBack={onBack}
      />
      <DecodedRadiographCanvas
        viewport={viewport}
        radiograph={radiograph}
        imageSize={{ width: imageSize.widthPx, height: imageSize.heightPx }}
        bottomInset={panelHeight}
        layers={UNCUT_LAYERS}
        items={items}
        handles={handles}
        selectedHandleId={selectedIndex === null ? null : String(selectedIndex)}
        magnifierPoint={drag && getSelectedCorner(state)}
        magnifierItems={items}
        onPointerEvent={handlePointerEvent}
        canDoubleTapFit={isComplete}
      />
      <BottomPanel onHeightChange={setPanelHeight} footer={footer}>
        {straightenAction.hasFailed && (
          <Notice
            tone="danger"
            title={t("perspective.failed.title")}
            message={t("perspective.failed.message")}
          />
        )}
        <CornerStatus
          image={image}
          cornerCount={placedCornerCount}
          correction={correction}
          isPending={isPending}
        />
        {correction !== null && focalLength35mm === null && (
          <Notice tone="warning" message={t("perspective.unknownLens")} />
        )}
        <View className="min-h-11 flex-row items-center justify-between gap-3">
          {corners.length === 0 && isPhoto && (
            <Text variant="secondary" className="flex-1">
              {t("perspective.skipHint")}
            </Text>
          )}
          {corners.length > 0 && (
            <Button
              label={t("perspective.clear")}
              variant="text"
              isCompact
              className="shrink"
              onPress={() => dispatch({ type: "clear" })}
            />
          )}
          {selectedIndex !== null && (
            <NudgePad onNudge={(offset) => dispatch({ type: "nudge", offset })} />
          )}
        </View>
      </BottomPanel>
    </View>
  );
}
