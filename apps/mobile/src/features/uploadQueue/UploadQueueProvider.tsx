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
import { createUploadQueue, type UploadQueue } from "./uploadQueue";

const UploadQueueContext = createContext<UploadQueue | null>(null);

export function UploadQueueProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [queue] = useState(() => createUploadQueue(services));

  useEffect(() => queue.start(), [queue]);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      queue.handleAppStateChange(appState === "active");
    });
    return () => subscription.remove();
  }, [queue]);

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}

export function useUploadQueue(): UploadQueue {
  const queue = useContext(UploadQueueContext);
  if (queue === null) throw new Error("useUploadQueue requires an UploadQueueProvider");
  return queue;
}
