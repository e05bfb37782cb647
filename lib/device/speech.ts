export interface SpeechService {
  /** Queues `text` behind any current utterance. `locale` is a BCP 47 tag. */
  speakText(text: string, locale: string): void;
}
