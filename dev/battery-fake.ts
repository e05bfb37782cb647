import type { BatteryService, BatteryState } from "@/lib/device/battery";
import { createEmitter } from "@/lib/runtime/emitter";

export class FakeBatteryService implements BatteryService {
  state: BatteryState = { batteryPercent: 80, charging: true };
  private readonly changes = createEmitter();
  readonly onChange = this.changes.subscribe;

  async getState(): Promise<BatteryState> {
    return this.state;
  }

  setState(changes: Partial<BatteryState>): void {
    this.state = { ...this.state, ...changes };
    this.changes.emit();
  }
}
