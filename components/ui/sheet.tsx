import { useNavigation } from "@react-navigation/native";
import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useScrollOverflow } from "@/hooks/use-scroll-overflow";

import { Footer } from "./footer";
import { IconButton } from "./icon-button";
import { type IconAppearance, IconTile } from "./icon-tile";
import { Modal } from "./modal";
import { TRANSITION_DURATION_MS } from "./motion";
import { Text } from "./text";

export interface SheetProps extends PropsWithChildren {
  title: string;
  message?: string;
  appearance: IconAppearance;
  footer?: ReactNode;
  onClose: () => void;
}

export function Sheet({ title, message, appearance, footer, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation("app");
  const insets = useSafeAreaInsets();
  const { isOverflowing, measurementProps } = useScrollOverflow();
  const navigation = useNavigation();

  // A modal would otherwise cover the screen that a tapped notification opens.
  useEffect(() => navigation.addListener("blur", () => onClose()), [navigation, onClose]);

  return (
    <Modal onClose={onClose}>
      <View className="flex-1 bg-scrim/60" style={{ paddingTop: insets.top }}>
        <Pressable
          accessible={false}
          focusable={false}
          aria-hidden
          onPress={onClose}
          className="min-h-4 grow"
        />
        <Animated.View entering={FadeInDown.duration(TRANSITION_DURATION_MS)} style={{ flexShrink: 1 }}>
          <View
            onAccessibilityEscape={onClose}
            className="-mx-px shrink rounded-t-[28px] border-x border-t border-border bg-background"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-3 pb-3 pl-4 pr-2 pt-4">
              <IconTile icon={appearance.icon} tone={appearance.tone} />
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t("general.close")} variant="plain" onPress={onClose} />
            </View>
            <ScrollView
              {...measurementProps}
              className="grow-0"
              alwaysBounceVertical={false}
              contentContainerClassName="gap-3 px-4 pb-3"
            >
              {message ? <Text tone="textSecondary">{message}</Text> : null}
              {children}
            </ScrollView>
            {footer ? <Footer hasDivider={isOverflowing}>{footer}</Footer> : null}
          </View>
        </Animated.View>
      </View>
    </Modal>
  );
}
