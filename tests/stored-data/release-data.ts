import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import type { FakeDevice } from "@/dev/device-fake";

/** Has a subdirectory for each release. Once a release has shipped, its subdirectory never changes. */
export const RELEASES_DIRECTORY = path.join(__dirname, "generated");

export interface PhoneSnapshot {
  timeMs: number;
  rows: Record<string, string>;
  photoUris: Record<string, string>;
  tokens: string;
}

/** What a release left behind, besides the server's photo files. */
export interface ReleaseData {
  databaseDump: string;
  phone: PhoneSnapshot;
  /** By path: what that release answered to the dispatcher's GET requests. */
  responses: Record<string, object>;
}

export function getPhotoDirectory(version: string): string {
  return path.join(RELEASES_DIRECTORY, version, "photos");
}

export async function writeReleaseData(
  version: string,
  { databaseDump, phone, responses }: ReleaseData,
): Promise<void> {
  const directory = path.join(RELEASES_DIRECTORY, version);
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, "database.sql"), databaseDump);
  await writeFile(path.join(directory, "phone.json"), JSON.stringify(phone, null, 2));
  await writeFile(path.join(directory, "responses.json"), JSON.stringify(responses));
}

export async function readReleaseData(version: string): Promise<ReleaseData> {
  const readText = (name: string): Promise<string> =>
    readFile(path.join(RELEASES_DIRECTORY, version, name), "utf8");
  return {
    databaseDump: await readText("database.sql"),
    phone: JSON.parse(await readText("phone.json")),
    responses: JSON.parse(await readText("responses.json")),
  };
}

export async function capturePhone({
  clock,
  storage,
  photos,
  tokenStorage,
}: FakeDevice): Promise<PhoneSnapshot> {
  return {
    timeMs: clock.getTrueTimeMs(),
    rows: Object.fromEntries(storage.rows),
    photoUris: Object.fromEntries(photos.urisByFileName),
    tokens: (await tokenStorage.readTokens())!,
  };
}

export async function restorePhone(
  { storage, photos, tokenStorage }: FakeDevice,
  phone: PhoneSnapshot,
): Promise<void> {
  for (const [key, row] of Object.entries(phone.rows)) storage.rows.set(key, row);
  for (const [fileName, uri] of Object.entries(phone.photoUris)) photos.urisByFileName.set(fileName, uri);
  await tokenStorage.writeTokens(phone.tokens);
}
