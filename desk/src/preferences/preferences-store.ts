import { create } from "zustand";
import { persist } from "zustand/middleware";

import type { Language, Units } from "@/common/api";

interface Preferences {
  /** Null follows the browser's language. */
  language: Language | null;
  units: Units;
  notificationsEnabled: boolean;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null, units: "km", notificationsEnabled: true }), {
    name: "kilopost.preferences",
    version: 1,
  }),
);
