import type { FormatContext } from "./format-context";

const KM_PER_MILE = 1.609344;

/** Below `shortBelow` of the main unit, a distance is given in the short unit. */
const DISTANCE_UNITS = {
  km: { shortUnit: "m", shortPerUnit: 1_000, shortBelow: 0.995 },
  mi: { shortUnit: "ft", shortPerUnit: 5_280, shortBelow: 0.1 },
} as const;

interface DistanceParts {
  value: string;
  unit: string;
}

/** For a layout that sets the number and its unit in different sizes. */
export function formatDistanceParts(context: FormatContext, distanceKm: number): DistanceParts {
  const { t, units, numberFormats } = context;
  const { shortUnit, shortPerUnit, shortBelow } = DISTANCE_UNITS[units];
  const distance = convertFromKm(context, distanceKm);
  if (distance > 0 && distance < shortBelow) {
    const roundedToTen = Math.round((distance * shortPerUnit) / 10) * 10;
    return { value: numberFormats.integer.format(roundedToTen), unit: t(`unit.${shortUnit}`) };
  }
  const numberFormat = distance < 10 ? numberFormats.decimal : numberFormats.integer;
  return { value: numberFormat.format(distance), unit: t(`unit.${units}`) };
}

export function formatDistance(context: FormatContext, distanceKm: number): string {
  const { value, unit } = formatDistanceParts(context, distanceKm);
  return joinValueAndUnit(value, unit);
}

export function formatSpeed(context: FormatContext, speedKmh: number): string {
  const value = context.numberFormats.integer.format(convertFromKm(context, speedKmh));
  return joinValueAndUnit(value, context.t(context.units === "km" ? "unit.kmh" : "unit.mph"));
}

export function formatTemperature(temperatureC: number): string {
  return joinValueAndUnit(String(Math.round(temperatureC)).replace("-", "−"), "°C");
}

export function formatPrecipitation(context: FormatContext, precipitationMmH: number): string {
  return joinValueAndUnit(context.numberFormats.decimal.format(precipitationMmH), context.t("unit.mmh"));
}

function convertFromKm({ units }: FormatContext, valueKm: number): number {
  return units === "km" ? valueKm : valueKm / KM_PER_MILE;
}

/** The no-break space keeps a number and its unit on one line. */
function joinValueAndUnit(value: string, unit: string): string {
  return `${value}\u00A0${unit}`;
}
