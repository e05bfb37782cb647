import { isSameDay } from "date-fns/isSameDay";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Pressable, View } from "react-native";

import { formatClockTime } from "@/common/format/times";
import { Badge } from "@/components/ui/badge";
import { Card, CardSegment } from "@/components/ui/card";
import { DayHeading } from "@/components/ui/day-heading";
import { Divider } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFormatContext } from "@/hooks/use-settings";
import type { DriverAlert } from "@/lib/alerts/alert-selectors";

import { useAlertDescription } from "./use-alert-description";

/** Each unread alert has its own highlighted card; consecutive read alerts of one day share a card. */
export function AlertList({ alerts }: { alerts: DriverAlert[] }): ReactElement {
  return (
    <FlatList
      testID="alert-list"
      data={alerts}
      keyExtractor={({ clientId }) => clientId}
      className="mt-2"
      contentContainerClassName="px-4 pb-1"
      renderItem={({ item, index }) => (
        <AlertItem alert={item} newerAlert={alerts[index - 1]} olderAlert={alerts[index + 1]} />
      )}
    />
  );
}

interface AlertItemProps {
  alert: DriverAlert;
  newerAlert: DriverAlert | undefined;
  olderAlert: DriverAlert | undefined;
}

function AlertItem({ alert, newerAlert, olderAlert }: AlertItemProps): ReactElement {
  const isOnSameDay = (other?: DriverAlert): boolean =>
    other !== undefined && isSameDay(other.occurredAt, alert.occurredAt);
  const isFirst = !(newerAlert?.isRead && isOnSameDay(newerAlert));
  const isLast = !(olderAlert?.isRead && isOnSameDay(olderAlert));
  return (
    <>
      {!isOnSameDay(newerAlert) && <DayHeading timestamp={alert.occurredAt} />}
      {alert.isRead ? (
        <CardSegment isFirst={isFirst} isLast={isLast}>
          {!isFirst && <Divider />}
          <AlertRow alert={alert} />
        </CardSegment>
      ) : (
        <Card isHighlighted className="mb-3 py-1">
          <AlertRow alert={alert} />
        </Card>
      )}
    </>
  );
}

function AlertRow({ alert }: { alert: DriverAlert }): ReactElement {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const navigation = useAppNavigation();
  const description = useAlertDescription(alert);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("AlertDetail", { clientId: alert.clientId })}
      className="active:opacity-60"
    >
      <ListRow
        appearance={description}
        title={description.title}
        detail={[description.detail, !alert.isRead && description.advice].filter(Boolean).join(". ")}
        numberOfLines={3}
        trailing={
          <View className="items-end gap-1">
            <Text variant="secondary" isNumeric>
              {formatClockTime(format, alert.occurredAt)}
            </Text>
            {!alert.isRead && <Badge label={t("alerts.new")} tone="brandText" />}
          </View>
        }
      />
    </Pressable>
  );
}
