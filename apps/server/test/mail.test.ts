import { expect, it, onTestFinished } from "vitest";

import { createSmtpMailer } from "../src/mailer";
import { readSettings } from "../src/settings";
import { startServer } from "../src/startServer";
import { PNG, POLL_OPTIONS, postSupport } from "./apiClient";
import { startSmtpServer } from "./startSmtpServer";
import { createTestEnvironment, runSql } from "./testEnvironment";

/** Starts the instances at the same moment, so they also race to migrate the empty database. */
async function startInstances(smtpUrl: string, instanceCount = 1) {
  const { variables, remove } = await createTestEnvironment();
  onTestFinished(remove);
  const mailer = createSmtpMailer({ smtpUrl, senderAddress: "server@kerf.example" });
  const servers = await Promise.all(
    Array.from({ length: instanceCount }, () =>
      startServer({ settings: readSettings(variables), mailer }),
    ),
  );
  for (const server of servers) onTestFinished(server.close);
  return {
    url: servers[0]!.url,
    listUnmailedRequests: () =>
      runSql("select id from support_requests where mailed_at is null", variables.DATABASE_URL),
  };
}

it("mails a request with its snapshot and Reply-To", async () => {
  const smtp = await startSmtpServer();
  const { url } = await startInstances(smtp.url);
  await postSupport(url, { message: "Which plate?", replyTo: "vet@kerf.example", snapshot: PNG });
  await expect
    .poll(() => smtp.acceptedMails, POLL_OPTIONS)
    .toMatchObject([
      {
        to: { text: "support@kerf.example" },
        replyTo: { text: "vet@kerf.example" },
        text: expect.stringContaining("Which plate?"),
        attachments: [{ filename: "snapshot.png", content: PNG }],
      },
    ]);
});

it("accepts a request while mail is down and sends it later", async () => {
  const refusalCodes = [451];
  const smtp = await startSmtpServer(() => refusalCodes.shift());
  const { url } = await startInstances(smtp.url);
  expect((await postSupport(url, { message: "Which plate?" })).status).toBe(200);
  await expect.poll(() => smtp.acceptedMails, POLL_OPTIONS).toHaveLength(1);
});

it("mails later requests while one is refused", async () => {
  const smtp = await startSmtpServer((mail) => (mail.text?.startsWith("First") ? 550 : undefined));
  const { url } = await startInstances(smtp.url);
  await postSupport(url, { message: "First" });
  await postSupport(url, { message: "Second" });
  await expect.poll(() => smtp.acceptedMails[0]?.text, POLL_OPTIONS).toMatch(/^Second/);
});

it("sends the message alone when the snapshot is too large for the mail server", async () => {
  const smtp = await startSmtpServer((mail) => (mail.attachments.length > 0 ? 552 : undefined));
  const { url } = await startInstances(smtp.url);
  await postSupport(url, { message: "Which plate?", snapshot: PNG });
  await expect.poll(() => smtp.acceptedMails[0]?.text, POLL_OPTIONS).toMatch(/too large to attach/);
});

it("mails each request once from two instances", async () => {
  const smtp = await startSmtpServer();
  const { url, listUnmailedRequests } = await startInstances(smtp.url, 2);
  await Promise.all(
    Array.from({ length: 10 }, (_, index) => postSupport(url, { message: `Request ${index}` })),
  );
  await expect.poll(listUnmailedRequests, POLL_OPTIONS).toEqual([]);
  expect(smtp.acceptedMails).toHaveLength(10);
});
