import { createFakeFileSystem } from "../../../../../dev/testing/fakeFileSystem";
import { createFakeNetworkMonitor } from "../../../../../dev/testing/fakeNetworkMonitor";
import { createFetchTransport } from "../../../../../dev/services/fetchTransport";
import { createServerServices } from "./createServerServices";

const transport = createFetchTransport(createFakeFileSystem());
const createServices = (apiUrl) =>
  createServerServices(apiUrl, transport, createFakeNetworkMonitor());

it("follows the network in a build with an address", async () => {
  expect(await createServices("https://kerf.example").networkMonitor.isConnected()).toBe(true);
});

it("is offline in a build without an address", async () => {
  expect(await createServices(undefined).networkMonitor.isConnected()).toBe(false);
});

it("names the missing setting when a request is made without an address", async () => {
  const { downloadClient } = createServices(undefined);
  await expect(downloadClient.listBackups("KEY", new AbortController().signal)).rejects.toThrow(
    "KERF_API_URL",
  );
});
