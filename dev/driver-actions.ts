import type { LoginRequest } from "@/common/api";
import { isBeforeStart } from "@/common/delivery/status";
import type { AppServices } from "@/lib/create-app-services";
import { requireActiveDelivery } from "@/lib/delivery/delivery-selectors";
import type { Picture } from "@/lib/device/photos";

/** Skips the guide and signs in. */
export async function signInDriver(services: AppServices, { email, password }: LoginRequest): Promise<void> {
  await services.ready;
  await services.settings.updateSettings({ onboardingSeen: true });
  await services.account.signIn({ email, password });
}

/** Joins, completes the checklist with `picture` for each photo, and starts. */
export async function joinAndStartDelivery(
  services: AppServices,
  code: string,
  picture: Picture,
): Promise<void> {
  const { delivery, store, sync } = services;
  await delivery.joinDelivery(code);
  const { status, checklist } = requireActiveDelivery(store.getState());
  if (isBeforeStart(status)) {
    for (const item of checklist.filter(({ done }) => !done)) {
      await delivery.setChecklistItem({
        itemId: item.id,
        done: true,
        picture: item.requiresPhoto ? picture : null,
      });
    }
    await delivery.startDelivery();
  }
  await sync.sendNow();
}
