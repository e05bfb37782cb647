import type { ReactElement } from "react";
import { MdCall } from "react-icons/md";

import type { Contact } from "@/common/api";
import { createPhoneUrl } from "@/common/format/phone-url";
import { useLocalization } from "@/desk/src/preferences/localization-provider";

/** The contact's phone number as a link; nothing without a number. */
export function CallLink({ contact }: { contact: Contact | null }): ReactElement | null {
  const { t } = useLocalization();
  if (!contact?.phone) return null;
  return (
    <a
      href={createPhoneUrl(contact.phone)}
      aria-label={t("action.call", { name: contact.displayName, phone: contact.phone })}
      className="inline-flex shrink-0 items-center gap-1 whitespace-nowrap rounded text-[13px] font-semibold text-brandText hover:underline"
    >
      <MdCall size={15} aria-hidden />
      {contact.phone}
    </a>
  );
}
