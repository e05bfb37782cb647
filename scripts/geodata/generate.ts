import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { selectMajorCities } from "./cities";
import { readCountryRings } from "./countries";
import { encodeRings } from "./ring-encoding";

const REPOSITORY_ROOT = path.resolve(__dirname, "../..");

function writeOutputFile(relativePath: string, content: string | Uint8Array): void {
  const outputPath = path.join(REPOSITORY_ROOT, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
}

/** One element a line, so that a data update gives a readable diff. */
function serializeArray(elements: object[]): string {
  return `[\n${elements.map((element) => JSON.stringify(element)).join(",\n")}\n]\n`;
}

const citiesJson = serializeArray(selectMajorCities());
writeOutputFile("common/geodata/generated/cities.json", citiesJson);
// go:embed reads only files inside the package directory.
writeOutputFile("server/internal/routepoint/generated/cities.json", citiesJson);
writeOutputFile("server/internal/routepoint/generated/countries.bin", encodeRings(readCountryRings()));
