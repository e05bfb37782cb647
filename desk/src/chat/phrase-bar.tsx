import type { ReactElement } from "react";
import { MdQuickreply, MdSend } from "react-icons/md";

import type { PhraseKey } from "@/common/api";
import { PHRASE_KEYS } from "@/common/delivery/phrases";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { Button, IconButton } from "@/desk/src/ui/button";
import { Menu } from "@/desk/src/ui/menu";

const BUTTON_COUNT = 2;

export function PhraseBar({ onSelect }: { onSelect(phraseKey: PhraseKey): void }): ReactElement {
  const { t, format } = useLocalization();
  const phrases = PHRASE_KEYS.operator.map((key) => ({
    label: format.t(`phrase.${key}`),
    icon: MdSend,
    onSelect: () => onSelect(key),
  }));
  return (
    <div className="flex gap-1.5">
      <Menu
        trigger={
          <IconButton size="small" icon={MdQuickreply} label={t("chat.morePhrases")} className="w-10" />
        }
        groups={[phrases.slice(BUTTON_COUNT)]}
      />
      {phrases.slice(0, BUTTON_COUNT).map((phrase) => (
        <Button
          key={phrase.label}
          size="small"
          className="min-w-0 py-0.5 text-left font-medium last:shrink"
          onClick={phrase.onSelect}
        >
          {phrase.label}
        </Button>
      ))}
    </div>
  );
}
