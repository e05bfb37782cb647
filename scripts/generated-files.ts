import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";

import { runProgram } from "@/dev/stack/run-program";

/** Generates the TypeScript client, the Go handler interfaces and the embedded geographic data. */
export async function generateFiles(): Promise<void> {
  await runProgram("openapi-ts", []);
  await runProgram("go", ["-C", "server", "generate", "./..."]);
  await runProgram("tsx", ["scripts/geodata/generate.ts"]);
}

/** Runs the generators and returns the paths whose content they changed. */
export async function findStaleGeneratedFiles(): Promise<string[]> {
  const previousHashes = await hashGeneratedFiles();
  await generateFiles();
  const currentHashes = await hashGeneratedFiles();
  return [...currentHashes].filter(([path, hash]) => previousHashes.get(path) !== hash).map(([path]) => path);
}

async function hashGeneratedFiles(): Promise<Map<string, string>> {
  const paths = await runProgram("git", [
    "ls-files",
    "--cached",
    "--others",
    "--exclude-standard",
    "*/generated/*",
    "*.gen.go",
  ]);
  const hashes = new Map<string, string>();
  for (const path of paths.trim().split("\n")) {
    hashes.set(
      path,
      createHash("sha256")
        .update(await readFile(path))
        .digest("hex"),
    );
  }
  return hashes;
}
