import { randomUUID } from "node:crypto";

import { type Delivery, type DeliveryInput, type MessageCommand, sendMessage } from "@/common/api";
import { HOUR_MS, MINUTE_MS } from "@/constants/time";
import { createDeliveryInput, SAMPLE_DELIVERIES } from "@/dev/seed/sample-deliveries";
import { createTestDelivery, createTestDriver, type SignedInUser } from "@/tests/support/api";

import type { Phone } from "./phone";

const DRIVING_SPEED_KMH = 80;

export const SAMPLE_DELIVERY = createDeliveryInput(SAMPLE_DELIVERIES.warsawRotterdam);
/** On the sample route, just inside the radius of the German border. */
export const BORDER_APPROACH_KM = 426;
export const LONG_NAME = "Logistikzentrum Berlin-Brandenburg Süd, Wareneingangsabfertigung Tiefkühlhalle 12";
export const LONG_NOTE =
  "Report to the gatehouse with both copies of the CMR note, wait in the marked lane until your number is called, and do not open the trailer before the customs officer has checked the seal.";

/** Brings the phone and the server into the states of a delivery. */
export class Scenario {
  constructor(
    private readonly phone: Phone,
    private readonly operator: SignedInUser,
    private readonly serverUrl: string,
  ) {}

  async signInDriver(): Promise<SignedInUser> {
    const driver = await createTestDriver(this.serverUrl, { email: "marek@kilopost.test" });
    await this.phone.preview.evaluate(
      (preview, { email, password }) => preview.signIn({ email, password }),
      driver.account,
    );
    return driver;
  }

  async joinDelivery(input: Partial<DeliveryInput> = SAMPLE_DELIVERY): Promise<Delivery> {
    await this.signInDriver();
    const delivery = await createTestDelivery(this.operator, input);
    await this.phone.preview.evaluate(
      ({ services }, code) => services.delivery.joinDelivery(code),
      delivery.code,
    );
    return delivery;
  }

  /** Starts so long ago that driving `distanceKm` and parking `parkedMinutes` end at the present. */
  async startDelivery(
    input: Partial<DeliveryInput>,
    { distanceKm = 0, parkedMinutes = 0 } = {},
  ): Promise<Delivery> {
    const lagMs = Math.round((distanceKm / DRIVING_SPEED_KMH) * HOUR_MS + parkedMinutes * MINUTE_MS);
    await this.phone.preview.evaluate(({ truck }, value) => truck.rewindClock(value), lagMs);
    await this.signInDriver();
    const delivery = await createTestDelivery(this.operator, input);
    await this.phone.preview.evaluate((preview, code) => preview.startDelivery(code), delivery.code);
    return delivery;
  }

  /** The sample delivery with its first task done and an ice warning, approaching the German border. */
  async driveToBorder(): Promise<Delivery> {
    const delivery = await this.startDelivery(SAMPLE_DELIVERY, { distanceKm: BORDER_APPROACH_KM });
    await this.markFirstTaskDone(delivery);
    await this.driveDistance(BORDER_APPROACH_KM);
    await this.phone.preview.evaluate((preview) => preview.setWeather("ice_risk"));
    return delivery;
  }

  markFirstTaskDone({ points }: Delivery, isDone = true): Promise<void> {
    const { id } = points.find(({ type }) => type === "task")!;
    return this.phone.preview.evaluate(
      ({ services }, point) => services.delivery.setPointDone(point.id, point.isDone),
      { id, isDone },
    );
  }

  async driveDistance(distanceKm: number): Promise<void> {
    await this.phone.preview.evaluate(
      ({ truck }, drive) => truck.skipDistance(drive.distanceKm, drive.speedKmh),
      { distanceKm, speedKmh: DRIVING_SPEED_KMH },
    );
    await this.phone.sendNow();
  }

  parkTruck(minutes: number): Promise<void> {
    return this.phone.preview.evaluate(
      ({ truck }, durationMs) => truck.skipTime(durationMs),
      minutes * MINUTE_MS,
    );
  }

  async sendOperatorMessage({ id }: Delivery, content: Partial<MessageCommand>): Promise<number> {
    const { data } = await sendMessage({
      client: this.operator.client,
      path: { id },
      body: { clientId: randomUUID(), ...content },
    });
    return data.sequence;
  }
}
