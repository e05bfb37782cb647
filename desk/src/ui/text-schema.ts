import { z } from "zod/v3";

import type { FormatContext } from "@/common/format/format-context";

export function createTextSchema({ t }: FormatContext, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t("validation.tooLong", { max: maxLength }));
}

export function createRequiredTextSchema(format: FormatContext, maxLength: number): z.ZodString {
  return createTextSchema(format, maxLength).min(1, format.t("validation.required"));
}
