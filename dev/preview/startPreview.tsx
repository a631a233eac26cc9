import { registerRootComponent } from "expo";

import { AppRoot } from "../../apps/mobile/src/AppRoot";
import { createBrowserServices } from "./createBrowserServices";
import { installCallSuspension } from "./services/callSuspension";
import { installFontScaleControl } from "./simulatedFontScale";

export async function startPreview(): Promise<void> {
  const services = await createBrowserServices();
  installCallSuspension(services);
  installFontScaleControl();
  registerRootComponent(() => <AppRoot services={services} />);
}
