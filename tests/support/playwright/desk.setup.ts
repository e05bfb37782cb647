import { test as setUp } from "@playwright/test";

import { runProgram } from "@/dev/stack/run-program";

import { getBuildPath } from "../test-run";

setUp("build the desk", async () => {
  await runProgram("npm", [
    "run",
    "build",
    "-w",
    "desk",
    "--",
    "--outDir",
    getBuildPath("desk"),
    "--emptyOutDir",
  ]);
});
