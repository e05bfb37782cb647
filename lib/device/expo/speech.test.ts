import { speak } from "expo-speech";

import { speechService } from "./speech";

jest.mock("expo-speech");

it("speaks in the given locale without stopping other audio", () => {
  speechService.speakText("Glättegefahr", "de-DE");

  expect(speak).toHaveBeenCalledWith("Glättegefahr", {
    language: "de-DE",
    useApplicationAudioSession: false,
  });
});
