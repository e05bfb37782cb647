import type { ReactElement } from "react";

import { Icon } from "@/components/ui/icon";

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      name={isChecked ? "check-circle" : "radio-button-unchecked"}
      color={isChecked ? "success" : "textSecondary"}
      size={30}
    />
  );
}
