import { lightFormat } from "date-fns/lightFormat";
import type { ComponentProps, ReactElement, SyntheticEvent } from "react";
import { z } from "zod/v3";

import { formatTimeZone } from "@/desk/src/preferences/format-time-zone";
import type { Localization } from "@/desk/src/preferences/localization";
import { useLocalization } from "@/desk/src/preferences/localization-provider";

import { TextField } from "./fields";

/** A partly filled input reports an empty value, which would silently save no time. */
const INCOMPLETE_VALUE = "incomplete";
/** The input reads a typed "27" as the year 0027. */
const SHORT_YEAR_PREFIX = "0";

interface DateTimeFieldProps extends Omit<ComponentProps<typeof TextField>, "value" | "onChange"> {
  value: string;
  onChange(value: string): void;
}

/** An optional date and time in the browser's time zone. */
export function DateTimeField({ value, onChange, ...props }: DateTimeFieldProps): ReactElement {
  const { format } = useLocalization();
  function reportValue({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
    onChange(input.validity.badInput ? INCOMPLETE_VALUE : input.value);
  }
  return (
    <TextField
      type="datetime-local"
      hint={formatTimeZone(format)}
      max="9999-12-31T23:59"
      value={value === INCOMPLETE_VALUE ? "" : value}
      onChange={reportValue}
      onKeyUp={reportValue}
      {...props}
    />
  );
}

export function createDateTimeSchema(t: Localization["t"]): z.ZodType<string> {
  return z
    .string()
    .refine((value) => value !== INCOMPLETE_VALUE, t("field.incompleteDateTime"))
    .refine((value) => !value.startsWith(SHORT_YEAR_PREFIX), t("field.shortYear"));
}

export function parseDateTimeInput(value: string): string | null {
  return value ? new Date(value).toISOString() : null;
}

export function formatDateTimeInput(timestamp: string | null | undefined): string {
  return timestamp ? lightFormat(timestamp, "yyyy-MM-dd'T'HH:mm") : "";
}
