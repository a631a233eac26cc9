import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { AppState } from "react-native";

import { useServices } from "../../services/ServicesContext";
import { createCatalogueSource, type CatalogueSource } from "./catalogueSource";

/** Keeps the download, and the parsing that may follow it, out of the app's start-up. */
const FIRST_CHECK_DELAY_MS = 15_000;

const CatalogueContext = createContext<CatalogueSource | null>(null);

export function CatalogueProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [source] = useState(() => createCatalogueSource(services));

  useEffect(() => {
    const timer = setTimeout(() => void source.checkForUpdateIfDue(), FIRST_CHECK_DELAY_MS);
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void source.checkForUpdateIfDue();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [source]);

  return <CatalogueContext value={source}>{children}</CatalogueContext>;
}

export function useCatalogueSource(): CatalogueSource {
  const source = useContext(CatalogueContext);
  if (source === null) throw new Error("useCatalogueSource requires a CatalogueProvider");
  return source;
}
