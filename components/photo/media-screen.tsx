import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { ThemeProvider } from "@/components/ui/theme-provider";

interface MediaScreenProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** The frame of the camera and the photo viewer, which are dark in both colour schemes. */
export function MediaScreen({ title, onClose, children }: MediaScreenProps): ReactElement {
  const { t } = useTranslation("app");
  return (
    <ThemeProvider scheme="dark">
      <Screen className="bg-scrim">
        <View className="flex-row items-center gap-3 px-4 py-2">
          <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label={t("general.close")} onPress={onClose} />
        </View>
        {children}
      </Screen>
    </ThemeProvider>
  );
}
