const CODE_PATTERN = /^[A-Z0-9]{6,12}$/;

/** Removes spaces and hyphens, including the typographic dashes that mail and chat programs substitute. */
export function normalizeDeliveryCode(input: string): string {
  return input.replace(/[\s\u2010-\u2015-]/g, "").toUpperCase();
}

export function isValidDeliveryCode(input: string): boolean {
  return CODE_PATTERN.test(normalizeDeliveryCode(input));
}

export function createJoinLink(code: string): string {
  return `kilopost://join/${code}`;
}

/** Returns the code of a join link, or null for any other text. */
export function parseJoinLink(link: string): string | null {
  const code = /^kilopost:\/\/join\/([^/?#]+)\/?$/i.exec(link.trim())?.[1];
  return code && isValidDeliveryCode(code) ? normalizeDeliveryCode(code) : null;
}
