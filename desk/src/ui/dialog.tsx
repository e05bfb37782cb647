import { Dialog as RadixDialog } from "radix-ui";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { MdClose } from "react-icons/md";

import { mergeClasses } from "@/common/presentation/merge-classes";
import { useLocalization } from "@/desk/src/preferences/localization-provider";

import { IconButton } from "./button";

export interface DialogProps extends PropsWithChildren {
  title: string;
  description: string;
  role?: "dialog" | "alertdialog";
  className?: string;
  onClose(): void;
}

/** A modal dialog, open for as long as it is mounted. */
export function Dialog({
  title,
  description,
  role = "dialog",
  className,
  onClose,
  children,
}: DialogProps): ReactElement {
  const { t } = useLocalization();
  const [openerElement] = useState(() => document.activeElement as HTMLElement | null);
  return (
    <RadixDialog.Root open onOpenChange={onClose}>
      <RadixDialog.Portal>
        {/* Radix's Overlay injects a style element, which the content security policy forbids. */}
        <div className="pointer-events-auto fixed inset-0 z-40 flex overflow-y-auto bg-scrim/50 p-6 motion-safe:animate-fade-in">
          <RadixDialog.Content
            role={role}
            onCloseAutoFocus={() => openerElement?.focus()}
            className={mergeClasses(
              "relative m-auto w-full max-w-md rounded-card border bg-surface p-6 shadow-2xl outline-none motion-safe:animate-slide-in",
              className,
            )}
          >
            <RadixDialog.Title className="break-words pr-8 text-xl font-bold tracking-tight">
              {title}
            </RadixDialog.Title>
            <RadixDialog.Description className="mb-5 mt-1 break-words text-textSecondary">
              {description}
            </RadixDialog.Description>
            {children}
            <RadixDialog.Close asChild>
              <IconButton
                size="small"
                variant="ghost"
                icon={MdClose}
                label={t("action.close")}
                className="absolute right-4 top-5"
              />
            </RadixDialog.Close>
          </RadixDialog.Content>
        </div>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}
