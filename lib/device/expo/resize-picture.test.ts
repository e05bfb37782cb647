import { resizePicture } from "./resize-picture";

const mockImage = { width: 0, height: 0, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = {
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => mockImage,
  release: jest.fn(),
};

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: "jpeg" },
}));

function resizeImageOfSize(width: number, height: number): Promise<string> {
  Object.assign(mockImage, { width, height });
  return resizePicture("file:///original.heic");
}

beforeEach(() => {
  mockImage.saveAsync.mockResolvedValue({ uri: "file:///resized.jpg" });
});

it.each([
  [4_000, 3_000, { width: 1_600 }],
  [3_000, 4_000, { height: 1_600 }],
])("sets only the long edge of a %d × %d picture", async (width, height, expectedSize) => {
  await resizeImageOfSize(width, height);

  expect(mockContext.resize.mock.calls).toEqual([[expectedSize]]);
});

it("does not upscale a small picture", async () => {
  await resizeImageOfSize(800, 600);

  expect(mockContext.resize).not.toHaveBeenCalled();
});

it("saves a JPEG at quality 0.7", async () => {
  expect(await resizeImageOfSize(800, 600)).toBe("file:///resized.jpg");
  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.7 });
});

it("releases the native images when saving fails", async () => {
  mockImage.saveAsync.mockRejectedValue(new Error("disk full"));

  await expect(resizeImageOfSize(4_000, 3_000)).rejects.toThrow("disk full");

  expect(mockContext.release).toHaveBeenCalledTimes(1);
  expect(mockImage.release).toHaveBeenCalledTimes(2);
});
