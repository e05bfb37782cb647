import { type InvitationRequest, inviteOperator, listUsers, type Role, type User } from "@/common/api";
import { type PagedQuery, usePagedQuery } from "@/desk/src/api/paging";
import { client } from "@/desk/src/api/session";
import { refetchQueries } from "@/desk/src/api/use-action";
import type { Localization } from "@/desk/src/preferences/localization";
import { showToast } from "@/desk/src/ui/toast";

export const USERS_KEY = ["users"];

export function useUserList(role: Role, query?: string): PagedQuery<User> {
  return usePagedQuery({
    queryKey: [...USERS_KEY, role, query],
    fetchPage: (cursor) => listUsers({ client, query: { role, query, cursor } }),
    keepsPreviousData: query !== undefined,
  });
}

export async function sendInvitation(
  t: Localization["t"],
  { email, displayName, language }: InvitationRequest,
): Promise<void> {
  await inviteOperator({ client, body: { email, displayName, language } });
  await refetchQueries(USERS_KEY);
  showToast(t("team.invitationSent", { email }));
}
