import { File, Paths } from "expo-file-system";

import { photoService } from "./photos";
import { resizePicture } from "./resize-picture";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("./resize-picture", () => ({ resizePicture: jest.fn() }));

function storeTestPhoto(): Promise<string> {
  const resizedFile = new File(Paths.cache, "resized.jpg");
  resizedFile.write("resized content");
  jest.mocked(resizePicture).mockResolvedValue(resizedFile.uri);
  return photoService.storePhoto({ uri: "file:///original.jpg", width: 4_000, height: 3_000 });
}

it("moves the resized photo from the evictable cache to the document directory", async () => {
  const fileName = await storeTestPhoto();

  expect(await new File(Paths.document, "photos", fileName).text()).toBe("resized content");
  expect(new File(Paths.cache, "resized.jpg").exists).toBe(false);
});

it("lists a stored photo under its relative name", async () => {
  const fileName = await storeTestPhoto();

  expect(await photoService.listPhotos()).toContain(fileName);
});

it("describes a stored photo for React Native's FormData", async () => {
  const fileName = await storeTestPhoto();

  expect(await photoService.createUploadPart(fileName)).toEqual({
    uri: await photoService.getPhotoUri(fileName),
    name: fileName,
    type: "image/jpeg",
  });
});

it("deletes a photo idempotently", async () => {
  const fileName = await storeTestPhoto();

  await photoService.deletePhoto(fileName);
  await photoService.deletePhoto(fileName);

  expect(await photoService.listPhotos()).not.toContain(fileName);
});
