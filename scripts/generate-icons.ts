import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { BRAND_MARK } from "@/common/presentation/brand-mark";
import { getPalette } from "@/theme.config";

interface IconDrawing {
  sizePx: number;
  /** SVG elements in the mark's view box. */
  content: string;
}

const ROOT_DIRECTORY = path.resolve(__dirname, "..");
const { size, tileRadius, stonePath, arrowPath } = BRAND_MARK;
const center = size / 2;
const { brand, onBrand, onScrim, success, textSecondary } = getPalette("light");

/** The arrow is a hole, so that the shape also works where Android keeps only the alpha channel. */
function drawStone(color: string, scale = 1): string {
  const offset = center * (1 - scale);
  return `<path d="${stonePath}${arrowPath}" fill="${color}" fill-rule="evenodd" transform="translate(${offset} ${offset}) scale(${scale})"/>`;
}

function drawTile(radius: number): string {
  return `<rect width="${size}" height="${size}" rx="${radius}" fill="${brand}"/>${drawStone(onBrand)}`;
}

function drawDisc(radius: number, color: string, outlineWidth: number): string {
  return `<circle cx="${center}" cy="${center}" r="${radius}" fill="${color}" stroke="${onScrim}" stroke-width="${outlineWidth}"/>`;
}

function drawFlag(color: string): string {
  return `<path d="M16 13h18l-4 6.5 4 6.5H19.5v10H16z" fill="${color}"/>`;
}

const TRUCK_DISC = `<g opacity="0.22">${drawDisc(center, brand, 0)}</g>${drawDisc(13.5, brand, 3)}`;

const APP_ICONS: Record<string, IconDrawing> = {
  icon: { sizePx: 1024, content: drawTile(0) },
  // Android shows the middle two thirds of an adaptive icon.
  "adaptive-icon": { sizePx: 1024, content: drawStone(onBrand, 2 / 3) },
  "notification-icon": { sizePx: 96, content: drawStone(onScrim, 1.5) },
  "splash-icon": { sizePx: 1024, content: drawTile(tileRadius) },
};

const MAP_MARKERS: Record<string, IconDrawing> = {
  truck: { sizePx: 52, content: `${TRUCK_DISC}${drawDisc(4, onBrand, 0)}` },
  "truck-with-heading": {
    sizePx: 52,
    content: `${TRUCK_DISC}<path d="M24 15.5l6.5 15-6.5-3.5-6.5 3.5z" fill="${onBrand}"/>`,
  },
  point: { sizePx: 26, content: `${drawDisc(21, onBrand, 4)}${drawFlag(brand)}` },
  "next-point": { sizePx: 34, content: `${drawDisc(21, brand, 4)}${drawFlag(onBrand)}` },
  "done-point": {
    sizePx: 26,
    content: `${drawDisc(21, success, 4)}<path d="M14 25l7 7 13-14" fill="none" stroke="${onScrim}" stroke-width="5"/>`,
  },
  "generated-point": { sizePx: 12, content: drawDisc(19, textSecondary, 9) },
};

const DENSITY_SUFFIXES = { "": 1, "@2x": 2, "@3x": 3 };

function createSvg({ sizePx, content }: IconDrawing): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${size} ${size}">${content}</svg>\n`;
}

async function writeAsset(relativePath: string, content: string | Buffer): Promise<void> {
  const filePath = path.join(ROOT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

async function writePng(name: string, drawing: IconDrawing): Promise<void> {
  await writeAsset(
    `assets/${name}.png`,
    await sharp(Buffer.from(createSvg(drawing)))
      .png()
      .toBuffer(),
  );
}

async function main(): Promise<void> {
  for (const [name, drawing] of Object.entries(APP_ICONS)) await writePng(name, drawing);
  for (const [name, { sizePx, content }] of Object.entries(MAP_MARKERS)) {
    for (const [suffix, density] of Object.entries(DENSITY_SUFFIXES)) {
      await writePng(`map/${name}${suffix}`, { sizePx: sizePx * density, content });
    }
  }
  await writeAsset("desk/public/favicon.svg", createSvg({ sizePx: size, content: drawTile(tileRadius) }));
}

void main();
