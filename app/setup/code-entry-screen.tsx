import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { mergeClasses } from "@/common/presentation/merge-classes";
import { QrScanner } from "@/components/camera/qr-scanner";
import { JoinLinkSheet } from "@/components/join/join-link-sheet";
import { useJoinForm } from "@/components/join/use-join-form";
import { UnsentDataBanner } from "@/components/notices/unsent-data-banner";
import { ErrorBanner } from "@/components/ui/banner";
import { BrandHeader } from "@/components/ui/brand-header";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { ScreenTitle } from "@/components/ui/screen-header";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { TextInput } from "@/components/ui/text-input";

/** Keeps the field's error and the Join button, which follow the field, above the keyboard. */
const JOIN_BUTTON_CLEARANCE_DP = 190;
const LARGE_CODE_MAX_LENGTH = 9;

export function CodeEntryScreen({ navigation }: ScreenProps<"CodeEntry">): ReactElement {
  const { t } = useTranslation("app");
  const { code, changeCode, submitCode, isPending, failure } = useJoinForm();
  const [isScannerOpen, setIsScannerOpen] = useState(false);

  return (
    <ScrollScreen
      keyboardClearanceDp={JOIN_BUTTON_CLEARANCE_DP}
      contentClassName="pt-4"
      header={
        <BrandHeader>
          <IconButton
            icon="settings"
            label={t("settings.title")}
            onPress={() => navigation.navigate("StandaloneSettings")}
          />
        </BrandHeader>
      }
    >
      <ScreenTitle title={t("codeEntry.title")} subtitle={t("codeEntry.subtitle")} />
      <TextInput
        aria-label={t("codeEntry.field")}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
        isInvalid={failure?.isCodeAtFault}
        placeholder="– – – – – –"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
        maxFontSizeMultiplier={1.15}
        className={mergeClasses(
          "min-h-20 px-2 text-center font-extrabold",
          code.length > LARGE_CODE_MAX_LENGTH ? "text-[24px] tracking-[1px]" : "text-[32px] tracking-[4px]",
        )}
      />
      {failure && <ErrorBanner title={failure.title} message={failure.message} />}
      <Button label={t("codeEntry.join")} isBusy={isPending} onPress={() => submitCode(code)} />
      <Button
        label={t("codeEntry.scan")}
        icon="qr-code-scanner"
        variant="secondary"
        onPress={() => setIsScannerOpen(true)}
      />
      <UnsentDataBanner />
      <Card className="mt-auto py-1">
        <ListRow
          appearance={{ icon: "lock", tone: "success" }}
          title={t("codeEntry.privacyTitle")}
          detail={t("codeEntry.privacyDetail")}
        />
      </Card>
      {isScannerOpen ? (
        <QrScanner
          onClose={() => setIsScannerOpen(false)}
          onCode={(scannedCode) => {
            setIsScannerOpen(false);
            submitCode(scannedCode);
          }}
        />
      ) : (
        <JoinLinkSheet onConfirm={submitCode} />
      )}
    </ScrollScreen>
  );
}
