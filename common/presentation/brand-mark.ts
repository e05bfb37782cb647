/** The Kilopost mark in a 48 × 48 view box: a kilometre stone with an arrow, on a rounded tile. */
export const BRAND_MARK = {
  size: 48,
  tileRadius: 14,
  stonePath: "M14 20a10 10 0 0 1 20 0v16.5a1.5 1.5 0 0 1-1.5 1.5h-17a1.5 1.5 0 0 1-1.5-1.5z",
  arrowPath: "M24 18.5l5.5 12.5-5.5-3-5.5 3z",
} as const;
