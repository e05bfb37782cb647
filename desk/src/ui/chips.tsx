import type { ReactElement } from "react";
import type { IconType } from "react-icons";
import { MdClose } from "react-icons/md";

import { useAction } from "@/desk/src/api/use-action";
import { useLocalization } from "@/desk/src/preferences/localization-provider";

import { CountBadge } from "./badge";
import { Button, type ButtonProps, IconButton } from "./button";
import { requestConfirmation } from "./confirmation";

export function FilterChip({
  isSelected,
  count,
  unreadCount = 0,
  children,
  ...props
}: ButtonProps & { isSelected: boolean; count?: number; unreadCount?: number }): ReactElement {
  const { t, format } = useLocalization();
  return (
    <Button
      size="small"
      variant={isSelected ? "primary" : "secondary"}
      aria-pressed={isSelected}
      className="relative px-2.5"
      {...props}
    >
      {children}
      {count !== undefined && ` ${format.numberFormats.integer.format(count)}`}
      {unreadCount > 0 && (
        <span
          role="img"
          title={t("list.unreadMessages", { count: unreadCount })}
          className="absolute -right-1 -top-2 flex rounded-full ring-2 ring-surface"
        >
          <CountBadge count={unreadCount} />
        </span>
      )}
    </Button>
  );
}

interface SavedItemChipProps {
  icon: IconType;
  name: string;
  onSelect(): void;
  deleteItem(): Promise<void>;
}

/** A saved location or template, with a button that deletes it. */
export function SavedItemChip({ icon, name, onSelect, deleteItem }: SavedItemChipProps): ReactElement {
  const { t } = useLocalization();
  const deletion = useAction(async () => {
    const request = {
      title: t("savedItem.deleteTitle", { name }),
      description: t("savedItem.deleteDescription"),
      confirmLabel: t("action.delete"),
    };
    if (await requestConfirmation(request)) await deleteItem();
  });
  return (
    <span className="inline-flex max-w-full rounded-[10px] bg-fill">
      <Button
        size="small"
        icon={icon}
        className="min-w-0 shrink pl-2 pr-1 font-medium [&>svg]:text-textSecondary"
        onClick={onSelect}
      >
        <span className="truncate">{name}</span>
      </Button>
      <IconButton
        size="small"
        variant="ghost"
        icon={MdClose}
        className="w-7 [&>svg]:size-3.5"
        label={t("action.deleteNamed", { name })}
        onClick={() => deletion.mutate()}
      />
    </span>
  );
}
