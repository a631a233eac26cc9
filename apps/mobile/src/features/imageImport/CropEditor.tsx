import {
  computeRotatedSize,
  computeSourceToRotatedMatrix,
  type ImageOrientation,
  type PixelLayer,
  type Plan,
} from "@kerf/planning";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ScreenFooter } from "../../components/layout/ScreenFooter";
import { Badge } from "../../components/ui/Badge";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { RadiographCanvas } from "../canvas/RadiographCanvas";
import { useViewport } from "../canvas/useViewport";
import { CropControls } from "./CropControls";
import { buildCropHandles, buildCropItem } from "./cropGraphics";
import { buildPlanOutlines } from "./planOutlines";
import { useCropEditor } from "./useCropEditor";
import type { SourceImage } from "./writeSourceImage";

interface CropEditorProps {
  source: SourceImage;
  /** The plan of an image that is cropped again. Its shapes and adjustments are drawn. */
  plan?: Plan;
  initialOrientation: ImageOrientation;
  confirmLabel: string;
  isSaving: boolean;
  hasSaveFailed: boolean;
  /** The cause of the failure, if it is not a lack of storage. */
  failureMessage?: string;
  onConfirm: (orientation: ImageOrientation) => void;
}

/** The canvas and controls that fill a dark `Screen` below its header. */
export function CropEditor({
  source,
  plan,
  initialOrientation,
  confirmLabel,
  isSaving,
  hasSaveFailed,
  failureMessage,
  onConfirm,
}: CropEditorProps): ReactElement {
  const { t } = useTranslation();
  const viewport = useViewport();
  const editor = useCropEditor(source.size, initialOrientation);
  const { mirrored, rotationDeg, cropRect } = editor.orientation;
  const rotatedSize = computeRotatedSize(source.size, rotationDeg);

  const layers = useMemo((): PixelLayer[] => {
    const matrix = computeSourceToRotatedMatrix(source.size, { mirrored, rotationDeg });
    return [{ id: "source", matrix, includePolygons: [], excludePolygons: [] }];
  }, [source.size, mirrored, rotationDeg]);
  const planOutlines = useMemo(
    () => (plan ? buildPlanOutlines(plan, { mirrored, rotationDeg }) : []),
    [plan, mirrored, rotationDeg],
  );

  return (
    <View className="flex-1" style={{ pointerEvents: isSaving ? "none" : "auto" }}>
      <RadiographCanvas
        viewport={viewport}
        imagePath={source.path}
        imageSize={{ width: rotatedSize.widthPx, height: rotatedSize.heightPx }}
        layers={layers}
        adjustments={plan?.image}
        items={[...planOutlines, buildCropItem(cropRect, rotatedSize)]}
        handles={buildCropHandles(cropRect)}
        onPointerEvent={editor.handlePointerEvent}
        canDoubleTapFit
      >
        <View className="absolute inset-x-3 top-3 gap-2" style={{ pointerEvents: "none" }}>
          {hasSaveFailed && (
            <Notice
              tone="danger"
              title={t("imageImport.unsaved.title")}
              message={failureMessage ?? t("imageImport.unsaved.message")}
            />
          )}
          {mirrored && (
            <View className="self-start">
              <Badge tone="warning" label={t("imageImport.crop.mirrored")} />
            </View>
          )}
        </View>
      </RadiographCanvas>
      <ScreenFooter>
        <CropControls editor={editor} sourceSize={source.size} />
        <Button
          label={confirmLabel}
          isLoading={isSaving}
          onPress={() => onConfirm(editor.orientation)}
        />
      </ScreenFooter>
    </View>
  );
}
