import { startSmtpFake } from "@/dev/smtp-fake";
import { waitUntil } from "@/dev/stack/wait-until";
import { createTestDriver } from "@/tests/support/api";
import type { Installation } from "@/tests/support/installation/installation";
import type { Replica } from "@/tests/support/installation/replica";
import { startTcpProxy } from "@/tests/support/tcp-proxy";

import { startFleetTraffic } from "./support/fleet-traffic";
import { RECOVERY_TIMEOUT_MS } from "./support/retry";
import { addCleanup, startTestInstallation } from "./support/test-installation";

let installation: Installation;
let replica: Replica;
let recipients: string[];
let isSmtpReachable: boolean;

beforeEach(async () => {
  recipients = [];
  isSmtpReachable = true;
  const smtpFake = await startSmtpFake((mail) => recipients.push(mail.to));
  addCleanup(smtpFake.stop);
  const smtpProxy = await startTcpProxy(() => (isSmtpReachable ? smtpFake.url : null));
  addCleanup(smtpProxy.stop);
  installation = await startTestInstallation();
  replica = await installation.startReplica({ SMTP_URL: smtpProxy.url.replace("http", "smtp") });
});

/** Registers a driver, and returns the address to which the server owes a welcome message. */
async function causeWelcomeMail(): Promise<string> {
  return (await createTestDriver(replica.url)).account.email;
}

function waitForLogMessage(message: string): Promise<void> {
  return waitUntil(`the server logs "${message}"`, () =>
    replica.logLines.some((line) => line.includes(message)),
  );
}

function waitUntilMailIsSent(): Promise<void> {
  const isQueueEmpty = async (): Promise<boolean> =>
    (await installation.runSql("TABLE queued_mails")).length === 0;
  return waitUntil("no mail is queued", isQueueEmpty, RECOVERY_TIMEOUT_MS);
}

it("tracks and chats without a failed request while Redis is down", async () => {
  const traffic = await startFleetTraffic(installation, replica.url);

  await installation.redis.stop("SIGKILL");

  await traffic.expectExactlyOnceDelivery();
  expect(traffic.failedRequestCount).toBe(0);
});

it("sends a message once that was accepted while Redis was down", async () => {
  await installation.redis.stop("SIGKILL");
  const address = await causeWelcomeMail();
  await waitForLogMessage("mail dispatch failed");

  await installation.redis.start();

  await waitUntilMailIsSent();
  expect(recipients).toEqual([address]);
});

it("sends a message once whose task was lost when Redis was emptied", async () => {
  isSmtpReachable = false;
  const address = await causeWelcomeMail();
  await waitForLogMessage("mail task failed");

  await installation.redis.stop("SIGKILL");
  await installation.redis.start();
  isSmtpReachable = true;

  await waitUntilMailIsSent();
  expect(recipients).toEqual([address]);
});
