/** The limit of a route file, both packed and unpacked. */
export const ROUTE_FILE_MAX_MB = 10;
export const ROUTE_FILE_MAX_BYTES = ROUTE_FILE_MAX_MB * 1024 * 1024;

type RouteFileErrorCode =
  | "tooLarge"
  | "tooLargeUnpacked"
  | "unknownFormat"
  | "unknownEncoding"
  | "malformed"
  | "noGeometry"
  | "invalidCoordinate"
  | "tooManyStops";

export class RouteFileError extends Error {
  readonly code: RouteFileErrorCode;
  /** The offending value, for the user's message. */
  readonly value: string;

  constructor(code: RouteFileErrorCode, value = "") {
    super(`parse route file: ${code} ${value}`);
    this.name = "RouteFileError";
    this.code = code;
    this.value = value;
  }
}
