import type { ReactElement } from "react";
import { MdHeadsetMic, MdHowToReg, MdLocalShipping, MdMail, MdPersonOff } from "react-icons/md";

import { deactivateUser, reactivateUser, type User, type UserState } from "@/common/api";
import type { Tone } from "@/common/presentation/tones";
import { client, useCurrentUser } from "@/desk/src/api/session";
import { refetchQueries, useAction } from "@/desk/src/api/use-action";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { Badge } from "@/desk/src/ui/badge";
import { CallLink } from "@/desk/src/ui/call-link";
import { requestConfirmation } from "@/desk/src/ui/confirmation";
import { IconTile } from "@/desk/src/ui/icon-tile";
import { ItemMenu } from "@/desk/src/ui/menu";

import { sendInvitation, USERS_KEY } from "./user-queries";

const STATE_TONES: Record<UserState, Tone> = {
  invited: "info",
  active: "success",
  deactivated: "textSecondary",
};

export function UserRow({ user }: { user: User }): ReactElement {
  const { t } = useLocalization();
  const isCurrentUser = useCurrentUser().id === user.id;
  const isDeactivated = user.state === "deactivated";
  const name = user.displayName;
  const request = { client, path: { id: user.id } };

  const invitation = useAction(() => sendInvitation(t, user));
  const reactivation = useAction(() => reactivateUser(request).then(() => refetchQueries(USERS_KEY)));
  const deactivation = useAction(async () => {
    const question = {
      title: t("team.deactivateTitle", { name }),
      description: t("team.deactivateDescription"),
      confirmLabel: t("team.deactivate"),
    };
    if (!(await requestConfirmation(question))) return;
    await deactivateUser(request);
    await refetchQueries(USERS_KEY);
  });

  return (
    <li className="flex items-center gap-3 px-4 py-3">
      <IconTile
        icon={user.role === "driver" ? MdLocalShipping : MdHeadsetMic}
        tone={isDeactivated ? "textSecondary" : "brandText"}
      />
      <div className="min-w-0 flex-1">
        <p className="truncate font-semibold">{isCurrentUser ? t("team.currentUser", { name }) : name}</p>
        <p className="truncate text-[13px] text-textSecondary">{user.email}</p>
      </div>
      <CallLink contact={user} />
      <div className="flex min-w-28 justify-end">
        <Badge tone={STATE_TONES[user.state]}>{t(`team.state.${user.state}`)}</Badge>
      </div>
      <ItemMenu
        name={name}
        groups={[
          [
            user.state === "invited" && {
              label: t("team.resendInvitation"),
              icon: MdMail,
              onSelect: invitation.mutate,
            },
            isDeactivated
              ? { label: t("team.reactivate"), icon: MdHowToReg, onSelect: reactivation.mutate }
              : {
                  label: t("team.deactivate"),
                  icon: MdPersonOff,
                  isDestructive: true,
                  onSelect: deactivation.mutate,
                },
          ],
        ]}
      />
    </li>
  );
}
