import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PhraseKey } from "@/common/api";
import { countCharacters, MESSAGE_MAX_LENGTH } from "@/common/api/input-limits";
import { PHRASE_KEYS } from "@/common/delivery/phrases";
import { PhotoCapture } from "@/components/camera/photo-capture";
import { ErrorBanner } from "@/components/ui/banner";
import { Chip, ChipRow } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { TextInput } from "@/components/ui/text-input";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";

export function Composer(): ReactElement {
  const { t } = useTranslation(["app", "common"]);
  const { chat } = useAppServices();
  const [draft, setDraft] = useState(() => chat.getDraft());
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const draftSave = useAction((text: string) => chat.saveDraft(text));
  const phraseSend = useAction((phraseKey: PhraseKey) => chat.sendMessage({ phraseKey }), {
    successFeedback: "selection",
  });
  const textSend = useAction(
    async (text: string) => {
      await chat.sendMessage({ text });
      // Keeps whatever was typed while the message was being saved.
      setDraft((current) => current.replace(text, ""));
    },
    { successFeedback: "selection" },
  );
  const characterCount = countCharacters(draft.trim());
  const excessCount = characterCount - MESSAGE_MAX_LENGTH;

  return (
    <View className="gap-2 pb-3 pt-1">
      {draft === "" && (
        <ChipRow>
          {PHRASE_KEYS.driver.map((phraseKey) => (
            <Chip
              key={phraseKey}
              label={t(`common:phrase.${phraseKey}`)}
              onPress={() => phraseSend.mutate(phraseKey)}
            />
          ))}
        </ChipRow>
      )}
      <View className="gap-2 px-4">
        {excessCount > 0 && <ErrorBanner title={t("chat.tooLong", { count: excessCount })} />}
        <View className="flex-row items-end gap-2">
          <IconButton
            icon="add-a-photo"
            label={t("photo.add")}
            variant="secondary"
            size="field"
            onPress={() => setIsCameraOpen(true)}
          />
          <View className="flex-1">
            <TextInput
              aria-label={t("chat.message")}
              placeholder={t("chat.message")}
              value={draft}
              onChangeText={(text) => {
                setDraft(text);
                draftSave.mutate(text);
              }}
              multiline
              className="max-h-32"
            />
          </View>
          <IconButton
            icon="send"
            label={t("chat.send")}
            variant="primary"
            size="field"
            isDisabled={characterCount === 0 || excessCount > 0 || textSend.isPending}
            onPress={() => textSend.mutate(draft)}
          />
        </View>
      </View>
      {isCameraOpen && (
        <PhotoCapture
          title={t("photo.add")}
          acceptLabel={t("chat.sendPhoto")}
          onAccept={(picture) => chat.sendMessage({ picture })}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </View>
  );
}
