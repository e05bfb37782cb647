import { spawnSync } from "node:child_process";

import { findStaleGeneratedFiles } from "./generated-files";
import { findLocaleErrors } from "./locales/find-locale-errors";

const COMMANDS = [
  "prettier --check --log-level warn .",
  "eslint --max-warnings 0 .",
  "tsc",
  "tsc --project desk",
  "go -C server mod tidy -diff",
  "go -C server tool -modfile=tools/golangci-lint/go.mod golangci-lint run",
];

/** Runs every check, even after one has failed, so that one run reports all errors. */
async function main(): Promise<void> {
  const staleFiles = await findStaleGeneratedFiles();
  const errors = [
    ...staleFiles.map((path) => `${path}: was stale and has been regenerated`),
    ...(await findLocaleErrors()),
  ];

  for (const command of COMMANDS) {
    console.log(`> ${command}`);
    const { status } = spawnSync(command, { shell: true, stdio: "inherit" });
    if (status !== 0) errors.push(`${command}: exit status ${status}`);
  }

  if (errors.length > 0) {
    console.error(errors.join("\n"));
    process.exitCode = 1;
  }
}

void main();
