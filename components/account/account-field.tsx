import { type ReactElement, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { TextInput, type TextInputProps } from "@/components/ui/text-input";
import { useAnnouncement } from "@/hooks/use-announcement";

/** The keyboard and autofill settings of each field. */
const INPUT_PROPS = {
  displayName: { autoComplete: "name", autoCapitalize: "words" },
  email: { autoComplete: "email", textContentType: "username", inputMode: "email" },
  phone: { autoComplete: "tel", inputMode: "tel" },
  password: { autoComplete: "current-password" },
  newPassword: { autoComplete: "new-password" },
  resetCode: { autoComplete: "one-time-code", inputMode: "numeric" },
} satisfies Record<string, Partial<TextInputProps>>;

export type AccountFieldName = keyof typeof INPUT_PROPS;

interface AccountFieldProps {
  control: Control<Record<string, string>>;
  name: AccountFieldName;
  label: string;
  hint?: string;
  validateValue: (value: string) => string | undefined;
  isLast: boolean;
  onReturnKey: () => void;
}

export function AccountField({
  control,
  name,
  label,
  hint,
  validateValue,
  isLast,
  onReturnKey,
}: AccountFieldProps): ReactElement {
  const { t } = useTranslation("app");
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: validateValue } });
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = name === "password" || name === "newPassword";
  const helpText = error?.message ?? hint;
  useAnnouncement(error?.message);

  return (
    <View className="gap-1.5">
      <Text variant="secondaryLabel" aria-hidden>
        {label}
      </Text>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={error !== undefined}
        autoCapitalize="none"
        autoCorrect={false}
        secureTextEntry={isPassword && !isRevealed}
        returnKeyType={isLast ? "go" : "next"}
        submitBehavior={isLast ? "blurAndSubmit" : "submit"}
        onSubmitEditing={() => onReturnKey()}
        {...INPUT_PROPS[name]}
        trailing={
          isPassword && (
            <IconButton
              icon={isRevealed ? "visibility-off" : "visibility"}
              label={t(isRevealed ? "field.hidePassword" : "field.showPassword")}
              variant="plain"
              onPress={() => setIsRevealed(!isRevealed)}
              className="mr-1"
            />
          )
        }
      />
      {helpText ? (
        <Text variant="secondary" tone={error ? "danger" : "textSecondary"}>
          {helpText}
        </Text>
      ) : null}
    </View>
  );
}
