import axios, { type AxiosAdapter } from "axios";

import type { FileDownload, FileService } from "@/lib/device/files";

/** Downloads into memory. */
export class FakeFileService implements FileService {
  readonly contentsByUri = new Map<string, Uint8Array>();
  readonly shared: { uri: string; mimeType: string }[] = [];

  constructor(private readonly adapter: AxiosAdapter) {}

  async findFile(fileName: string): Promise<string | null> {
    const uri = createUri(fileName);
    return this.contentsByUri.has(uri) ? uri : null;
  }

  async downloadFile({ url, accessToken, fileName }: FileDownload): Promise<string> {
    const { data } = await axios.get<ArrayBuffer>(url, {
      adapter: this.adapter,
      responseType: "arraybuffer",
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    const uri = createUri(fileName);
    this.contentsByUri.set(uri, new Uint8Array(data));
    return uri;
  }

  async shareFile(uri: string, mimeType: string): Promise<void> {
    this.shared.push({ uri, mimeType });
  }
}

function createUri(fileName: string): string {
  return `memory://${fileName}`;
}
