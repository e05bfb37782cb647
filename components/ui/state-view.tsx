import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { type IconAppearance, IconTile } from "./icon-tile";
import { Text } from "./text";

interface StateProps extends IconAppearance, PropsWithChildren {
  title: string;
  message: string;
}

/** An empty, error or permission state that fills the screen; `children` is its action. */
export function StateView(props: StateProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      <StateMessage {...props} />
    </ScrollView>
  );
}

/** The same state inside a container that already scrolls. */
export function StateMessage({ icon, tone, title, message, children }: StateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-6">
      <IconTile icon={icon} tone={tone} size="large" />
      <Text role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text tone="textSecondary" className="text-center">
        {message}
      </Text>
      {children ? <View className="mt-4 gap-3 self-stretch">{children}</View> : null}
    </View>
  );
}
