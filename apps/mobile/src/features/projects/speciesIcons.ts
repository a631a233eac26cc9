import Cat from "lucide-react-native/icons/cat";
import Dog from "lucide-react-native/icons/dog";
import PawPrint from "lucide-react-native/icons/paw-print";

import type { IconComponent } from "../../components/icons/Icon";
import type { Species } from "../../storage";

export const SPECIES_ICONS: Record<Species, IconComponent> = {
  dog: Dog,
  cat: Cat,
  other: PawPrint,
};
