import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ComponentProps, ReactElement } from "react";

import { useTheme } from "@/hooks/use-theme";
import type { ColorToken } from "@/theme.config";

export type IconName = ComponentProps<typeof MaterialIcons>["name"];

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

/** Hidden from screen readers: the text or control around it carries the meaning. */
export function Icon({ name, color = "text", size = 24 }: IconProps): ReactElement {
  const { palette } = useTheme();
  return <MaterialIcons name={name} color={palette[color]} size={size} aria-hidden />;
}
