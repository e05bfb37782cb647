import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ScreenProps } from "@/app/navigation/routes";
import { AccountForm } from "@/components/account/account-form";
import { RouteArtwork } from "@/components/account/route-artwork";
import { useAccountForm } from "@/components/account/use-account-form";
import { LanguageSheet } from "@/components/settings/language-sheet";
import { Banner } from "@/components/ui/banner";
import { BrandHeader } from "@/components/ui/brand-header";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { ScreenTitle } from "@/components/ui/screen-header";
import { useAppServices } from "@/hooks/app-context";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import { useSession } from "@/hooks/use-session";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation("app");
  const { account } = useAppServices();
  const { user, isSessionExpired } = useSession();
  const isShortWindow = useIsShortWindow();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const formState = useAccountForm(
    [
      { name: "email", label: t("field.email"), defaultValue: user?.email },
      { name: "password", label: t("field.password") },
    ],
    (credentials) => account.signIn(credentials),
  );

  return (
    <AccountForm
      state={formState}
      submitLabel={t("signIn.submit")}
      header={
        <BrandHeader>
          <IconButton
            icon="translate"
            label={t("settings.language")}
            onPress={() => setIsLanguageSheetOpen(true)}
          />
        </BrandHeader>
      }
      introduction={
        <View className="gap-3 pt-4">
          {!isShortWindow && !isSessionExpired && <RouteArtwork />}
          <ScreenTitle
            title={t("signIn.title")}
            subtitle={isSessionExpired || isShortWindow ? null : t("signIn.subtitle")}
          />
          {isSessionExpired && (
            <Banner
              icon="lock-clock"
              tone="info"
              title={t("signIn.expiredTitle")}
              message={t("signIn.expiredMessage")}
            />
          )}
        </View>
      }
    >
      <View className="-mb-4 -mt-2 grow justify-between gap-1">
        <Button
          label={t("signIn.forgotPassword")}
          variant="link"
          isCompact
          className="self-start px-0"
          onPress={() => navigation.navigate("ForgotPassword", { email: formState.form.getValues("email") })}
        />
        {!isSessionExpired && (
          <Button
            label={t("createAccount.title")}
            variant="secondary"
            onPress={() => navigation.navigate("CreateAccount")}
          />
        )}
      </View>
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </AccountForm>
  );
}
