import type { PositionFix } from "@/common/api";
import { FIX_INTERVAL_MS, MAX_FIX_LEAD_MS } from "@/constants/tracking";
import type { Clock } from "@/lib/device/clock";
import type { Command } from "@/lib/outbox/command";
import type { AppStore } from "@/lib/state/app-store";
import type { FixQueue } from "@/lib/tracking/fix-queue";

import { type ClockJump, findForwardJump, selectClockOffset } from "./clock-offset";

/** The phone's clock, corrected by its offset from the server's. A driver can change the clock while offline. */
export class CorrectedClock {
  private pendingCorrection: Promise<unknown> | undefined;

  constructor(
    private readonly phoneClock: Clock,
    private readonly store: AppStore,
    private readonly fixQueue: FixQueue,
  ) {}

  getNowMs(): number {
    return this.phoneClock.getNowMs() + this.store.getState().clockOffsetMs;
  }

  /** Adopts a changed offset, and corrects what was queued after the clock was set forward. */
  applyServerTime(serverTimeMs: number): void {
    const currentOffsetMs = this.store.getState().clockOffsetMs;
    const clockOffsetMs = selectClockOffset(currentOffsetMs, serverTimeMs - this.phoneClock.getNowMs());
    if (clockOffsetMs === currentOffsetMs || this.pendingCorrection) return;

    const jump = findForwardJump(this.listTimesSinceLastSend(), currentOffsetMs - clockOffsetMs);
    this.pendingCorrection = Promise.all([
      jump && this.fixQueue.replaceFixes((fix) => correctFix(fix, jump)),
      this.store.applyChange(({ outbox }) => ({
        clockOffsetMs,
        outbox: jump ? outbox.map((command) => correctCommand(command, jump)) : outbox,
      })),
    ]).finally(() => {
      this.pendingCorrection = undefined;
    });
  }

  async waitForCorrection(): Promise<void> {
    await this.pendingCorrection;
  }

  /** A last fix in the future shows that the clock was set back. Time then continues from that fix. */
  async compensateRollback(): Promise<void> {
    const { recording, clockOffsetMs } = this.store.getState();
    const lastFix = recording.filter.lastAccepted?.measured;
    if (!lastFix || recording.clockOffsetMs !== clockOffsetMs || this.pendingCorrection) return;
    const leadMs = Date.parse(lastFix.at) - this.getNowMs();
    if (leadMs <= MAX_FIX_LEAD_MS) return;
    await this.store.applyChange(() => ({ clockOffsetMs: clockOffsetMs + leadMs + FIX_INTERVAL_MS }));
  }

  private listTimesSinceLastSend(): number[] {
    const { lastFixSentAtMs, joinedAtMs, outbox } = this.store.getState();
    return [
      lastFixSentAtMs ?? joinedAtMs,
      ...this.fixQueue.listFixes().map((fix) => Date.parse(fix.at)),
      ...outbox.map((command) => Date.parse(command.occurredAt)),
      this.getNowMs(),
    ];
  }
}

function correctFix(fix: PositionFix, jump: ClockJump): PositionFix {
  return Date.parse(fix.at) > jump.afterMs ? { ...fix, at: subtractShift(fix.at, jump) } : fix;
}

function correctCommand(command: Command, jump: ClockJump): Command {
  if (Date.parse(command.occurredAt) <= jump.afterMs) return command;
  const occurredAt = subtractShift(command.occurredAt, jump);
  if (command.kind !== "status") return { ...command, occurredAt };
  return { ...command, occurredAt, stopUntil: command.stopUntil && subtractShift(command.stopUntil, jump) };
}

function subtractShift(timestamp: string, { shiftMs }: ClockJump): string {
  return new Date(Date.parse(timestamp) - shiftMs).toISOString();
}
