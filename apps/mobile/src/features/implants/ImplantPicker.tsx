import type { Implant } from "@kerf/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { BottomSheet } from "../../components/ui/BottomSheet";
import type { Project } from "../../storage";
import { ImplantBrowser } from "./ImplantBrowser";
import { getDefaultType } from "./implantOrder";
import { PickerNotices } from "./PickerNotices";
import type { FilterChoices } from "./useImplantFilter";

interface ImplantPickerProps {
  isOpen: boolean;
  /** Undefined when the project's record is unreadable. */
  project: Project | undefined;
  isCalibrated: boolean;
  onClose: () => void;
  /** Called once per choice, directly after `onClose`. */
  onSelect: (implant: Implant) => void;
}

export function ImplantPicker({
  isOpen,
  project,
  isCalibrated,
  onClose,
  onSelect,
}: ImplantPickerProps): ReactElement {
  const { t } = useTranslation();
  // Held above the sheet's content, which unmounts, so that reopening keeps the size and type.
  const [choices, setChoices] = useState<FilterChoices>({});

  function handleClose(): void {
    Keyboard.dismiss();
    onClose();
  }

  function handleSelect(implant: Implant): void {
    // The rows stay mounted during the closing animation.
    if (!isOpen) return;
    handleClose();
    onSelect(implant);
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={handleClose} title={t("implants.title")} height="84%">
      <ImplantBrowser
        defaultType={getDefaultType(project?.procedure ?? "other")}
        choices={choices}
        onChoicesChange={setChoices}
        project={project}
        notice={<PickerNotices project={project} isCalibrated={isCalibrated} />}
        hasChevrons={false}
        onSelect={handleSelect}
      />
    </BottomSheet>
  );
}
