import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { SyntheticEvent } from "react";
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod/v3";

import type { ErrorCode } from "@/common/api";
import { ApiError } from "@/common/api/api-error";
import { describeError } from "@/common/presentation/describe-error";
import { useLocalization } from "@/desk/src/preferences/localization-provider";

interface SubmitFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** The field beside which a server error appears; any other error belongs to the whole form. */
  fieldsByErrorCode?: Partial<Record<ErrorCode, Path<Values>>>;
  onSubmit(values: Values): Promise<unknown>;
}

export interface Submission {
  isDirty: boolean;
  isPending: boolean;
  error: Error | null;
  submitForm(event: SyntheticEvent): void;
}

interface SubmitForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  errors: FieldErrors<Values>;
  submission: Submission;
}

/** A validated form together with the state of its request. */
export function useSubmitForm<Values extends FieldValues>({
  schema,
  defaultValues,
  fieldsByErrorCode,
  onSubmit,
}: SubmitFormOptions<Values>): SubmitForm<Values> {
  const { format } = useLocalization();
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: Values) => onSubmit(values).catch(assignErrorToField),
  });

  function assignErrorToField(cause: unknown): void {
    const fieldName = cause instanceof ApiError && fieldsByErrorCode?.[cause.details.code];
    if (!fieldName) throw cause;
    form.setError(fieldName, { message: describeError(format, cause) }, { shouldFocus: true });
  }

  function submitForm(event: SyntheticEvent): void {
    // React events bubble through a portal, so a dialog's form would also submit the page's.
    event.stopPropagation();
    void form.handleSubmit((values) => mutate(values))(event);
  }

  const { errors, isDirty } = form.formState;
  return { form, errors, submission: { isDirty, isPending, error, submitForm } };
}
