import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { Text } from "@/components/ui/text";

/** The driver's own unsent text, which they can select and copy. */
export function QuotedText({ text }: { text: string }): ReactElement {
  return (
    <ScrollView
      nestedScrollEnabled
      className="mb-2 max-h-28 grow-0 rounded-tile bg-background"
      contentContainerClassName="p-3"
    >
      <Text selectable>{text}</Text>
    </ScrollView>
  );
}
