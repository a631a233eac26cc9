import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ImplantDetailScreen } from "../../src/features/implants/detail/ImplantDetailScreen";

export default function ImplantRoute(): ReactElement {
  const { implantId } = useLocalSearchParams<{ implantId: string }>();
  return <ImplantDetailScreen implantId={implantId} />;
}
