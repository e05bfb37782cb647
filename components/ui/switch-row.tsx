import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";

import { Icon } from "./icon";
import { ListRow, type ListRowProps } from "./list-row";

interface SwitchRowProps extends Omit<ListRowProps, "trailing"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because a switch alone is smaller than a touch target. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="active:opacity-60"
    >
      <ListRow {...row} trailing={<SwitchIndicator isOn={isOn} />} />
    </Pressable>
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  return (
    <View
      className={mergeClasses(
        "w-[52px] rounded-full p-1",
        isOn ? "items-end bg-brand" : "items-start bg-textSecondary/50",
      )}
    >
      <View className="h-6 w-6 items-center justify-center rounded-full bg-onScrim">
        {isOn && <Icon name="check" color="onBrand" size={16} />}
      </View>
    </View>
  );
}
