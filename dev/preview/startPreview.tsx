import { registerRootComponent } from "expo";

import { AppRoot } from "../../apps/mobile/src/AppRoot";
import { createBrowserServices } from "./createBrowserServices";

export async function startPreview(): Promise<void> {
  const services = await createBrowserServices();
  registerRootComponent(() => <AppRoot services={services} />);
}
