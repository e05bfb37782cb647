import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { ROOT_DIRECTORY } from "./settings";

interface ProgramOptions {
  /** The repository root when omitted. */
  directory?: string;
  /** Added to this process's environment. */
  environment?: Record<string, string>;
  standardInput?: string;
}

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Resolves with the standard output; a rejection's message contains the standard error. */
export async function runProgram(
  program: string,
  args: string[],
  options: ProgramOptions = {},
): Promise<string> {
  const execution = promisify(execFile)(program, args, {
    cwd: options.directory ?? ROOT_DIRECTORY,
    env: { ...process.env, ...options.environment },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  execution.child.stdin?.end(options.standardInput);
  return (await execution).stdout;
}
