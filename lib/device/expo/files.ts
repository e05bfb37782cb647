import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { MINUTE_MS } from "@/constants/time";

import type { FileService } from "../files";

const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

function openDownloadDirectory(): Directory {
  const directory = new Directory(Paths.cache, "downloads");
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

export const fileService: FileService = {
  async findFile(fileName) {
    const file = new File(openDownloadDirectory(), fileName);
    return file.exists ? file.uri : null;
  },

  async downloadFile({ url, accessToken, fileName }) {
    const directory = openDownloadDirectory();
    const destination = new File(directory, fileName);
    // Android streams into the target, so an interrupted download would look like a cached file.
    const partialFile = new File(directory, `${randomUUID()}.partial`);
    try {
      await File.downloadFileAsync(url, partialFile, {
        headers: { Authorization: `Bearer ${accessToken}` },
        signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
      });
      await partialFile.move(destination, { overwrite: true });
    } catch (error) {
      if (partialFile.exists) partialFile.delete();
      throw error;
    }
    return destination.uri;
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
