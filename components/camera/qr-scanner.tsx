import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { parseJoinLink } from "@/common/delivery/delivery-code";
import { MediaScreen } from "@/components/photo/media-screen";
import { Banner, ErrorBanner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Modal } from "@/components/ui/modal";

import { Viewfinder } from "./viewfinder";

interface QrScannerProps {
  /** Called once, with the delivery code. */
  onCode: (code: string) => void;
  onClose: () => void;
}

export function QrScanner({ onCode, onClose }: QrScannerProps): ReactElement {
  const { t } = useTranslation("app");
  const hasReportedCode = useRef(false);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);

  function handleQrCode(text: string): void {
    const code = parseJoinLink(text);
    if (code === null) return setHasSeenOtherCode(true);
    if (hasReportedCode.current) return;
    hasReportedCode.current = true;
    onCode(code);
  }

  return (
    <Modal onClose={onClose}>
      <MediaScreen title={t("codeEntry.scan")} onClose={onClose}>
        <Viewfinder onQrCode={handleQrCode}>
          <View className="absolute inset-0 items-center justify-center">
            <View className="h-56 w-56 rounded-[28px] border-4 border-brand" />
          </View>
          <View className="absolute bottom-4 left-4 right-4">
            {hasSeenOtherCode ? (
              <ErrorBanner title={t("scanner.otherCode")} />
            ) : (
              <Banner icon="qr-code-2" tone="brandText" title={t("scanner.instruction")} />
            )}
          </View>
        </Viewfinder>
        <Button
          label={t("scanner.typeInstead")}
          icon="keyboard"
          variant="secondary"
          className="m-4"
          onPress={onClose}
        />
      </MediaScreen>
    </Modal>
  );
}
