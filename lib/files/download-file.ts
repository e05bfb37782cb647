import { getProfile } from "@/common/api";
import { ConnectionError } from "@/common/api/api-error";
import type { Runtime } from "@/lib/runtime/runtime";

/** Downloads the server's `path` into the file cache, and returns the file's URI. */
export async function downloadAuthorizedFile(
  runtime: Runtime,
  path: string,
  fileName: string,
): Promise<string> {
  const { client, tokenSource } = runtime.session.getConnection();
  // The platform's downloader neither refreshes an expired token nor detects a captive portal; this request does.
  await getProfile({ client });
  const accessToken = await tokenSource.getAccessToken();
  return runtime.device.files
    .downloadFile({ url: runtime.serverUrl + path, accessToken, fileName })
    .catch((cause: unknown) => {
      throw new ConnectionError(`download ${path}: no file`, { cause });
    });
}
