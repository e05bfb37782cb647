import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";

import { execa } from "execa";

const runCommand = execa({ stdio: "inherit", preferLocal: true });

/** Generates the TypeScript client, the Go handler interfaces and the embedded geographic data. */
export async function generateFiles(): Promise<void> {
  await runCommand`openapi-ts --silent`;
  await runCommand`go -C server generate ./...`;
  await runCommand`tsx scripts/geodata/generate.ts`;
}

/** Runs the generators and returns the paths whose content they changed. */
export async function findStaleGeneratedFiles(): Promise<string[]> {
  const previousHashes = await hashGeneratedFiles();
  await generateFiles();
  const currentHashes = await hashGeneratedFiles();
  return [...currentHashes].filter(([path, hash]) => previousHashes.get(path) !== hash).map(([path]) => path);
}

async function hashGeneratedFiles(): Promise<Map<string, string>> {
  const { stdout: paths } = await execa({
    lines: true,
  })`git ls-files --cached --others --exclude-standard */generated/* *.gen.go`;
  const hashes = new Map<string, string>();
  for (const path of paths) {
    hashes.set(
      path,
      createHash("sha256")
        .update(await readFile(path))
        .digest("hex"),
    );
  }
  return hashes;
}
