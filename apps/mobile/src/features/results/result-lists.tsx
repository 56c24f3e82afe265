import { describeInstrument, type Money } from "@pregao/core";
import type { getResults, ResponseOf } from "@pregao/protocol";
import { StyleSheet, View } from "react-native";
import { type Format, useFormat, useTexts } from "../../i18n";
import { Figure, Row, signColour, Text } from "../../ui";
import { ticketTexts } from "../ticket";
import { texts } from "./texts";

export type Results = ResponseOf<typeof getResults>;

export const RESULT_VIEWS = ["trips", "byDay", "byMonth", "bySymbol", "byHour", "tax"] as const;

const MAX_GROUPS_LISTED = 100;

export const share = (format: Format, fraction: number | null) =>
  fraction === null ? "—" : `${format.number(fraction * 100)}%`;
const monthOf = (key: string) => `${key.slice(5)}/${key.slice(0, 4)}`;

function Net({ money }: { money: Money }) {
  return (
    <Text weight="bold" colour={signColour(money)}>
      {useFormat().signedMoney(money)}
    </Text>
  );
}

function Trips({ trips }: Results) {
  const t = useTexts(texts);
  const word = useTexts(ticketTexts);
  const format = useFormat();
  return trips.map((trip) => {
    const [entry, exit] = [trip.entryPrice, trip.exitPrice].map((price) =>
      format.averagePrice(price, describeInstrument(trip.symbol)),
    );
    const excursions = t("excursions", {
      best: format.signedMoney(trip.best),
      worst: format.signedMoney(trip.worst),
    });
    return (
      <Row
        key={`${trip.symbol} ${trip.openedAt} ${trip.closedAt} ${trip.side} ${trip.gross}`}
        tabular
        testID="trip-row"
        label={`${word(`letter.${trip.side}`)} ${format.quantity(trip.qty)} ${trip.symbol} · ${entry} → ${exit}`}
        hint={`${format.dateTime(trip.closedAt)}\n${excursions}`}
        trailing={<Net money={trip.gross - trip.fees} />}
      />
    );
  });
}

function Tax({ taxEstimate }: Results) {
  const t = useTexts(texts);
  const format = useFormat();
  return (
    <>
      <Text prose size="table" colour="warning">
        {t("taxNote")}
      </Text>
      {[...taxEstimate].reverse().map((month) => (
        <View key={month.month} style={styles.month}>
          <Row
            tabular
            label={monthOf(month.month)}
            hint={month.darf > 0 ? t("tax.darf", { date: format.day(month.dueDate) }) : t("tax.nothingDue")}
            trailing={<Text weight="bold">{format.currency(month.darf)}</Text>}
          />
          <View style={styles.figures}>
            {(["result", "lossCarried", "tax", "withheld"] as const).map((part) => (
              <Figure key={part} label={t(`tax.${part}`)} value={format.money(month[part])} />
            ))}
          </View>
        </View>
      ))}
    </>
  );
}

export function ResultList({ view, results }: { view: (typeof RESULT_VIEWS)[number]; results: Results }) {
  const t = useTexts(texts);
  const format = useFormat();
  if (view === "trips") return <Trips {...results} />;
  if (view === "tax") return <Tax {...results} />;
  const labelOf = {
    byDay: format.day,
    byMonth: monthOf,
    bySymbol: String,
    byHour: (hour: string) => `${hour}:00`,
  }[view];
  const groups = view === "byDay" || view === "byMonth" ? [...results[view]].reverse() : results[view];
  return groups
    .slice(0, MAX_GROUPS_LISTED)
    .map(({ key, trips, winRate, net }) => (
      <Row
        key={key}
        tabular
        label={labelOf(key)}
        hint={t("group", { count: trips, winRate: share(format, winRate) })}
        trailing={<Net money={net} />}
      />
    ));
}

const styles = StyleSheet.create({
  month: { gap: 8, marginBottom: 12 },
  figures: { flexDirection: "row", gap: 4 },
});
