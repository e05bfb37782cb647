import { type ChildProcess, execFileSync, spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { chown, mkdir } from "node:fs/promises";
import path from "node:path";

import getPort from "get-port";

import { runProgram } from "@/dev/stack/run-program";
import { waitUntil } from "@/dev/stack/wait-until";

interface ServiceCommand {
  program: string;
  args: string[];
  options?: SpawnOptions;
  /** What the service logs once it accepts requests. */
  readyMessage: string;
}

/** A child process that a test may stop, and start again at the same address. */
export class PrivateService {
  private child?: ChildProcess;
  private exited?: Promise<unknown>;

  constructor(
    readonly url: string,
    private readonly command: ServiceCommand,
  ) {}

  async start(): Promise<void> {
    const { program, args, options, readyMessage } = this.command;
    const child = spawn(program, args, { ...options, stdio: "pipe" });
    await once(child, "spawn");
    this.child = child;
    this.exited = once(child, "close");

    let log = "";
    for (const output of [child.stdout, child.stderr]) output.on("data", (chunk) => (log += chunk));
    await waitUntil(`${program} accepts connections`, () => {
      if (child.exitCode !== null) throw new Error(`${program} exited with code ${child.exitCode}: ${log}`);
      return log.includes(readyMessage);
    });
  }

  async stop(signal: NodeJS.Signals): Promise<void> {
    this.child?.kill(signal);
    await this.exited;
  }
}

export function getLoopbackPort(): Promise<number> {
  return getPort({ host: "127.0.0.1" });
}

/** Redis keeps nothing on disk, so a restart empties it. */
export async function createPrivateRedis(directory: string): Promise<PrivateService> {
  const port = await getLoopbackPort();
  return new PrivateService(`redis://127.0.0.1:${port}`, {
    program: "redis-server",
    args: ["--bind", "127.0.0.1", "--port", String(port), "--dir", directory, "--save", ""],
    readyMessage: "Ready to accept connections",
  });
}

/** A new cluster in `directory` with PostgreSQL's default settings, which make commits durable. */
export async function createPrivatePostgres(directory: string): Promise<PrivateService> {
  const programDirectory = (await runProgram("pg_config", ["--bindir"])).trim();
  const owner = await getClusterOwner();
  const options = { ...owner, cwd: directory };
  await mkdir(directory);
  await chown(directory, owner.uid, owner.gid);
  const clusterArgs = ["--username=postgres", "--auth=trust", "--locale=C.UTF-8", "--no-sync", directory];
  execFileSync(path.join(programDirectory, "initdb"), clusterArgs, options);

  const port = await getLoopbackPort();
  return new PrivateService(`postgres://postgres@127.0.0.1:${port}/postgres?sslmode=disable`, {
    program: path.join(programDirectory, "postgres"),
    args: ["-D", directory, "--listen_addresses=127.0.0.1", `--port=${port}`, "--unix_socket_directories="],
    options,
    readyMessage: "ready to accept connections",
  });
}

/** PostgreSQL refuses to run as root. */
async function getClusterOwner(): Promise<{ uid: number; gid: number }> {
  const userArgs = process.getuid?.() === 0 ? ["postgres"] : [];
  return {
    uid: Number(await runProgram("id", ["-u", ...userArgs])),
    gid: Number(await runProgram("id", ["-g", ...userArgs])),
  };
}
