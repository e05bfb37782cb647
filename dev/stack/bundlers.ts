import { concurrently } from "concurrently";

import type { Addresses } from "./addresses";
import { EXPO_ENVIRONMENT, PREVIEW_DIRECTORY } from "./expo";
import type { ServerProcess } from "./server-process";
import { ROOT_DIRECTORY, type Settings } from "./settings";

/** Runs Vite for the desk, and Metro for the phone and for the preview. When one ends, the others are stopped. */
export function startBundlers({ ports }: Settings, addresses: Addresses): ServerProcess {
  const { commands, result } = concurrently(
    [
      {
        name: "desk",
        command: `npm run --silent dev -w desk -- --port ${ports.desk} --strictPort --logLevel warn`,
        env: { KILOPOST_SERVER_URL: addresses.serverUrl },
      },
      {
        name: "phone",
        command: `npx expo start --dev-client --port ${ports.metro}`,
        env: { ...EXPO_ENVIRONMENT, KILOPOST_SERVER_URL: addresses.phoneServerUrl },
      },
      {
        name: "preview",
        command: `npx expo start --web --port ${ports.preview}`,
        cwd: PREVIEW_DIRECTORY,
        env: {
          ...EXPO_ENVIRONMENT,
          BROWSER: "none",
          EXPO_PUBLIC_SERVER_URL: addresses.serverUrl,
          // Metro cannot serve a lazy import, such as MapLibre's, from outside the project directory.
          EXPO_NO_METRO_LAZY: "1",
        },
      },
    ],
    { cwd: ROOT_DIRECTORY, killOthersOn: ["success", "failure"] },
  );
  // concurrently prints each exit code itself.
  const exited = Promise.allSettled([result]);
  return {
    exited,
    async stop() {
      for (const command of commands) command.kill();
      await exited;
    },
  };
}
