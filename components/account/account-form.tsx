import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { View } from "react-native";

import { ErrorBanner } from "@/components/ui/banner";
import { Button, type ButtonVariant } from "@/components/ui/button";
import { DiscardGuard } from "@/components/ui/discard-guard";
import { ScrollScreen } from "@/components/ui/scroll-screen";

import { AccountField, type AccountFieldName } from "./account-field";
import type { AccountFormState } from "./use-account-form";

interface AccountFormProps extends PropsWithChildren {
  state: AccountFormState<AccountFieldName>;
  header: ReactNode;
  /** Shown above the fields; `children` are shown below them. */
  introduction?: ReactNode;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  onSaved?: () => void;
}

export function AccountForm({
  state: { form, fields, validateField, submitForm, isPending, isSaved, formErrorText },
  header,
  introduction,
  submitLabel,
  submitVariant,
  onSaved,
  children,
}: AccountFormProps): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          {formErrorText !== null && <ErrorBanner title={formErrorText} />}
          <Button label={submitLabel} variant={submitVariant} isBusy={isPending} onPress={submitForm} />
        </>
      }
    >
      {introduction}
      <View className="gap-4">
        {fields.map(({ name, label, hint }, index) => {
          const nextField = fields[index + 1];
          return (
            <AccountField
              key={name}
              control={form.control}
              name={name}
              label={label}
              hint={hint}
              validateValue={(value) => validateField(name, value)}
              isLast={!nextField}
              onReturnKey={nextField ? () => form.setFocus(nextField.name) : submitForm}
            />
          );
        })}
      </View>
      {children}
      <DiscardGuard hasChanges={isDirty} isSaved={isSaved} onSaved={onSaved} />
    </ScrollScreen>
  );
}
