import { spawnSync } from "node:child_process";

import { checkServices } from "@/dev/stack/service-check";
import { loadSettings, ROOT_DIRECTORY } from "@/dev/stack/settings";
import { findChromiumPath } from "@/tests/support/playwright/chromium-path";

const JEST_PROJECTS = "node ios android sync acceptance-ios acceptance-android";

/**
 * The suites run in turn, with bounded parallelism, so that they fit two cores and PostgreSQL's default of
 * 100 connections on any machine.
 */
const SUITE_COMMANDS: Record<string, string> = {
  go: "go -C server test -p 2 -parallel 4 ./...",
  jest: `npx jest --maxWorkers 2 --selectProjects ${JEST_PROJECTS}`,
  browser: "npx playwright test --project desk --project journeys",
};

function getSuiteCommand(name: string): string {
  const command = SUITE_COMMANDS[name];
  if (!command)
    throw new Error(`Unknown suite "${name}"; expected ${Object.keys(SUITE_COMMANDS).join(", ")}.`);
  return command;
}

async function main(): Promise<void> {
  const requestedNames = process.argv.slice(2);
  const suiteNames = requestedNames.length > 0 ? requestedNames : Object.keys(SUITE_COMMANDS);
  const commands = suiteNames.map(getSuiteCommand);
  const services = loadSettings().test;
  await checkServices(services);
  if (suiteNames.includes("browser")) process.env.CHROMIUM_PATH = findChromiumPath();

  const env = { ...process.env, TEST_DATABASE_URL: services.databaseUrl, TEST_REDIS_URL: services.redisUrl };
  const failedCommands: string[] = [];
  for (const command of commands) {
    console.log(`\n> ${command}`);
    const { status } = spawnSync(command, { cwd: ROOT_DIRECTORY, env, shell: true, stdio: "inherit" });
    if (status !== 0) failedCommands.push(command);
  }
  if (failedCommands.length > 0) throw new Error(`\nFailed:\n${failedCommands.join("\n")}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
