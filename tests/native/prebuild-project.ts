import { cp, readFile, symlink } from "node:fs/promises";
import path from "node:path";

import { ROOT_DIRECTORY } from "@/dev/stack/settings";

import { createTemporaryDirectory, EXPO_TIMEOUT_MS, runExpoForRelease } from "./run-expo";

const CONFIG_PATHS = [
  "app.config.ts",
  "assets",
  "common/locales",
  "package.json",
  "plugins",
  "theme.config.js",
];

export interface NativeProject {
  resolvePath(relativePath: string): string;
  readText(relativePath: string): Promise<string>;
}

/** Generates the native project before the file's tests, in a copy, because prebuild also edits package.json. */
export function prebuildProject(platform: "android" | "ios"): NativeProject {
  const directory = createTemporaryDirectory();
  beforeAll(async () => {
    for (const configPath of CONFIG_PATHS) {
      await cp(path.join(ROOT_DIRECTORY, configPath), path.join(directory, configPath), { recursive: true });
    }
    await symlink(
      path.join(ROOT_DIRECTORY, "node_modules"),
      path.join(directory, "node_modules"),
      "junction",
    );
    await runExpoForRelease(["prebuild", "--no-install", "--platform", platform], directory);
  }, EXPO_TIMEOUT_MS);

  const resolvePath = (relativePath: string) => path.join(directory, platform, relativePath);
  return { resolvePath, readText: (relativePath) => readFile(resolvePath(relativePath), "utf8") };
}
