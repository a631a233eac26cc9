import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";

import { useServices } from "../../services/ServicesContext";
import { useUploadQueue } from "../uploadQueue/UploadQueueProvider";
import { createSupportOutbox, type SupportOutbox } from "./supportOutbox";

const SupportContext = createContext<SupportOutbox | null>(null);

export function SupportProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const queue = useUploadQueue();
  const [outbox] = useState(() => createSupportOutbox(services, queue));

  useEffect(() => outbox.start(), [outbox]);

  return <SupportContext value={outbox}>{children}</SupportContext>;
}

export function useSupportOutbox(): SupportOutbox {
  const outbox = useContext(SupportContext);
  if (outbox === null) throw new Error("useSupportOutbox requires a SupportProvider");
  return outbox;
}
