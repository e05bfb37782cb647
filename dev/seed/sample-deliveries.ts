import { addHours, startOfHour } from "date-fns";

import type { ChecklistTemplateItem, Coordinate, DeliveryInput, PointInput } from "@/common/api";

import { ROUTES } from "./routes";

interface SamplePoint extends PointInput {
  /** Relative to the moment of seeding; negative for a point that was due earlier. */
  dueInHours?: number;
}

export interface SampleDelivery {
  title: string;
  code: string;
  vehiclePlate: string;
  routeLine: Coordinate[];
  points: SamplePoint[];
}

export const SAMPLE_CHECKLIST: ChecklistTemplateItem[] = [
  { label: "Tyres, lights and brakes checked", requiresPhoto: false },
  { label: "Cargo secured", requiresPhoto: true },
  { label: "CMR note on board", requiresPhoto: false },
  { label: "Driver card in the tachograph", requiresPhoto: false },
];

function createTask(name: string, [lon, lat]: Coordinate, note: string, dueInHours?: number): SamplePoint {
  return { type: "task", name, lon, lat, radiusM: 300, note, dueInHours };
}

function createPoi(name: string, [lon, lat]: Coordinate, note: string): SamplePoint {
  return { type: "poi", name, lon, lat, radiusM: 1_000, note };
}

export const SAMPLE_DELIVERIES = {
  /** Its first 10 km enter a task's, a border's and a city's radius, so a real-time drive soon shows each alert. */
  durenAntwerp: {
    title: "Düren → Antwerp",
    code: "ANT4K7M9",
    vehiclePlate: "DN-KP 412",
    routeLine: ROUTES.durenAntwerp,
    points: [
      createTask("Düren weighbridge", [6.447, 50.837], "Weigh the loaded truck and keep the ticket."),
      createPoi("Truck stop Zolder", [5.28, 50.99], "The fuel card works here."),
      createTask("Port of Antwerp, quay 730", [4.34, 51.3], "Show booking 5521 at the gate.", 4),
    ],
  },
  warsawRotterdam: {
    title: "Warsaw → Rotterdam",
    code: "WAW7K4M9",
    vehiclePlate: "WPR 4821K",
    routeLine: ROUTES.warsawRotterdam,
    points: [
      createTask("Pruszków warehouse", [20.79, 52.175], "Load 33 pallets at ramp 12."),
      createTask(
        "Großbeeren depot, gate 4",
        [13.28, 52.36],
        "Drop 6 pallets. Ring at the gate and get the CMR stamped.",
        3,
      ),
      createPoi("Secure parking Lehrte", [9.98, 52.387], "A space is booked under the plate number."),
      createTask("Rotterdam Waalhaven", [4.43, 51.878], "Unload 27 pallets at dock 9.", 23),
    ],
  },
  munichMilan: {
    title: "Munich → Milan",
    code: "MUC3T8R5",
    vehiclePlate: "M-KP 2290",
    routeLine: ROUTES.munichMilan,
    points: [
      createTask("Munich Riem terminal", [11.72, 48.14], "Collect trailer 2207."),
      createPoi("Sterzing toll station", [11.44, 46.89], "Use the lane for toll boxes."),
      createTask("Segrate distribution centre", [9.29, 45.485], "Call 30 minutes before arrival.", 3),
    ],
  },
  barcelonaLyon: {
    title: "Barcelona → Lyon",
    code: "BCN6H2W4",
    vehiclePlate: "4821 KLM",
    routeLine: ROUTES.barcelonaLyon,
    points: [
      createTask("Zona Franca cold store", [2.13, 41.33], "Set the trailer to 4 °C before loading."),
      createTask("Corbas wholesale market", [4.91, 45.67], "Hand over the temperature printout.", 17),
    ],
  },
  hamburgCopenhagen: {
    title: "Hamburg → Copenhagen",
    code: "HAM9C5X3",
    vehiclePlate: "HH-KP 731",
    routeLine: ROUTES.hamburgCopenhagen,
    points: [
      createTask("Altenwerder container terminal", [9.92, 53.505], "Check the seal number against the CMR."),
      createTask("Avedøre Holme warehouse", [12.47, 55.61], "Unload at door 3.", 8),
    ],
  },
  krakowLviv: {
    title: "Kraków → Lviv",
    code: "KRK2V7N8",
    vehiclePlate: "BC 7310 KP",
    routeLine: ROUTES.krakowLviv,
    points: [
      createTask("Rybitwy warehouse", [20.05, 50.035], "Collect the export declaration at the office."),
      createPoi("Korczowa customs terminal", [23.05, 49.958], "The customs agent is in building B."),
      createTask("Львів, склад Рясне", [23.93, 49.87], "Unload 18 generators.", 7),
    ],
  },
  parisStuttgart: {
    title: "Paris → Stuttgart",
    code: "PAR5S3G6",
    vehiclePlate: "GK-418-PT",
    routeLine: ROUTES.parisStuttgart,
    points: [
      createTask("Rungis hall D4", [2.36, 48.755], "Load 24 pallets and exchange the empty ones."),
      createTask("Stuttgart Vaihingen depot", [9.11, 48.725], "Report to goods-in.", 9),
    ],
  },
  madridValencia: {
    title: "Madrid → Valencia",
    code: "MAD8P4E2",
    vehiclePlate: "7305 MBC",
    routeLine: ROUTES.madridValencia,
    points: [
      createTask("Coslada dry port", [-3.56, 40.435], "Collect container 40 HC."),
      createTask("Riba-roja logistics park", [-0.53, 39.478], "Leave the container in row F.", 5),
    ],
  },
  pragueVienna: {
    title: "Prague → Vienna",
    code: "PRG4W9D7",
    vehiclePlate: "5AK 2741",
    routeLine: ROUTES.pragueVienna,
    points: [
      createTask("Modletice warehouse", [14.58, 49.98], "Load 20 pallets of glassware."),
      createTask("Port of Vienna, Freudenau", [16.49, 48.17], "Get the CMR signed and stamped.", 1),
    ],
  },
} satisfies Record<string, SampleDelivery>;

export function createDeliveryInput(sample: SampleDelivery, nowMs = Date.now()): DeliveryInput {
  const points = sample.points.map(({ dueInHours, ...point }) => ({
    ...point,
    dueAt: dueInHours === undefined ? null : addHours(startOfHour(nowMs), dueInHours).toISOString(),
  }));
  return { ...sample, points, checklist: SAMPLE_CHECKLIST };
}
