import { type ComponentProps, type ReactElement, useState } from "react";
import { MdVisibility, MdVisibilityOff } from "react-icons/md";

import { PASSWORD_MIN_LENGTH } from "@/common/api/input-limits";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { IconButton } from "@/desk/src/ui/button";
import { TextField } from "@/desk/src/ui/fields";

export function NewPasswordField(props: Omit<ComponentProps<typeof TextField>, "label">): ReactElement {
  const { t, format } = useLocalization();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <div className="relative [&_input]:pr-10">
      <TextField
        label={t("field.newPassword")}
        hint={format.t("validation.tooShort", { min: PASSWORD_MIN_LENGTH })}
        type={isVisible ? "text" : "password"}
        autoComplete="new-password"
        {...props}
      />
      <IconButton
        size="small"
        variant="ghost"
        icon={isVisible ? MdVisibilityOff : MdVisibility}
        label={t("field.showPassword")}
        aria-pressed={isVisible}
        className="absolute right-1 top-[30px]"
        onClick={() => setIsVisible(!isVisible)}
      />
    </div>
  );
}
