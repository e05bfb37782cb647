import { parse } from "csv-parse/sync";
import { parseISO } from "date-fns/parseISO";

import type { DeviceLocation } from "@/lib/device/location";

/** By lower-case column name. */
type Cells = Partial<Record<string, string>>;

const REQUIRED_COLUMNS = ["at", "lat", "lon"];
const UNKNOWN_VALUE_PATTERN = /^(|-|#?n\/?a|nan|null|none)$/i;
const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d(:?\d\d)?)?$/;

/** Reads the columns at, lat and lon, and the optional speedKmh, heading and accuracyM. */
export function parseCsvTrace(text: string): DeviceLocation[] {
  const lines = text.split(/\r\n|\r|\n/);
  const headerIndex = lines.findIndex((line) => {
    const words = line.toLowerCase().split(/\W+/);
    return REQUIRED_COLUMNS.every((column) => words.includes(column));
  });
  const delimiter = lines[headerIndex]?.match(/[,;\t|]/)?.[0];
  if (!delimiter) throw new Error(`no header line has the columns ${REQUIRED_COLUMNS.join(", ")}`);

  return parse<DeviceLocation, Cells>(lines.join("\n"), {
    delimiter,
    fromLine: headerIndex + 1,
    columns: (header: string[]) => header.map((name) => name.toLowerCase().replace(/[\s_]/g, "")),
    comment: "#",
    comment_no_infix: true,
    trim: true,
    relaxColumnCountLess: true,
    skipEmptyLines: true,
    skipRecordsWithEmptyValues: true,
    onRecord: (cells, { lines: lineNumber }) => parseLocation(cells, lineNumber),
  });
}

function parseLocation(cells: Cells, lineNumber: number): DeviceLocation {
  function rejectCell(column: string, expected: string): never {
    throw new Error(
      `line ${lineNumber}: ${column} is "${cells[column.toLowerCase()] ?? ""}", expected ${expected}`,
    );
  }

  function parseNumber(column: string): number | null {
    const text = (cells[column.toLowerCase()] ?? "").trim().replace(",", ".").replace("−", "-");
    if (UNKNOWN_VALUE_PATTERN.test(text)) return null;
    return NUMBER_PATTERN.test(text) ? Number(text) : rejectCell(column, "a number");
  }

  function parseDegrees(column: string, limit: number): number {
    const degrees = parseNumber(column);
    return degrees !== null && Math.abs(degrees) <= limit
      ? degrees
      : rejectCell(column, `-${limit} to ${limit}`);
  }

  const { at = "" } = cells;
  const timestampMs = TIME_PATTERN.test(at) ? parseISO(at).getTime() : NaN;
  if (Number.isNaN(timestampMs)) rejectCell("at", "an ISO 8601 time such as 2027-01-09T14:30:05Z");
  return {
    timestampMs,
    lat: parseDegrees("lat", 90),
    lon: parseDegrees("lon", 180),
    speedKmh: parseNumber("speedKmh"),
    heading: parseNumber("heading"),
    accuracyM: parseNumber("accuracyM"),
  };
}
