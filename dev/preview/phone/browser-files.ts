import type { FileService } from "@/lib/device/files";
import type { NetworkService } from "@/lib/device/network";

/** Keeps downloads in memory. Sharing saves the file through the browser. */
export function createBrowserFileService(network: NetworkService): FileService {
  let isOnline = true;
  network.onConnectivityChange((isNowOnline) => (isOnline = isNowOnline));
  const objectUrls = new Map<string, string>();
  return {
    findFile: async (fileName) => objectUrls.get(fileName) ?? null,

    async downloadFile({ url, accessToken, fileName }) {
      if (!isOnline) throw new Error(`download ${url}: the phone is offline`);
      const response = await fetch(url, { headers: { Authorization: `Bearer ${accessToken}` } });
      if (!response.ok) throw new Error(`download ${url}: status ${response.status}`);
      const objectUrl = URL.createObjectURL(await response.blob());
      objectUrls.set(fileName, objectUrl);
      return objectUrl;
    },

    async shareFile(uri) {
      const link = document.createElement("a");
      link.href = uri;
      link.download = [...objectUrls.keys()].find((fileName) => objectUrls.get(fileName) === uri) ?? "";
      link.click();
    },
  };
}
