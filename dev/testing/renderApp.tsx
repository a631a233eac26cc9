import { renderRouter } from "expo-router/testing-library";
import path from "node:path";
import type { PropsWithChildren, ReactElement } from "react";

import { ServicesContext } from "../../apps/mobile/src/services/ServicesContext";
import { createFakeServices, type FakeServices } from "./createFakeServices";

const ROUTES_DIRECTORY = path.join(__dirname, "../../apps/mobile/app");

interface RenderAppOptions {
  initialUrl?: string;
  services?: FakeServices;
}

type RenderedApp = ReturnType<typeof renderRouter> & {
  services: FakeServices;
  /** Unmounts the app and renders it again on the same services, at `initialUrl` or at "/". */
  restart: (initialUrl?: string) => RenderedApp;
};

/** Renders the real routes on fake services. `renderRouter` switches Jest to fake timers. */
export function renderApp({
  initialUrl = "/",
  services = createFakeServices(),
}: RenderAppOptions = {}): RenderedApp {
  // Storage opens once for each services object, so each launch has its own.
  const launchServices = { ...services };

  function ServicesProvider({ children }: PropsWithChildren): ReactElement {
    return <ServicesContext value={launchServices}>{children}</ServicesContext>;
  }

  const renderResult = renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper: ServicesProvider });

  function restart(restartUrl?: string): RenderedApp {
    renderResult.unmount();
    return renderApp({ initialUrl: restartUrl, services });
  }

  return Object.assign(renderResult, { services, restart });
}
