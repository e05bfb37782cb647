import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { MdAddLink, MdLink, MdLinkOff } from "react-icons/md";

import { createTrackingLink, listTrackingLinks, revokeTrackingLink, type TrackingLink } from "@/common/api";
import { formatDateTime } from "@/common/format/times";
import { getDeliveryKey } from "@/desk/src/api/delivery-queries";
import { client } from "@/desk/src/api/session";
import { refetchQueries, useAction } from "@/desk/src/api/use-action";
import { useNow } from "@/desk/src/live/use-now";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { Button, IconButton } from "@/desk/src/ui/button";
import { requestConfirmation } from "@/desk/src/ui/confirmation";
import { CopyButton } from "@/desk/src/ui/copy-button";
import { Dialog } from "@/desk/src/ui/dialog";
import { EmptyState } from "@/desk/src/ui/empty-state";
import { QueryContent } from "@/desk/src/ui/query-content";

export function ShareDialog({ deliveryId, onClose }: { deliveryId: string; onClose(): void }): ReactElement {
  const { t } = useLocalization();
  const queryKey = getDeliveryKey(deliveryId, "links");
  const path = { id: deliveryId };
  const linksQuery = useQuery({
    queryKey,
    queryFn: async () => (await listTrackingLinks({ client, path })).data.items,
  });
  const createLink = useAction(async () => {
    await createTrackingLink({ client, path });
    await refetchQueries(queryKey);
  });
  const revokeLink = useAction(async (linkId: string) => {
    const request = {
      title: t("share.revokeTitle"),
      description: t("share.revokeDescription"),
      confirmLabel: t("share.revoke"),
    };
    if (!(await requestConfirmation(request))) return;
    await revokeTrackingLink({ client, path: { ...path, linkId } });
    await refetchQueries(queryKey);
  });

  return (
    <Dialog
      title={t("share.title")}
      description={t("share.description")}
      className="max-w-lg"
      onClose={onClose}
    >
      <div className="mb-4 max-h-64 overflow-y-auto rounded-card border">
        <QueryContent
          query={linksQuery}
          empty={
            <EmptyState
              icon={MdLink}
              title={t("share.emptyTitle")}
              description={t("share.emptyDescription")}
            />
          }
        >
          {(links) => (
            <ul className="divide-y">
              {links.map((link) => (
                <LinkRow key={link.id} link={link} onRevoke={() => revokeLink.mutate(link.id)} />
              ))}
            </ul>
          )}
        </QueryContent>
      </div>
      <Button
        variant={linksQuery.data?.length ? "secondary" : "primary"}
        icon={MdAddLink}
        className="w-full"
        isPending={createLink.isPending}
        onClick={() => createLink.mutate()}
      >
        {t("share.create")}
      </Button>
    </Dialog>
  );
}

function LinkRow({ link, onRevoke }: { link: TrackingLink; onRevoke(): void }): ReactElement {
  const { t, format } = useLocalization();
  const time = formatDateTime(format, link.expiresAt ?? link.createdAt, useNow());
  return (
    <li className="flex items-center gap-2 p-3 pl-4">
      <div className="min-w-0 flex-1">
        <a
          href={link.url}
          target="_blank"
          rel="noreferrer"
          className="block truncate font-medium hover:underline"
        >
          {link.url}
        </a>
        <p className="text-[13px] text-textSecondary">
          {link.expiresAt ? t("share.expires", { time }) : t("share.created", { time })}
        </p>
      </div>
      <CopyButton size="small" variant="primary" text={link.url} />
      <IconButton size="small" icon={MdLinkOff} label={t("share.revoke")} onClick={onRevoke} />
    </li>
  );
}
