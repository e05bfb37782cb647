import { DropdownMenu } from "radix-ui";
import { type ReactElement, type ReactNode, useRef } from "react";
import type { IconType } from "react-icons";
import { MdArrowDownward, MdArrowUpward, MdMoreHoriz } from "react-icons/md";

import { mergeClasses } from "@/common/presentation/merge-classes";
import type { Localization } from "@/desk/src/preferences/localization";
import { useLocalization } from "@/desk/src/preferences/localization-provider";

import { IconButton } from "./button";

interface MenuItem {
  label: string;
  icon: IconType;
  isDestructive?: boolean;
  onSelect(): unknown;
}

interface MenuProps {
  trigger: ReactElement;
  header?: ReactNode;
  /** A line separates the groups. `false` stands for an item that does not apply. */
  groups: (MenuItem | false)[][];
}

export function Menu({ trigger, header, groups }: MenuProps): ReactElement {
  const selectedItemRef = useRef<MenuItem>(null);
  const visibleGroups = groups
    .map((items) => items.filter((item) => item !== false))
    .filter((items) => items.length > 0);

  // The action runs once the trigger has the focus again, so that a dialog can return it there.
  function runSelectedAction(): void {
    if (selectedItemRef.current) queueMicrotask(selectedItemRef.current.onSelect);
    selectedItemRef.current = null;
  }

  return (
    // A modal menu injects a style element, which the content security policy forbids.
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger asChild>{trigger}</DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <DropdownMenu.Content
          align="end"
          sideOffset={6}
          collisionPadding={8}
          onCloseAutoFocus={runSelectedAction}
          className="z-30 min-w-56 max-w-xs divide-y rounded-button border bg-surface shadow-xl outline-none motion-safe:animate-fade-in"
        >
          {header && <DropdownMenu.Label className="px-4 py-3">{header}</DropdownMenu.Label>}
          {visibleGroups.map((items, groupIndex) => (
            <DropdownMenu.Group key={groupIndex} className="p-1.5">
              {items.map((item) => (
                <DropdownMenu.Item
                  key={item.label}
                  onSelect={() => (selectedItemRef.current = item)}
                  className={mergeClasses(
                    "flex min-h-9 cursor-pointer items-center gap-2.5 rounded-[10px] px-2.5 py-1 font-medium outline-none data-[highlighted]:bg-fill",
                    item.isDestructive && "text-danger",
                  )}
                >
                  <item.icon
                    size={18}
                    className={mergeClasses("shrink-0", !item.isDestructive && "text-textSecondary")}
                    aria-hidden
                  />
                  {item.label}
                </DropdownMenu.Item>
              ))}
            </DropdownMenu.Group>
          ))}
        </DropdownMenu.Content>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}

/** The menu of one list item, which `name` identifies to a screen reader. */
export function ItemMenu({ name, groups }: { name: string } & Pick<MenuProps, "groups">): ReactElement {
  const { t } = useLocalization();
  const label = t("action.actionsFor", { name });
  return (
    <Menu
      trigger={<IconButton size="small" variant="ghost" icon={MdMoreHoriz} label={label} />}
      groups={groups}
    />
  );
}

export function createMoveItems(
  t: Localization["t"],
  index: number,
  itemCount: number,
  onMove: (targetIndex: number) => void,
): (MenuItem | false)[] {
  return [
    index > 0 && { label: t("action.moveUp"), icon: MdArrowUpward, onSelect: () => onMove(index - 1) },
    index < itemCount - 1 && {
      label: t("action.moveDown"),
      icon: MdArrowDownward,
      onSelect: () => onMove(index + 1),
    },
  ];
}
