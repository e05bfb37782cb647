// The v3 entry point, because the default one adds every zod locale to the phone bundle.
import { z } from "zod/v3";

import {
  countCharacters,
  NAME_MAX_LENGTH,
  PASSWORD_MAX_BYTES,
  PASSWORD_MIN_LENGTH,
  PHONE_MAX_LENGTH,
} from "@/common/api/input-limits";
import type { FormatContext } from "@/common/format/format-context";

type AccountFields = Record<
  "email" | "password" | "newPassword" | "displayName" | "phone" | "resetCode",
  z.ZodType<string>
>;

const PHONE_PATTERN = /^(\(?\+?[\d\s()./-]{5,})?$/;
const RESET_CODE_PATTERN = /^(\d[\s-]*){8}$/;

/** The field schemas of every account form, with translated messages. */
export function createAccountFields({ t }: Pick<FormatContext, "t">): AccountFields {
  return {
    email: z
      .string()
      .trim()
      .min(1, t("validation.required"))
      .regex(/^[^\s@]+@[^\s@]+$/, t("error.email_invalid")),
    password: z.string().min(1, t("validation.required")),
    newPassword: z
      .string()
      .refine(
        (password) => countCharacters(password) >= PASSWORD_MIN_LENGTH,
        t("validation.tooShort", { min: PASSWORD_MIN_LENGTH }),
      )
      .refine(
        (password) => new TextEncoder().encode(password).length <= PASSWORD_MAX_BYTES,
        t("error.password_too_long"),
      ),
    displayName: z
      .string()
      .trim()
      .min(1, t("validation.required"))
      .max(NAME_MAX_LENGTH, t("validation.tooLong", { max: NAME_MAX_LENGTH })),
    phone: z
      .string()
      .trim()
      .max(PHONE_MAX_LENGTH, t("error.phone_invalid"))
      .regex(PHONE_PATTERN, t("error.phone_invalid")),
    resetCode: z.string().trim().regex(RESET_CODE_PATTERN, t("validation.resetCode")),
  };
}
