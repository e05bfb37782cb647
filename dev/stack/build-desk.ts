import { runProgram } from "./run-program";

export async function buildDesk(outputDirectory: string): Promise<void> {
  await runProgram("npm", ["run", "build", "-w", "desk", "--", "--outDir", outputDirectory, "--emptyOutDir"]);
}
