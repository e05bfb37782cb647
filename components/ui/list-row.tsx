import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "./icon";
import { type IconAppearance, IconTile } from "./icon-tile";
import { Text } from "./text";

export interface ListRowProps {
  title: string;
  detail?: string | null;
  appearance?: IconAppearance;
  trailing?: ReactNode;
  /** Limits the title and the detail, each to this many lines. */
  numberOfLines?: number;
}

export function ListRow({ title, detail, appearance, trailing, numberOfLines }: ListRowProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-3 py-3">
      {appearance && <IconTile icon={appearance.icon} tone={appearance.tone} />}
      <View className="flex-1">
        <Text variant="label" numberOfLines={numberOfLines}>
          {title}
        </Text>
        {detail ? (
          <Text variant="secondary" numberOfLines={numberOfLines}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

/** A row that opens a screen or sheet. */
export function LinkRow({ onPress, ...row }: ListRowProps & { onPress: () => void }): ReactElement {
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-60">
      <ListRow trailing={<Icon name="chevron-right" color="textSecondary" />} {...row} />
    </Pressable>
  );
}

/** A label with its value at the other edge. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="min-h-12 flex-row items-center justify-between gap-4 py-3">
      <Text variant="secondary" className="max-w-[60%]">
        {label}
      </Text>
      <Text variant="label" className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}
