import type { ReactElement } from "react";
import { Pressable, Switch, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";

import { ListRow, type ListRowProps } from "./list-row";

interface SwitchRowProps extends Omit<ListRowProps, "trailing"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because the switch alone is smaller than a touch target. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactElement {
  const { palette } = useTheme();
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="active:opacity-60"
    >
      <ListRow
        {...row}
        trailing={
          <View aria-hidden pointerEvents="none">
            <Switch
              value={isOn}
              trackColor={{ false: palette.mapBorder, true: palette.brand }}
              thumbColor={palette.onScrim}
            />
          </View>
        }
      />
    </Pressable>
  );
}
