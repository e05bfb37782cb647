import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";
import { TONE_CLASSES } from "@/common/presentation/tones";
import { useAnnouncement } from "@/hooks/use-announcement";

import { Icon } from "./icon";
import type { IconAppearance } from "./icon-tile";
import { Text } from "./text";

const DENSITY_CLASSES = {
  dense: "min-h-12 py-[3px]",
  regular: "min-h-12 py-2.5",
  roomy: "min-h-16 py-2.5",
} as const;

export interface BannerProps extends IconAppearance {
  title: string;
  /** It follows the title on one line where both fit, and starts a new line otherwise. */
  message?: string | null;
  density?: keyof typeof DENSITY_CLASSES;
  trailing?: ReactNode;
}

/** The tint lies on an opaque surface, so that the banner is readable over the map. */
export function Banner({
  icon,
  tone,
  title,
  message,
  density = "regular",
  trailing,
}: BannerProps): ReactElement {
  const { tint, border } = TONE_CLASSES[tone];
  return (
    <View className="rounded-tile bg-surface">
      <View
        className={mergeClasses(
          "flex-row items-center gap-2.5 rounded-tile border px-3",
          DENSITY_CLASSES[density],
          tint,
          border,
        )}
      >
        <Icon name={icon} color={tone} size={22} />
        <View className="flex-1 flex-row flex-wrap gap-x-1">
          <Text variant="secondaryLabel" className="shrink font-bold">
            {title}
          </Text>
          {message ? (
            <Text variant="secondary" className="shrink text-text">
              {message}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
    </View>
  );
}

export interface ActionBannerProps extends Omit<BannerProps, "trailing"> {
  onPress: () => void;
  /** Without one, a chevron shows that the banner opens something. */
  actionLabel?: string;
}

export function ActionBanner({ onPress, actionLabel, ...banner }: ActionBannerProps): ReactElement {
  const trailing = actionLabel ? (
    <Text variant="secondaryLabel" tone={banner.tone} className="font-bold">
      {actionLabel}
    </Text>
  ) : (
    <Icon name="chevron-right" color={banner.tone} />
  );
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-70">
      <Banner {...banner} trailing={trailing} />
    </Pressable>
  );
}

export function ErrorBanner({ title, message }: Pick<BannerProps, "title" | "message">): ReactElement {
  useAnnouncement(title);
  return (
    <View accessible role="alert">
      <Banner icon="error" tone="danger" title={title} message={message} />
    </View>
  );
}
