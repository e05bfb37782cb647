export interface FileDownload {
  url: string;
  /** Sent as a Bearer header. */
  accessToken: string;
  fileName: string;
}

/** An evictable cache of authorized downloads: photos to display and reports to share. */
export interface FileService {
  /** Returns the URI of a completed download, or null. */
  findFile(fileName: string): Promise<string | null>;
  /** Replaces any file of that name and returns its URI. Rejects, leaving no partial file, unless the status is 2xx. */
  downloadFile(download: FileDownload): Promise<string>;
  shareFile(uri: string, mimeType: string): Promise<void>;
}
