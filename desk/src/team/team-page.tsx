import { type ReactElement, useState } from "react";
import { MdGroups, MdPersonAdd, MdSearchOff } from "react-icons/md";
import { useSearchParams } from "react-router";

import { Page } from "@/desk/src/app/page";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { Button } from "@/desk/src/ui/button";
import { FilterChip } from "@/desk/src/ui/chips";
import { EmptyState } from "@/desk/src/ui/empty-state";
import { PagedListCard } from "@/desk/src/ui/paged-list-card";
import { UrlSearchInput, useSearchQuery } from "@/desk/src/ui/url-search-input";

import { InviteDialog } from "./invite-dialog";
import { useUserList } from "./user-queries";
import { UserRow } from "./user-row";

const ROLES = ["operator", "driver"] as const;

export function TeamPage(): ReactElement {
  const { t } = useLocalization();
  const [searchParams, setSearchParams] = useSearchParams();
  const [isInviting, setIsInviting] = useState(false);
  const selectedRole = searchParams.get("role") === "driver" ? "driver" : "operator";
  const query = useSearchQuery();
  const usersQuery = useUserList(selectedRole, query);
  const emptyState = query ? (
    <EmptyState
      icon={MdSearchOff}
      title={t("list.noMatchTitle")}
      description={t("list.noMatchDescription")}
    />
  ) : (
    <EmptyState icon={MdGroups} title={t("team.emptyTitle")} description={t("team.emptyDescription")} />
  );
  return (
    <Page
      title={t("navigation.team")}
      description={t("team.description")}
      action={
        <Button icon={MdPersonAdd} onClick={() => setIsInviting(true)}>
          {t("team.invite")}
        </Button>
      }
    >
      <div className="flex items-center gap-1.5">
        {ROLES.map((role) => (
          <FilterChip
            key={role}
            isSelected={role === selectedRole}
            onClick={() => setSearchParams(query ? { role, query } : { role })}
          >
            {t(`team.role.${role}`)}
          </FilterChip>
        ))}
        <UrlSearchInput label={t("team.search")} className="ml-auto max-w-xs" />
      </div>
      <PagedListCard
        query={usersQuery}
        empty={emptyState}
        renderItem={(user) => <UserRow key={user.id} user={user} />}
      />
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
    </Page>
  );
}
