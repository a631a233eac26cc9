import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";

import { loadBundledCatalogue } from "@kerf/catalogue";
import { afterEach, beforeEach, expect, it } from "vitest";

import { startTestServer, type TestServer } from "./startTestServer";

const COMMAND_PATH = join(import.meta.dirname, "../src/publishCatalogueCommand.ts");

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server?.close());

function fetchCatalogue(etag = "") {
  return fetch(`${server.url}/catalogue/latest`, { headers: { "If-None-Match": etag } });
}

async function fetchEtag() {
  return (await fetch(`${server.url}/catalogue/latest`, { method: "HEAD" })).headers.get("ETag")!;
}

async function runPublishCommand(changes: object) {
  const filePath = join(server.settings.storageDirectory, "catalogue.json");
  await writeFile(filePath, JSON.stringify({ ...loadBundledCatalogue(), ...changes }));
  const env = { ...process.env, DATABASE_URL: server.settings.databaseUrl };
  return promisify(execFile)(process.execPath, ["--import", "tsx", COMMAND_PATH, filePath], {
    env,
  });
}

it("serves the bundled catalogue until one is published", async () => {
  expect(await (await fetchCatalogue()).json()).toEqual(loadBundledCatalogue());
});

it("answers 304 to the current ETag", async () => {
  expect((await fetchCatalogue(await fetchEtag())).status).toBe(304);
});

it("serves a published catalogue to a client with the earlier ETag", async () => {
  const etag = await fetchEtag();
  await runPublishCommand({ version: "99.0.0" });
  expect(await (await fetchCatalogue(etag)).json()).toMatchObject({ version: "99.0.0" });
});

it("refuses to publish an older version", async () => {
  await expect(runPublishCommand({ version: "0.9.0" })).rejects.toThrow(
    /version must be newer than .*, received 0.9.0/,
  );
});

it("refuses to publish an invalid catalogue and names the field", async () => {
  await expect(runPublishCommand({ version: "99.0.0", supportChannel: "none" })).rejects.toThrow(
    /at supportChannel/,
  );
});
