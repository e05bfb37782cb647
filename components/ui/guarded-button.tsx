import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, type ButtonProps } from "./button";
import { Text } from "./text";

interface GuardedButtonProps extends Omit<ButtonProps, "isDisabled"> {
  /** What is missing. While there is a reason, it shows above the button and disables it. */
  disabledReason: string | null;
}

export function GuardedButton({ disabledReason, ...button }: GuardedButtonProps): ReactElement {
  return (
    <View className="gap-2">
      {disabledReason !== null && (
        <Text variant="secondary" className="text-center">
          {disabledReason}
        </Text>
      )}
      <Button {...button} isDisabled={disabledReason !== null} />
    </View>
  );
}
