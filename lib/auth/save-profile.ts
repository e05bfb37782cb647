import { type ProfileUpdate, updateProfile } from "@/common/api";
import type { Runtime } from "@/lib/runtime/runtime";

export async function saveProfile({ session, store }: Runtime, changes: ProfileUpdate): Promise<void> {
  const { data } = await updateProfile({ client: session.getConnection().client, body: changes });
  await store.applyChange(({ user }) => (user?.id === data.id ? { user: data } : {}));
}
