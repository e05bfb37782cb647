import { readFile } from "node:fs/promises";
import path from "node:path";

import { createTemporaryDirectory, EXPO_TIMEOUT_MS, runExpoForRelease } from "./run-expo";

const MAX_BUNDLE_BYTES = 5_000_000;
const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";

const outputDirectory = createTemporaryDirectory();

// As in a release build, --source-maps moves the debug information out of the bytecode.
beforeAll(
  () =>
    runExpoForRelease([
      "export",
      "-p",
      "android",
      "-p",
      "ios",
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ]),
  EXPO_TIMEOUT_MS,
);

async function readJson(relativePath: string) {
  return JSON.parse(await readFile(path.join(outputDirectory, relativePath), "utf8"));
}

describe.each(["android", "ios"])("the %s bundle", (platform) => {
  let bundle: Buffer;
  let sourcePaths: string[];

  beforeAll(async () => {
    const bundlePath = (await readJson("metadata.json")).fileMetadata[platform].bundle;
    bundle = await readFile(path.join(outputDirectory, bundlePath));
    sourcePaths = (await readJson(`${bundlePath}.map`)).sources;
  });

  it("is Hermes bytecode", () => {
    expect(bundle.toString("hex", 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  it("is under 5 MB", () => {
    expect(bundle.length).toBeLessThan(MAX_BUNDLE_BYTES);
  });

  it("contains the Expo location service", () => {
    expect(sourcePaths).toContain("/lib/device/expo/location.ts");
  });

  it("contains no development, test or desk code", () => {
    expect(sourcePaths.filter((sourcePath) => /^\/(dev|tests|scripts|desk)\//.test(sourcePath))).toEqual([]);
  });
});
