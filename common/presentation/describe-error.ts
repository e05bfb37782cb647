import { ApiError, ConnectionError } from "@/common/api/api-error";
import type { FormatContext } from "@/common/format/format-context";

/** The sentence that a user reads for a failed operation. */
export function describeError({ t }: Pick<FormatContext, "t">, error: unknown): string {
  if (error instanceof ConnectionError) return t("error.no_connection");
  // A newer server can send a code that this client has no text for.
  if (error instanceof ApiError) return t([`error.${error.details.code}`, "error.internal_error"]);
  return t("error.internal_error");
}
