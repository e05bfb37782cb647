import type { Unsubscribe } from "./unsubscribe";

export interface AppStateService {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
