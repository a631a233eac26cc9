import type { Implant } from "@kerf/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { BottomSheet } from "../../components/ui/BottomSheet";
import { EMPTY_IMPLANT_FILTER } from "./filterImplants";
import { ImplantBrowser } from "./ImplantBrowser";

interface ImplantPickerProps {
  isOpen: boolean;
  onClose: () => void;
  /** Called once per choice, directly after `onClose`. */
  onSelect: (implant: Implant) => void;
}

export function ImplantPicker({ isOpen, onClose, onSelect }: ImplantPickerProps): ReactElement {
  const { t } = useTranslation();
  // Held above the sheet's content, which unmounts, so that reopening shows the same list.
  const [filter, setFilter] = useState(EMPTY_IMPLANT_FILTER);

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
    <BottomSheet isOpen={isOpen} onClose={handleClose} title={t("implants.title")} height="78%">
      <ImplantBrowser filter={filter} onFilterChange={setFilter} onSelect={handleSelect} />
    </BottomSheet>
  );
}
