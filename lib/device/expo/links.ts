import { addEventListener, clearInitialURL, getLinkingURL, openSettings, openURL } from "expo-linking";
import { AppState, Platform } from "react-native";

import { createPhoneUrl } from "@/common/format/phone-url";

import type { LinkService, MapDestination } from "../links";

function createMapUrl({ name, lat, lon }: MapDestination): string {
  const coordinates = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  if (Platform.OS === "ios") return `maps://?daddr=${coordinates}&dirflg=d`;
  // A geo URI delimits its label with parentheses.
  const label = encodeURIComponent(name.replace(/[()]/g, ""));
  return `geo:${coordinates}?q=${coordinates}(${label})`;
}

export const linkService: LinkService = {
  async openMapApp(destination) {
    await openURL(createMapUrl(destination));
  },

  async openDialer(phone) {
    await openURL(createPhoneUrl(phone));
  },

  openSettings,

  onIncomingLink(listener) {
    function reportLink(url: string | null): void {
      if (!url) return;
      clearInitialURL();
      listener(url);
    }

    const urlSubscription = addEventListener("url", ({ url }) => reportLink(url));
    // Android sends no "url" event when a link creates a new activity in a process that is still running.
    const stateSubscription = AppState.addEventListener("change", () => reportLink(getLinkingURL()));
    reportLink(getLinkingURL());
    return () => {
      urlSubscription.remove();
      stateSubscription.remove();
    };
  },
};
