import { launchImageLibraryAsync } from "expo-image-picker";

import { pickFromLibrary } from "./pick-from-library";

jest.mock("expo-image-picker");

it("returns the image that the user picks", async () => {
  const picture = { uri: "file:///picked.jpg", width: 4_000, height: 3_000 };
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...picture, fileSize: 9 }] });

  expect(await pickFromLibrary()).toEqual(picture);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: "images" });
});

it("returns null when the user cancels", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFromLibrary()).toBeNull();
});
