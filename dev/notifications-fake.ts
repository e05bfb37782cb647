import type { Clock } from "@/lib/device/clock";
import type {
  LocalNotification,
  NotificationChannel,
  NotificationService,
  NotificationTarget,
} from "@/lib/device/notifications";
import { createEmitter } from "@/lib/runtime/emitter";

export class FakeNotificationService implements NotificationService {
  /** Every notification shown at once, oldest first, including those cancelled later. */
  readonly shown: LocalNotification[] = [];
  /** By ID. */
  readonly scheduled = new Map<string, LocalNotification & { dueAtMs: number }>();
  channelNames: Partial<Record<NotificationChannel, string>> = {};
  private readonly shows = createEmitter<LocalNotification>();
  private readonly taps = createEmitter<NotificationTarget>();
  readonly onShow = this.shows.subscribe;
  readonly onTap = this.taps.subscribe;

  constructor(private readonly clock: Clock) {}

  async configureChannels(names: Record<NotificationChannel, string>): Promise<void> {
    this.channelNames = names;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    this.shown.push(notification);
    this.shows.emit(notification);
  }

  async scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void> {
    this.scheduled.set(notification.id, { ...notification, dueAtMs: this.clock.getNowMs() + delayMs });
  }

  async cancelNotification(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  tapNotification({ target }: Pick<LocalNotification, "target">): void {
    this.taps.emit(target);
  }
}
