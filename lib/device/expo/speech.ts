import { speak } from "expo-speech";

import type { SpeechService } from "../speech";

export const speechService: SpeechService = {
  // iOS's own speech session lowers the radio or navigation audio, where the app's session would stop it.
  speakText: (text, locale) => speak(text, { language: locale, useApplicationAudioSession: false }),
};
