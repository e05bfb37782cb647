export type HapticFeedback = "selection" | "success" | "warning" | "error";

export interface HapticsService {
  playFeedback(feedback: HapticFeedback): void;
}
