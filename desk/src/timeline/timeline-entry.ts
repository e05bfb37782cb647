import type { IconType } from "react-icons";

import type { Tone } from "@/common/presentation/tones";
import type { Localization } from "@/desk/src/preferences/localization";

export interface TimelineEntry {
  key: string;
  at: string;
  icon: IconType;
  tone: Tone;
  title: string;
  detail?: string;
  note?: string | null;
  photoUrl?: string | null;
}

export interface TimelineContext extends Localization {
  nowMs: number;
}
