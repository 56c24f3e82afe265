import { DEMO_SOURCE, listTickers, type MarketTicker, TICKER_GROUPS } from "@pregao/protocol";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useFormat, useLanguage, useTexts } from "../../i18n";
import { useApi } from "../../session";
import { EmptyState, makeStyles, margins, Row, Segmented, signColour, Text } from "../../ui";
import { Cached, Caption } from "./cached";
import { texts } from "./texts";

function Tickers({ rows }: { rows: MarketTicker[] }) {
  const t = useTexts(texts);
  const format = useFormat();
  const styles = useStyles();
  if (rows.length === 0) return <EmptyState icon="globe" title={t("noQuotes")} />;
  const sources = [...new Set(rows.map(({ source }) => source))];
  const isDemo = sources.includes(DEMO_SOURCE);
  const when = format.dateTime(Math.max(...rows.map(({ ts }) => ts)));
  return (
    <ScrollView tabIndex={0}>
      <Caption isWarning={isDemo}>
        {isDemo ? t("demo") : t("sourced", { source: sources.join(", "), when })}
      </Caption>
      {rows.map(({ code, name, group, last, changePct, ts }) => (
        <Row
          key={code}
          tabular
          testID="ticker-row"
          label={name}
          hint={`${code} · ${format.minute(ts)}`}
          style={styles.row}
          trailing={
            <View style={styles.figures}>
              <Text size="price" weight="bold">
                {format.number(last, group === "currency" ? 4 : 2)}
              </Text>
              <Text size="table" weight="semibold" colour={signColour(changePct ?? 0)}>
                {changePct === null ? "—" : format.percent(changePct)}
              </Text>
            </View>
          }
        />
      ))}
    </ScrollView>
  );
}

export function QuotesSection() {
  const t = useTexts(texts);
  const api = useApi();
  const lang = useLanguage();
  const [group, setGroup] = useState<MarketTicker["group"]>("currency");
  const options = TICKER_GROUPS.map((value) => ({ value, label: t(`group.${value}`) }));
  return (
    <>
      <Segmented
        label={t("group.label")}
        options={options}
        value={group}
        onChange={setGroup}
        style={useStyles().groups}
      />
      <Cached
        name={`tickers ${group} ${lang}`}
        load={() => api.call(listTickers, { query: { group, lang } })}
      >
        {(rows) => <Tickers rows={rows} />}
      </Cached>
    </>
  );
}

const useStyles = makeStyles(() => ({
  groups: { marginHorizontal: margins.list, marginTop: 12 },
  row: { marginHorizontal: margins.list },
  figures: { alignItems: "flex-end", gap: 2 },
}));
