import { Image } from "expo-image";
import type { ReactElement, Ref } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import { useServices } from "../../services/ServicesContext";
import { colors } from "../../theme";
import type { Caption } from "./caption";
import { CaptionView } from "./CaptionView";
import { EXPORT_PIXELS_PER_POINT } from "./figureLayout";
import type { PlanFigure } from "./renderPlanFigure";
import { SvgMarkup } from "./SvgMarkup";

interface ExportViewProps {
  ref: Ref<View>;
  figure: PlanFigure;
  caption: Caption;
  onRadiographDisplay: () => void;
  onRadiographError: () => void;
}

/**
 * The view that is captured. It is laid out at the export's size in physical pixels, and holds no
 * Skia canvas, which view-shot would paint over the overlay on Android.
 */
export function ExportView({
  ref,
  figure,
  caption,
  onRadiographDisplay,
  onRadiographError,
}: ExportViewProps): ReactElement {
  const { fileSystem } = useServices();
  const scale = EXPORT_PIXELS_PER_POINT / PixelRatio.get();
  const width = figure.size.width * scale;
  const height = figure.size.height * scale;

  return (
    <View
      ref={ref}
      testID="export-view"
      collapsable={false}
      style={{ width, backgroundColor: colors.canvas.background }}
    >
      <Image
        testID="export-radiograph"
        source={{ uri: fileSystem.getUri(figure.radiographPath) }}
        style={{ width, height }}
        contentFit="fill"
        cachePolicy="none"
        allowDownscaling={false}
        onDisplay={onRadiographDisplay}
        onError={onRadiographError}
      />
      <View style={StyleSheet.absoluteFill}>
        <SvgMarkup markup={figure.overlay.svg} width={width} height={height} />
      </View>
      <CaptionView caption={caption} scale={scale} />
    </View>
  );
}
