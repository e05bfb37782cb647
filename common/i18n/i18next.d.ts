import type app from "@/common/locales/en/app.json";
import type common from "@/common/locales/en/common.json";
import type desk from "@/common/locales/en/desk.json";
import type notifications from "@/common/locales/en/notifications.json";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: {
      app: typeof app;
      common: typeof common;
      desk: typeof desk;
      notifications: typeof notifications;
    };
  }
}
