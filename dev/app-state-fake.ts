import type { AppStateService } from "@/lib/device/app-state";
import { createEmitter } from "@/lib/runtime/emitter";

export class FakeAppStateService implements AppStateService {
  private isInForeground = true;
  private readonly changes = createEmitter<boolean>();
  readonly onForegroundChange = this.changes.subscribe;

  isForeground(): boolean {
    return this.isInForeground;
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.changes.emit(isForeground);
  }
}
