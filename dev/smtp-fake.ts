import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export interface SmtpFake {
  url: string;
  stop(): Promise<void>;
}

const CLOSE_TIMEOUT_MS = 100;

/** An SMTP server on a free loopback port that passes each message to `onMail` and delivers none. */
export async function startSmtpFake(onMail: (mail: ReceivedMail) => void): Promise<SmtpFake> {
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData(stream, session, reportResult) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        for (const recipient of session.envelope.rcptTo) onMail({ to: recipient.address, subject, text });
        reportResult();
      }, reportResult);
    },
  });
  server.on("error", (error) => console.warn(`SMTP fake: ${error.message}`));
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
