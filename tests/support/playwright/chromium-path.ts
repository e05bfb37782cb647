import { existsSync } from "node:fs";
import path from "node:path";

const PROGRAM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function findChromiumPath(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = PROGRAM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const chromiumPath = candidates.find((candidate) => existsSync(candidate));
  if (!chromiumPath) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env.");
  return chromiumPath;
}
