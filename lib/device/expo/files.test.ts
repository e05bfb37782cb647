import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { fileService } from "./files";

jest.mock("expo-sharing");
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

const DOWNLOAD = { url: "https://kilopost.test/report.pdf", accessToken: "token", fileName: "report.pdf" };
const directory = new Directory(Paths.cache, "downloads");
const downloadFileAsync = jest.spyOn(File, "downloadFileAsync");

function respondWith(content: string, error?: Error): void {
  downloadFileAsync.mockImplementationOnce(async (_url, destination) => {
    const file = new File(destination.uri);
    file.write(content);
    if (error) throw error;
    return file;
  });
}

beforeEach(() => {
  if (directory.exists) directory.delete();
});

it("sends the access token as a Bearer header", async () => {
  respondWith("report");

  await fileService.downloadFile(DOWNLOAD);

  expect(downloadFileAsync.mock.lastCall![2]?.headers).toEqual({ Authorization: "Bearer token" });
});

it("finds a completed download", async () => {
  respondWith("report");

  const uri = await fileService.downloadFile(DOWNLOAD);

  expect(await fileService.findFile("report.pdf")).toBe(uri);
});

it("finds no file before a download", async () => {
  expect(await fileService.findFile("report.pdf")).toBeNull();
});

it("replaces an earlier download of the same name", async () => {
  respondWith("first");
  await fileService.downloadFile(DOWNLOAD);
  respondWith("second");

  const uri = await fileService.downloadFile(DOWNLOAD);

  expect(await new File(uri).text()).toBe("second");
});

it("leaves no file after an interrupted download", async () => {
  respondWith("rep", new Error("connection reset"));

  await expect(fileService.downloadFile(DOWNLOAD)).rejects.toThrow("connection reset");

  expect(directory.list()).toEqual([]);
});

it("shares a file with its media type", async () => {
  await fileService.shareFile("file:///report.pdf", "application/pdf");

  expect(shareAsync).toHaveBeenCalledWith("file:///report.pdf", { mimeType: "application/pdf" });
});
