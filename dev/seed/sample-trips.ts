import type { MessageCommand } from "@/common/api";
import { TRUCK_SPEED_KMH } from "@/dev/simulated-truck";
import type { StatusChangeRequest } from "@/lib/delivery/delivery-actions";
import type { BatteryState } from "@/lib/device/battery";

import { type Account, SAMPLE_PASSWORD } from "./accounts";
import type { PhotoSubject } from "./photo-drawings";
import { SAMPLE_DELIVERIES, type SampleDelivery } from "./sample-deliveries";

type MessageContent = { text?: string } & Pick<MessageCommand, "phraseKey">;

export type TripStep =
  | { action: "drive"; distanceKm: number }
  | { action: "park"; minutes: number }
  | { action: "completeTask" }
  | ({ action: "changeStatus"; photo?: PhotoSubject } & StatusChangeRequest)
  | ({ action: "sendMessage"; photo?: PhotoSubject } & MessageContent)
  | ({ action: "receiveMessage" } & MessageContent);

export interface SampleTrip {
  delivery: SampleDelivery;
  driver: Account;
  /** What has happened between Start and the moment of seeding. */
  steps: TripStep[];
  /** The truck's speed and the phone's battery from that moment on. */
  liveSpeedKmh: number;
  battery?: BatteryState;
}

/** The numbers lie in a range that is reserved for fiction. */
function createDriver(emailName: string, displayName: string, phoneExtension: number): Account {
  const phone = `+49 30 23125 ${phoneExtension}`;
  return { email: `${emailName}@kilopost.test`, password: SAMPLE_PASSWORD, displayName, phone };
}

const LOADING: TripStep[] = [{ action: "park", minutes: 25 }, { action: "completeTask" }];

export const SAMPLE_TRIPS: SampleTrip[] = [
  {
    delivery: SAMPLE_DELIVERIES.pragueVienna,
    driver: createDriver("petr", "Petr Novák", 102),
    liveSpeedKmh: 0,
    steps: [
      ...LOADING,
      { action: "drive", distanceKm: 170 },
      { action: "changeStatus", to: "STOPPED", stopReason: "fuel" },
      { action: "park", minutes: 20 },
      { action: "changeStatus", to: "IN_TRANSIT" },
      { action: "drive", distanceKm: 120 },
      { action: "park", minutes: 35 },
      { action: "completeTask" },
      { action: "sendMessage", text: "Signed with no reservations.", photo: "document" },
      { action: "receiveMessage", phraseKey: "thanks" },
      { action: "changeStatus", to: "UNLOADED", note: "20 pallets, no damage", photo: "document" },
    ],
  },
  {
    delivery: SAMPLE_DELIVERIES.barcelonaLyon,
    driver: createDriver("lucia", "Lucía Fernández", 103),
    liveSpeedKmh: 0,
    steps: [
      ...LOADING,
      { action: "drive", distanceKm: 290 },
      { action: "changeStatus", to: "STOPPED", stopReason: "rest", stopDurationMinutes: 660 },
      { action: "park", minutes: 95 },
    ],
  },
  {
    delivery: SAMPLE_DELIVERIES.krakowLviv,
    driver: createDriver("oleh", "Олег Шевчук", 104),
    liveSpeedKmh: 0,
    steps: [
      ...LOADING,
      { action: "drive", distanceKm: 224 },
      { action: "changeStatus", to: "BORDER_CROSSING", note: "About 40 trucks ahead" },
      { action: "sendMessage", phraseKey: "border_queue" },
      { action: "park", minutes: 70 },
      { action: "receiveMessage", phraseKey: "customer_informed" },
    ],
  },
  {
    delivery: SAMPLE_DELIVERIES.madridValencia,
    driver: createDriver("javier", "Javier Ortega", 105),
    liveSpeedKmh: TRUCK_SPEED_KMH,
    steps: [
      ...LOADING,
      { action: "receiveMessage", phraseKey: "drive_safely" },
      { action: "drive", distanceKm: 70 },
    ],
  },
  {
    delivery: SAMPLE_DELIVERIES.munichMilan,
    driver: createDriver("stefan", "Stefan Huber", 106),
    liveSpeedKmh: 30,
    steps: [
      ...LOADING,
      { action: "drive", distanceKm: 165 },
      { action: "changeStatus", to: "DELAYED", note: "One lane closed before the Brenner Pass" },
      { action: "sendMessage", phraseKey: "traffic_jam" },
      { action: "park", minutes: 15 },
    ],
  },
  {
    delivery: SAMPLE_DELIVERIES.warsawRotterdam,
    driver: createDriver("tomasz", "Tomasz Wiśniewski", 107),
    liveSpeedKmh: TRUCK_SPEED_KMH,
    steps: [
      ...LOADING,
      { action: "drive", distanceKm: 320 },
      { action: "changeStatus", to: "STOPPED", stopReason: "break", stopDurationMinutes: 45 },
      { action: "receiveMessage", text: "Use gate 4 in Großbeeren, gate 2 is closed." },
      { action: "receiveMessage", phraseKey: "send_documents_photo" },
      { action: "park", minutes: 45 },
      { action: "sendMessage", photo: "document" },
      { action: "changeStatus", to: "IN_TRANSIT" },
      { action: "receiveMessage", phraseKey: "thanks" },
      { action: "drive", distanceKm: 85 },
    ],
  },
  {
    delivery: SAMPLE_DELIVERIES.parisStuttgart,
    driver: createDriver("camille", "Camille Moreau", 108),
    liveSpeedKmh: 0,
    steps: [...LOADING, { action: "drive", distanceKm: 215 }, { action: "park", minutes: 55 }],
  },
  {
    delivery: SAMPLE_DELIVERIES.hamburgCopenhagen,
    driver: createDriver("jonas", "Jonas Petersen", 109),
    liveSpeedKmh: 0,
    battery: { batteryPercent: 12, charging: false },
    steps: [
      ...LOADING,
      { action: "drive", distanceKm: 195 },
      { action: "changeStatus", to: "PROBLEM", note: "Flat tyre on the trailer", photo: "tyre" },
      { action: "park", minutes: 5 },
      { action: "receiveMessage", text: "The tyre service is on its way. Are you off the road?" },
      { action: "park", minutes: 10 },
      { action: "sendMessage", text: "Yes, in a lay-by on the E45. The cargo is fine." },
    ],
  },
];
