import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Banner } from "@/components/ui/banner";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";

interface LocationDisclosureSheetProps {
  onAccept: () => void;
  onClose: () => void;
}

export function LocationDisclosureSheet({ onAccept, onClose }: LocationDisclosureSheetProps): ReactElement {
  const { t } = useTranslation("app");
  return (
    <ConfirmationSheet
      appearance={{ icon: "my-location", tone: "brandText" }}
      title={t("disclosure.title")}
      message={t("disclosure.message")}
      confirmButton={{ label: t("disclosure.accept"), onPress: onAccept }}
      cancelLabel={t("disclosure.decline")}
      onClose={onClose}
    >
      <Banner
        icon="touch-app"
        tone="info"
        title={t(Platform.OS === "android" ? "disclosure.androidInstruction" : "disclosure.iosInstruction")}
      />
    </ConfirmationSheet>
  );
}
