import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import type { Services } from "./services/services";
import { ServicesContext } from "./services/ServicesContext";

interface AppRootProps {
  services: Services;
}

export function AppRoot({ services }: AppRootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context("../app", true, /\.tsx$/)} />
    </ServicesContext>
  );
}
