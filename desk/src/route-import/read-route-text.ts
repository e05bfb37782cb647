import { Unzip, UnzipInflate } from "fflate";

import { ROUTE_FILE_MAX_BYTES, RouteFileError } from "./route-file-error";

/** Deflate expands at most 1,032 times, so one chunk exceeds the size limit by no more than 4 MB. */
const UNZIP_CHUNK_BYTES = 4_096;
const ENCODINGS_BY_BYTE_ORDER_MARK: Record<string, string> = {
  "\xFF\xFE": "utf-16le",
  "\xFE\xFF": "utf-16be",
};
const XML_ENCODING_PATTERN = /^\s*<\?xml[^>]*encoding\s*=\s*["'](?!utf-16)([\w-]+)/i;

/** Returns the text of a route file, or of the KML document inside a KMZ archive. */
export function readRouteText(bytes: Uint8Array): string {
  return decodeText(readHeader(bytes).startsWith("PK") ? extractKml(bytes) : bytes);
}

function readHeader(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.subarray(0, 200));
}

function decodeText(bytes: Uint8Array): string {
  const header = readHeader(bytes);
  const encoding =
    ENCODINGS_BY_BYTE_ORDER_MARK[header.slice(0, 2)] ?? XML_ENCODING_PATTERN.exec(header)?.[1] ?? "UTF-8";
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes).trim();
  } catch {
    throw new RouteFileError("unknownEncoding", encoding);
  }
}

/** Counts the unpacked bytes while streaming, because the sizes that an archive declares can be false. */
function extractKml(archive: Uint8Array): Uint8Array {
  const output = new Uint8Array(ROUTE_FILE_MAX_BYTES);
  let outputLength = 0;
  let hasDocument = false;
  const unzip = new Unzip((entry) => {
    if (hasDocument || !/\.kml$/i.test(entry.name) || entry.name.startsWith("__MACOSX/")) return;
    hasDocument = true;
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      if (outputLength + chunk.length > output.length) throw new RouteFileError("tooLargeUnpacked");
      output.set(chunk, outputLength);
      outputLength += chunk.length;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += UNZIP_CHUNK_BYTES) {
    const endOffset = offset + UNZIP_CHUNK_BYTES;
    unzip.push(archive.subarray(offset, endOffset), endOffset >= archive.length);
  }
  if (!hasDocument) throw new RouteFileError("unknownFormat");
  return output.subarray(0, outputLength);
}
