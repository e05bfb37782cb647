import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useAppServices } from "@/hooks/app-context";
import { useDelivery } from "@/hooks/use-delivery";
import { useJoinCode } from "@/hooks/use-navigation-requests";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

/** Explains why a join link does nothing during a delivery. At other times, the link waits for Code entry. */
export function useJoinLinkRefusal(): void {
  const { t } = useTranslation();
  const { navigation } = useAppServices();
  const { hasActiveDelivery } = useSession();
  const activeCode = useDelivery()?.code;
  const joinCode = useJoinCode();
  const showToast = useToast();

  useEffect(() => {
    if (joinCode === null || !hasActiveDelivery) return;
    if (joinCode !== activeCode)
      showToast({ icon: "info", tone: "warning", title: t("error.active_delivery_exists") });
    navigation.clearJoinCode();
  }, [activeCode, hasActiveDelivery, joinCode, navigation, showToast, t]);
}
