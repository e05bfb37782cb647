import { randomBytes } from "node:crypto";
import path from "node:path";

import getPort from "get-port";

import { type ReceivedMail, startSmtpFake } from "@/dev/smtp-fake";
import { createDatabase, dropDatabase, runQuery } from "@/dev/stack/database";
import { startServer } from "@/dev/stack/server-process";
import { loadSettings } from "@/dev/stack/settings";
import { startWeatherFake, type WeatherFake } from "@/dev/weather-fake";

import { createServerCommand, getTestRunDirectory, getTestRunName } from "./test-run";

export interface TestServer {
  url: string;
  setWeather: WeatherFake["setWeather"];
  /** Every message that the server has sent, oldest first. */
  receivedMail: ReceivedMail[];
  logLines: string[];
  /** For states that no request can produce in a test's time, such as a status that began an hour ago. */
  runSql(sql: string, values?: unknown[]): Promise<Record<string, unknown>[]>;
  stop(): Promise<void>;
}

/**
 * Starts the real server on a database that holds only OPERATOR_ACCOUNT.
 * `environment` adds or overrides server settings.
 */
export async function startTestServer(environment: Record<string, string> = {}): Promise<TestServer> {
  const maintenanceUrl = loadSettings().test.databaseUrl;
  const databaseName = `${getTestRunName()}_${randomBytes(4).toString("hex")}`;
  await createDatabase(maintenanceUrl, databaseName, getTestRunName());

  const receivedMail: ReceivedMail[] = [];
  const smtpFake = await startSmtpFake((mail) => receivedMail.push(mail));
  const weatherFake = await startWeatherFake();

  async function releaseResources(): Promise<void> {
    await Promise.all([smtpFake.stop(), weatherFake.stop(), dropDatabase(maintenanceUrl, databaseName)]);
  }

  const address = `127.0.0.1:${await getPort({ host: "127.0.0.1" })}`;
  const url = `http://${address}`;
  const command = createServerCommand(databaseName, {
    HTTP_ADDRESS: address,
    PUBLIC_URL: url,
    PHOTO_DIRECTORY: path.join(getTestRunDirectory(), databaseName),
    SMTP_URL: smtpFake.url,
    MAIL_FROM: "Kilopost <mail@kilopost.test>",
    WEATHER_URL: weatherFake.url,
    // A developer's .env may name a hosted map, which a test must not load.
    MAP_STYLE_URL: "",
    ...environment,
  });
  const logLines: string[] = [];
  const server = await startServer(command, url, (line) => logLines.push(line)).catch(async (error) => {
    await releaseResources();
    throw error;
  });

  return {
    url,
    setWeather: weatherFake.setWeather,
    receivedMail,
    logLines,
    runSql: async (sql, values) => (await runQuery(command.environment.DATABASE_URL, sql, values)).rows,
    async stop() {
      await server.stop();
      await releaseResources();
    },
  };
}
