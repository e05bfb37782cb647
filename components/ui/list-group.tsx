import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";

import { Card } from "./card";
import { Text } from "./text";

interface ListGroupProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, footnote, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title ? <SectionTitle title={title} /> : null}
      <Card className="py-1">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <Text variant="caption" className="px-1">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="overline" className="pt-2">
      {title}
    </Text>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}
