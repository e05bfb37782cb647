import polishCommonTexts from "@/common/locales/pl/common.json";
import polishNotificationTexts from "@/common/locales/pl/notifications.json";
import { signInToFakeApi } from "@/tests/fixtures/fake-api-trip";

it("names a notification channel for each alert type in the selected language", async () => {
  const { phone } = await signInToFakeApi();

  await phone.services.settings.updateSettings({ language: "pl" });

  expect(phone.device.notifications.channelNames).toEqual({
    ...polishCommonTexts.alertType,
    ...polishNotificationTexts.channel,
  });
});
