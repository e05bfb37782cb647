import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";
import { BrandHeader } from "@/components/ui/brand-header";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAndroidBack } from "@/hooks/use-android-back";

import { Carousel } from "./carousel";
import {
  ChecklistIllustration,
  CodeIllustration,
  PowerIllustration,
  StatusIllustration,
} from "./illustrations";

const CARDS = [
  { topic: "code", Illustration: CodeIllustration },
  { topic: "checklist", Illustration: ChecklistIllustration },
  { topic: "power", Illustration: PowerIllustration },
  { topic: "status", Illustration: StatusIllustration },
] as const;

interface GuideProps {
  finishLabel: string;
  onFinish: () => void;
}

export function Guide({ finishLabel, onFinish }: GuideProps): ReactElement {
  const { t } = useTranslation("app");
  const [cardIndex, setCardIndex] = useState(0);
  const isLastCard = cardIndex === CARDS.length - 1;
  useAndroidBack(cardIndex > 0 ? () => setCardIndex(cardIndex - 1) : null);

  return (
    <Screen>
      <BrandHeader>
        {!isLastCard && (
          <Button label={t("guide.skip")} variant="link" isCompact className="-mr-4" onPress={onFinish} />
        )}
      </BrandHeader>
      <Carousel
        pageIndex={cardIndex}
        onPageChange={setCardIndex}
        pages={CARDS.map((card) => (
          <GuideCard key={card.topic} {...card} />
        ))}
      />
      <View className="gap-4 px-4 py-3">
        <View
          accessible
          aria-label={t("general.step", { step: cardIndex + 1, total: CARDS.length })}
          className="flex-row justify-center gap-2"
        >
          {CARDS.map(({ topic }, index) => (
            <View
              key={topic}
              className={mergeClasses(
                "h-2 rounded-full",
                index === cardIndex ? "w-6 bg-brand" : "w-2 bg-textSecondary/40",
              )}
            />
          ))}
        </View>
        <Button
          label={isLastCard ? finishLabel : t("guide.next")}
          onPress={isLastCard ? onFinish : () => setCardIndex(cardIndex + 1)}
        />
      </View>
    </Screen>
  );
}

function GuideCard({ topic, Illustration }: (typeof CARDS)[number]): ReactElement {
  const { t } = useTranslation("app");
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-5 px-4 pt-2">
      <View
        aria-hidden
        pointerEvents="none"
        className="grow justify-center gap-3 overflow-hidden rounded-[28px] border border-brand/20 bg-brand/7 p-4"
      >
        <Illustration />
      </View>
      <View className="min-h-[112px] gap-1.5">
        <Text role="heading" variant="title">
          {t(`guide.${topic}.title`)}
        </Text>
        <Text tone="textSecondary">{t(`guide.${topic}.message`)}</Text>
      </View>
    </ScrollView>
  );
}
