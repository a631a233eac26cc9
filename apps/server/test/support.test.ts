import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";

import { listFileSizes, PNG, POLL_OPTIONS, postSupport, readRefusal } from "./apiClient";
import { startTestServer, type TestServer } from "./startTestServer";
import { runSql } from "./testEnvironment";

describe("validation", () => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server?.close());

  it.each<[string, Record<string, string | Buffer>, string]>([
    ["a blank message", { message: " " }, "400 invalidRequest"],
    ["2001 characters", { message: "a".repeat(2001) }, "400 messageTooLong"],
    [
      "a long message after a snapshot",
      { snapshot: PNG, message: "a".repeat(30_000) },
      "400 messageTooLong",
    ],
    ["a NUL", { message: "a\0b" }, "400 invalidRequest"],
    [
      "a header in replyTo",
      { message: "a", replyTo: "a@kerf.example\r\nBcc: b@kerf.example" },
      "400 invalidRequest",
    ],
    [
      "a snapshot that is text",
      { message: "a", snapshot: Buffer.from("text") },
      "400 snapshotNotPng",
    ],
    ["a truncated PNG", { message: "a", snapshot: PNG.subarray(0, 50) }, "400 snapshotNotPng"],
    [
      "one byte over 20 MB",
      { message: "a", snapshot: Buffer.alloc(20_000_001) },
      "413 snapshotTooLarge",
    ],
    [
      "a 25 MB snapshot",
      { message: "a", snapshot: Buffer.alloc(25_000_000) },
      "413 snapshotTooLarge",
    ],
    ["a second file", { message: "a", snapshot: PNG, other: PNG }, "400 invalidRequest"],
  ])("refuses %s and keeps no file", async (_name, fields, expected) => {
    expect(await readRefusal(await postSupport(server.url, fields))).toBe(expected);
    expect(await listFileSizes(server.settings.storageDirectory)).toEqual([]);
  });

  it.each([
    ["JSON", "application/json", '{"message":"a"}'],
    ["multipart without a boundary", "multipart/form-data", "a"],
    [
      "an unterminated file part",
      "multipart/form-data; boundary=b",
      '--b\r\nContent-Disposition: form-data; name="snapshot"; filename="a"\r\n\r\nabc',
    ],
  ])("refuses %s", async (_name, contentType, body) => {
    const response = await fetch(`${server.url}/support`, {
      method: "POST",
      headers: { "Content-Type": contentType },
      body,
    });
    expect(await readRefusal(response)).toBe("400 invalidRequest");
  });

  it("counts a line break as one character", async () => {
    expect((await postSupport(server.url, { message: `${"é\n".repeat(999)}éé` })).status).toBe(200);
  });
});

describe("Idempotency-Key", () => {
  const fields = { message: "Which plate?", snapshot: PNG };

  it("returns the first result to a client that lost the response", async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const firstBody = await (await postSupport(server.url, fields, "request-1")).json();
    const secondBody = await (await postSupport(server.url, fields, "request-1")).json();
    expect(secondBody).toEqual(firstBody);
    expect(
      await runSql("select message from support_requests", server.settings.databaseUrl),
    ).toEqual([{ message: "Which plate?" }]);
  });

  it("stores concurrent repeats once", async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const bodies = await Promise.all(
      Array.from({ length: 8 }, async () =>
        (await postSupport(server.url, fields, "request-1")).text(),
      ),
    );
    expect(new Set(bodies).size).toBe(1);
    expect(await listFileSizes(server.settings.storageDirectory)).toEqual([70]);
  });

  it("treats requests without the header as distinct", async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    await postSupport(server.url, fields);
    await postSupport(server.url, fields);
    await expect.poll(() => server.sentMails, POLL_OPTIONS).toHaveLength(2);
  });
});
