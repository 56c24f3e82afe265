import { exportResults, getResults } from "@pregao/protocol";
import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { saveTextFile } from "../../platform/save-file";
import { describeFailure, showFailure, useConnection, useMode, usePractice, useSession } from "../../session";
import {
  Button,
  EmptyState,
  ErrorState,
  Figure,
  Loading,
  margins,
  Segmented,
  Sparkline,
  signColour,
  Text,
} from "../../ui";
import { useAccount } from "../ticket";
import { RESULT_VIEWS, ResultList, type Results, share } from "./result-lists";
import { texts } from "./texts";

const PERIODS = ["day", "month", "year", "all"] as const;
const CURVE_HEIGHT = 96;
/** Decoding the reply as text drops this, and Excel needs it to read accents. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Selling part of what was bought today ends no round trip, but is already a taxed day trade. */
const isEmpty = ({ total, taxEstimate }: Results): boolean =>
  total.trips === 0 && taxEstimate.every(({ result }) => result === 0);

function Summary({ total, equity }: Results) {
  const t = useTexts(texts);
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const times = (ratio: number | null) => (ratio === null ? "—" : format.number(ratio, 2));
  return (
    <View
      testID="results-summary"
      style={styles.stack}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View>
        <Text size="table" colour="muted">
          {t("net")}
        </Text>
        <Text size="title" weight="bold" colour={signColour(total.net)}>
          {format.signedCurrency(total.net)}
        </Text>
      </View>
      <View role="img" aria-label={t("equity")}>
        <Sparkline
          values={equity}
          baseline={0}
          colour={signColour(total.net)}
          width={width}
          height={CURVE_HEIGHT}
        />
      </View>
      <View style={styles.line}>
        <Figure label={t("gross")} value={format.signedMoney(total.gross)} />
        <Figure label={t("fees")} value={format.money(-total.fees)} />
        <Figure label={t("maxDrawdown")} value={format.money(-total.maxDrawdown)} />
        <Figure label={t("trips")} value={format.quantity(total.trips)} />
      </View>
      <View style={styles.line}>
        <Figure label={t("winRate")} value={share(format, total.winRate)} />
        <Figure label={t("payoff")} value={times(total.payoff)} />
        <View style={styles.double}>
          <Figure label={t("profitFactor")} value={times(total.profitFactor)} />
        </View>
      </View>
    </View>
  );
}

export function ResultsTab() {
  const t = useTexts(texts);
  const { api } = useSession().live;
  const shownMode = useMode();
  const isPractising = usePractice() !== undefined;
  const { tradingDay: today = "" } = useConnection();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>("month");
  const [view, setView] = useState<(typeof RESULT_VIEWS)[number]>("trips");
  const wantsReplay = useLocalSearchParams<{ account?: string }>().account === "replay";

  const mode = isPractising || (wantsReplay && shownMode === "sim") ? ("replay" as const) : shownMode;
  const starts = {
    day: today,
    month: `${today.slice(0, 7)}-01`,
    year: `${today.slice(0, 4)}-01-01`,
    all: undefined,
  };
  // Replayed days lie anywhere in the past, so that account is always shown whole.
  const query = { mode, from: today && mode !== "replay" ? starts[period] : undefined };
  const { fills } = useAccount();
  const results = useQuery({
    queryKey: ["results", query, fills.length, fills[0]?.id],
    queryFn: () => api.call(getResults, { query }),
    placeholderData: (previous, asked) =>
      JSON.stringify(asked?.queryKey[1]) === JSON.stringify(query) ? keepPreviousData(previous) : undefined,
  });
  const exporting = useMutation({
    mutationFn: async () =>
      saveTextFile(
        "pregao-resultados.csv",
        BYTE_ORDER_MARK + (await api.call(exportResults, { query })).replace(BYTE_ORDER_MARK, ""),
      ),
    onError: (error): void => showFailure(t("exportFailed"), error, () => exporting.mutate()),
  });

  function choose(next: (typeof PERIODS)[number] | "replay") {
    if (next !== "replay") setPeriod(next);
    router.setParams({ account: next === "replay" ? next : undefined });
  }

  const { data } = results;
  return (
    <ScrollView contentContainerStyle={[styles.page, styles.stack]}>
      {!isPractising && (
        <Segmented
          label={t("period.label")}
          value={mode === "replay" ? mode : period}
          onChange={choose}
          options={(shownMode === "sim" ? ([...PERIODS, "replay"] as const) : PERIODS).map((value) => ({
            value,
            label: t(`period.${value}`),
          }))}
        />
      )}
      {results.isPending && <Loading />}
      {results.isError && <ErrorState message={describeFailure(results.error)} onRetry={results.refetch} />}
      {data && isEmpty(data) && <EmptyState icon="position" title={t("empty")} />}
      {data && !isEmpty(data) && (
        <>
          <Summary {...data} />
          <Segmented
            label={t("viewLabel")}
            value={view}
            onChange={setView}
            options={RESULT_VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
          />
          <View>
            <ResultList view={view} results={data} />
          </View>
          <Button label={t("export")} busy={exporting.isPending} onPress={() => exporting.mutate()} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: margins.list },
  stack: { gap: 12 },
  line: { flexDirection: "row", columnGap: 4 },
  double: { flex: 2, flexDirection: "row", paddingRight: 4 },
});
