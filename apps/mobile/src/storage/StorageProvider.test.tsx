import { renderHook, waitFor } from "@testing-library/react-native";

import { createFakeServices } from "../../../../dev/testing/createFakeServices";
import { ServicesContext } from "../services/ServicesContext";
import { StorageProvider, useStorage } from "./StorageProvider";

async function mountStorage(services) {
  const { result, unmount } = renderHook(useStorage, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <StorageProvider>{children}</StorageProvider>
      </ServicesContext>
    ),
  });
  await waitFor(() => expect(result.current).not.toBeNull());
  return unmount;
}

it("keeps the temporary files of a running import when it mounts again", async () => {
  const services = createFakeServices();
  const unmount = await mountStorage(services);
  await services.fileSystem.writeText("temporary/import.png", "pixels");
  unmount();

  await mountStorage(services);

  expect(await services.fileSystem.exists("temporary/import.png")).toBe(true);
});
