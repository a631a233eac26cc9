import { openStorage } from "../../apps/mobile/src/storage/openStorage";
import { createFakeServices, type FakeServices } from "./createFakeServices";

/** Returns fake services on which the app starts without the first-launch disclaimer. */
export async function createServicesWithAcceptedDisclaimer(): Promise<FakeServices> {
  const services = createFakeServices();
  (await openStorage(services)).setPreference("isDisclaimerAccepted", true);
  return services;
}
