import type { ErrorCode } from "@/common/api";
import { ApiError } from "@/common/api/api-error";

/** A refusal that the phone decides without the server, in the form that screens already translate. */
export function createLocalError(code: ErrorCode, detail: string, status = 409): ApiError {
  return new ApiError({ type: "about:blank", title: code, status, code, detail });
}
