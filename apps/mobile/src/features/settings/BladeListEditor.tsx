import { DEFAULT_BLADE_RADII_MM } from "@kerf/planning";
import { dequal } from "dequal";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/ui/Button";
import { ConfirmDialog } from "../../components/ui/ConfirmDialog";
import { AddBladeDialog } from "./AddBladeDialog";
import { BladeChip } from "./BladeChip";
import { formatBladeRadius } from "./bladeList";
import { SettingsRow } from "./SettingsRow";
import { useSetting } from "./useSetting";

type OpenDialog = { type: "add" } | { type: "restore" } | { type: "remove"; radiusMm: number };

export function BladeListEditor(): ReactElement {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const setting = useSetting("bladeRadiiMm", () => setDialog(null));
  const { value: bladeRadiiMm, saveValue, errorMessage } = setting;
  const hasSeveralBlades = bladeRadiiMm.length > 1;

  function handleCancel(): void {
    setting.clearError();
    setDialog(null);
  }

  return (
    <>
      <SettingsRow
        label={t("settings.saws.sizes")}
        description={t(
          hasSeveralBlades ? "settings.saws.sizesDescription" : "settings.saws.lastSize",
        )}
      />
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {bladeRadiiMm.map((radiusMm) => (
          <BladeChip
            key={radiusMm}
            radiusMm={radiusMm}
            isRemovable={hasSeveralBlades}
            onRemove={() => setDialog({ type: "remove", radiusMm })}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-2">
        <Button
          icon={Plus}
          label={t("settings.saws.add")}
          variant="secondary"
          isCompact
          onPress={() => setDialog({ type: "add" })}
        />
        {!dequal(bladeRadiiMm, DEFAULT_BLADE_RADII_MM) && (
          <Button
            label={t("settings.saws.restore")}
            variant="text"
            isCompact
            onPress={() => setDialog({ type: "restore" })}
          />
        )}
      </View>

      {dialog?.type === "add" && (
        <AddBladeDialog
          bladeRadiiMm={bladeRadiiMm}
          errorMessage={errorMessage}
          onConfirm={saveValue}
          onCancel={handleCancel}
        />
      )}
      {dialog?.type === "remove" && (
        <ConfirmDialog
          isOpen
          title={t("settings.saws.removeTitle", { size: formatBladeRadius(dialog.radiusMm) })}
          message={t("settings.saws.removeMessage")}
          confirmLabel={t("settings.saws.removeConfirm")}
          isDestructive
          errorMessage={errorMessage}
          onConfirm={() =>
            saveValue(bladeRadiiMm.filter((radiusMm) => radiusMm !== dialog.radiusMm))
          }
          onCancel={handleCancel}
        />
      )}
      {dialog?.type === "restore" && (
        <ConfirmDialog
          isOpen
          title={t("settings.saws.restoreTitle")}
          message={t("settings.saws.restoreMessage", { sizes: DEFAULT_BLADE_RADII_MM.join(", ") })}
          confirmLabel={t("settings.saws.restoreConfirm")}
          errorMessage={errorMessage}
          onConfirm={() => saveValue(DEFAULT_BLADE_RADII_MM)}
          onCancel={handleCancel}
        />
      )}
    </>
  );
}
