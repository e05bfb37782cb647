import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

import type { Account } from "@/dev/seed/accounts";

import { runProgram } from "./run-program";
import { waitUntil } from "./wait-until";

export interface ServerCommand {
  binaryPath: string;
  environment: { DATABASE_URL: string; REDIS_URL: string } & Record<string, string>;
}

export interface ServerProcess {
  /** Resolves when the process has ended, for any reason. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

export async function buildServer(binaryPath: string): Promise<void> {
  await runProgram("go", ["-C", "server", "build", "-o", binaryPath, "./cmd/kilopost"]);
}

/** Like every `kilopost` command, this first applies pending migrations. */
export async function createOperator(
  { binaryPath, environment }: ServerCommand,
  account: Account,
): Promise<void> {
  const args = ["create-operator", "--email", account.email, "--name", account.displayName];
  await runProgram(binaryPath, args, { environment, standardInput: `${account.password}\n` });
}

/** Starts `kilopost serve` and resolves once it answers at `url`. */
export async function startServer(
  { binaryPath, environment }: ServerCommand,
  url: string,
  onLogLine: (line: string) => void,
): Promise<ServerProcess & { child: ChildProcess }> {
  const child = spawn(binaryPath, ["serve"], { env: { ...process.env, ...environment } });
  const terminateChild = (): boolean => child.kill();
  process.once("exit", terminateChild);
  let hasExited = false;
  const exited = once(child, "close").finally(() => {
    hasExited = true;
    process.off("exit", terminateChild);
  });

  let lastLogLine = "";
  for (const output of [child.stdout, child.stderr]) {
    createInterface(output).on("line", (line) => {
      lastLogLine = line;
      onLogLine(line);
    });
  }

  async function stopServer(): Promise<void> {
    terminateChild();
    await exited;
  }

  try {
    await waitUntil(`the server answers at ${url}`, () => {
      if (hasExited) throw new Error(`kilopost serve exited with code ${child.exitCode}: ${lastLogLine}`);
      return isUrlAnswering(`${url}/readyz`);
    });
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { child, exited, stop: stopServer };
}

export function isUrlAnswering(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}
