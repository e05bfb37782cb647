import { MINUTE_MS } from "@/constants/time";
import { type Installation, startInstallation } from "@/tests/support/installation/installation";

type Cleanup = () => unknown;

export const MEMORY_LIMIT_BYTES = 256_000_000;

const cleanups: Cleanup[] = [];

// The first test of a run may have to compile the server.
jest.setTimeout(5 * MINUTE_MS);

afterEach(async () => {
  for (const runCleanup of cleanups.splice(0).reverse()) await runCleanup();
});

/** Cleanups run after the current test, last first, whether it passed or not. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

export async function startTestInstallation(): Promise<Installation> {
  const installation = await startInstallation();
  addCleanup(() => installation.dispose());
  return installation;
}
