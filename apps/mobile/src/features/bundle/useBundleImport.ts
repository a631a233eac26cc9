import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { useServices } from "../../services/ServicesContext";
import { useStorage } from "../../storage";
import { BundleError, describeBundleError } from "./bundleError";
import { importBundleFile } from "./importBundleFile";

export interface BundleImport {
  start: () => void;
  isPending: boolean;
  errorMessage: string | null;
  dismissError: () => void;
}

/** Lets the surgeon choose a bundle, adds it as a new project, and opens that. */
export function useBundleImport(): BundleImport {
  const { t } = useTranslation();
  const services = useServices();
  const storage = useStorage();

  const action = useAsyncAction(async () => {
    const uri = await services.documentPicker.pickZipFile();
    if (uri === null) return;
    const project = await importBundleFile(services, storage, uri);
    router.navigate(`/projects/${project.id}`);
  });

  function getErrorMessage(): string | null {
    if (!action.hasFailed) return null;
    return action.error instanceof BundleError
      ? describeBundleError(action.error, t)
      : t("bundle.error.unpackFailed");
  }

  return {
    start: action.run,
    isPending: action.isPending,
    errorMessage: getErrorMessage(),
    dismissError: action.reset,
  };
}
