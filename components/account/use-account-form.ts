import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ErrorCode } from "@/common/api";
import { ApiError } from "@/common/api/api-error";
import { createAccountFields } from "@/common/forms/account-fields";
import { describeError } from "@/common/presentation/describe-error";
import { useAction } from "@/hooks/use-action";

import type { AccountFieldName } from "./account-field";

const FIELD_BY_ERROR_CODE: Partial<Record<ErrorCode, AccountFieldName>> = {
  email_invalid: "email",
  email_taken: "email",
  phone_invalid: "phone",
  wrong_password: "password",
  password_too_long: "newPassword",
  reset_code_invalid: "resetCode",
};

export interface AccountFormState<Name extends AccountFieldName> {
  form: UseFormReturn<Record<string, string>>;
  fields: readonly FieldDefinition<Name>[];
  /** Returns the error message for an invalid `value`. */
  validateField: (name: AccountFieldName, value: string) => string | undefined;
  submitForm: () => void;
  isPending: boolean;
  isSaved: boolean;
  /** A failure that belongs to no single field. */
  formErrorText: string | null;
}

interface FieldDefinition<Name extends AccountFieldName> {
  name: Name;
  label: string;
  hint?: string;
  defaultValue?: string | null;
}

/** Validates `fields` with the shared schemas, and puts a server error beside the field that caused it. */
export function useAccountForm<Name extends AccountFieldName>(
  fields: readonly FieldDefinition<Name>[],
  saveValues: (values: Record<Name, string>) => Promise<unknown>,
): AccountFormState<Name> {
  const { t } = useTranslation();
  const schemas = createAccountFields({ t });
  const form = useForm<Record<string, string>>({
    defaultValues: Object.fromEntries(fields.map(({ name, defaultValue }) => [name, defaultValue ?? ""])),
  });
  const save = useAction<Record<string, string>>(saveValues, {
    successFeedback: "success",
    hasInlineError: true,
  });

  function findInvalidField(error: Error | null): string | undefined {
    if (!(error instanceof ApiError)) return undefined;
    return fields.find(({ name }) => name === FIELD_BY_ERROR_CODE[error.details.code])?.name;
  }

  function showFieldError(error: Error): void {
    const name = findInvalidField(error);
    if (name) form.setError(name, { message: describeError({ t }, error) }, { shouldFocus: true });
  }

  function saveParsedValues(values: Record<string, string>): void {
    const entries = fields.map(({ name }) => [name, schemas[name].parse(values[name])]);
    save.mutate(Object.fromEntries(entries), { onError: showFieldError });
  }

  function submitForm(): void {
    if (!save.isPending) void form.handleSubmit(saveParsedValues)();
  }

  return {
    form,
    fields,
    validateField: (name, value) => schemas[name].safeParse(value).error?.issues[0]?.message,
    submitForm,
    isPending: save.isPending,
    isSaved: save.isSuccess,
    formErrorText: findInvalidField(save.error) ? null : save.errorText,
  };
}
