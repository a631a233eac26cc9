import { File } from "expo-file-system";

import { createNativeHttpTransport } from "./nativeHttpTransport";

const mockUpload = jest.fn();
const mockCreateDirectory = jest.fn();

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: Object.assign(
    jest.fn(function (uri) {
      this.uri = uri;
      this.upload = mockUpload;
      this.parentDirectory = { create: mockCreateDirectory };
    }),
    { downloadFileAsync: jest.fn() },
  ),
}));

const transport = createNativeHttpTransport({ getUri: (path) => `file:///documents/${path}` });
const { signal } = new AbortController();
const headers = { Authorization: "Bearer KEY" };
const request = { url: "https://kerf.example/backup/1", headers, signal };

beforeEach(() => mockUpload.mockResolvedValue({ status: 413, body: "refused", headers: {} }));

it("uses the file itself as a form part", async () => {
  expect(await transport.createPngPart("a.png")).toMatchObject({ uri: "file:///documents/a.png" });
});

it("streams a file with PUT in a foreground session", async () => {
  await transport.putFile(request, "a.zip");
  expect(mockUpload).toHaveBeenCalledWith("https://kerf.example/backup/1", {
    httpMethod: "PUT",
    sessionType: "foreground",
    headers,
    signal,
  });
});

it("resolves with a refused upload's response", async () => {
  expect(await transport.putFile(request, "a.zip")).toEqual({ status: 413, body: "refused" });
});

it("downloads over an existing file", async () => {
  await transport.downloadFile(request, "staging/a.zip");
  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    "https://kerf.example/backup/1",
    expect.objectContaining({ uri: "file:///documents/staging/a.zip" }),
    { headers, signal, idempotent: true },
  );
});

it("creates the directory of a download", async () => {
  await transport.downloadFile(request, "staging/a.zip");
  expect(mockCreateDirectory).toHaveBeenCalledWith({ intermediates: true, idempotent: true });
});
