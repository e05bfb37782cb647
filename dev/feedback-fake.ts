import type { HapticFeedback, HapticsService } from "@/lib/device/haptics";
import type { KeepAwakeService } from "@/lib/device/keep-awake";
import type { SpeechService } from "@/lib/device/speech";

export class FakeSpeechService implements SpeechService {
  readonly spoken: { text: string; locale: string }[] = [];

  speakText(text: string, locale: string): void {
    this.spoken.push({ text, locale });
  }
}

export class FakeHapticsService implements HapticsService {
  readonly played: HapticFeedback[] = [];

  playFeedback(feedback: HapticFeedback): void {
    this.played.push(feedback);
  }
}

export class FakeKeepAwakeService implements KeepAwakeService {
  isEnabled = false;

  setKeepAwake(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }
}
