import { readFile } from "node:fs/promises";

import { runProgram } from "@/dev/stack/run-program";
import { type ServerCommand, startServer } from "@/dev/stack/server-process";

const BYTES_PER_KIB = 1_024;

/** A `kilopost serve` process that a test may stop, and start again at the same address. */
export class Replica {
  readonly url: string;
  readonly metricsUrl: string;
  readonly logLines: string[] = [];
  private server?: Awaited<ReturnType<typeof startServer>>;

  constructor(private readonly command: ServerCommand) {
    this.url = `http://${command.environment.HTTP_ADDRESS}`;
    this.metricsUrl = `http://${command.environment.METRICS_ADDRESS}`;
  }

  async start(): Promise<void> {
    this.server = await startServer(this.command, this.url, (line) => this.logLines.push(line));
    this.server.child.once("close", (exitCode) => {
      const cause = this.logLines.find((line) => !line.startsWith("{")) ?? this.logLines.at(-1);
      if (exitCode) console.error(`kilopost serve exited with code ${exitCode}: ${cause}`);
    });
  }

  async stop(signal: NodeJS.Signals): Promise<void> {
    this.server?.child.kill(signal);
    await this.server?.exited;
  }

  /** `series` is a metric's name with its labels. A series that does not exist yet reads as 0. */
  async readMetric(series: string): Promise<number> {
    const exposition = await (await fetch(`${this.metricsUrl}/metrics`)).text();
    const sample = exposition.split("\n").find((line) => line.startsWith(`${series} `));
    return Number(sample?.slice(series.length) ?? 0);
  }

  async readPeakMemoryBytes(): Promise<number> {
    const status = await readFile(`/proc/${this.server?.child.pid}/status`, "utf8");
    return Number(/^VmHWM:\s+(\d+)/m.exec(status)?.[1]) * BYTES_PER_KIB;
  }

  /** From now on, the process dies when its heap and stacks outgrow `maxBytes`. */
  async limitMemory(maxBytes: number): Promise<void> {
    await runProgram("prlimit", [`--pid=${this.server?.child.pid}`, `--data=${maxBytes}`]);
  }
}
