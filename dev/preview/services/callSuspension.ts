import type { Services } from "../../../apps/mobile/src/services/services";

type AsyncMethod = (...parameters: unknown[]) => Promise<unknown>;

declare global {
  interface Window {
    /** Keeps each call of an asynchronous method pending until the returned function is called. */
    kerfSuspendCalls: (serviceName: keyof Services, methodName: string) => () => void;
  }
}

export function installCallSuspension(services: Services): void {
  window.kerfSuspendCalls = (serviceName, methodName) => {
    const service = services[serviceName] as unknown as Record<string, AsyncMethod>;
    const method = service[methodName];
    if (method === undefined) {
      throw new Error(`methodName must be a method of ${serviceName}, received ${methodName}`);
    }
    const pendingCalls: (() => void)[] = [];
    service[methodName] = (...parameters) =>
      new Promise((resolve) => pendingCalls.push(() => resolve(method.apply(service, parameters))));

    return () => {
      service[methodName] = method;
      for (const resumeCall of pendingCalls) resumeCall();
    };
  };
}
