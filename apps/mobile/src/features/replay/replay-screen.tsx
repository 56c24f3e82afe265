import { listReplayDays, type ReplayDay } from "@pregao/protocol";
import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { describeFailure, showFailure, useSession } from "../../session";
import { EmptyState, ErrorState, Field, Loading, margins, Row, Screen, Text } from "../../ui";
import { texts } from "./texts";

export function ReplayScreen() {
  const t = useTexts(texts);
  const format = useFormat();
  const { live, practice, setMode } = useSession();
  const [q, setQ] = useState("");
  const days = useQuery({
    queryKey: ["replayDays", q],
    queryFn: () => live.api.call(listReplayDays, { query: { q } }),
    placeholderData: keepPreviousData,
  });
  const start = useMutation({
    async mutationFn(day: ReplayDay) {
      setMode("sim");
      await practice.start(day);
      router.replace(`/instrument/${day.symbol}`);
    },
    onError: (error) => showFailure(t("failed"), error),
  });

  return (
    <Screen back title={t("title")}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <Text prose colour="muted">
          {t("intro")}
        </Text>
        <Field
          hideLabel
          label={t("search")}
          placeholder={t("search")}
          autoCapitalize="characters"
          maxLength={20}
          value={q}
          onChangeText={(text) => setQ(text.toUpperCase().replace(/[^A-Z0-9]/g, ""))}
          style={styles.search}
        />
        {days.isPending && <Loading />}
        {days.isError && <ErrorState message={describeFailure(days.error)} onRetry={days.refetch} />}
        {days.data?.length === 0 && <EmptyState icon="play" title={t("empty")} hint={t("emptyHint")} />}
        {days.data?.map((day) => (
          <Row
            key={day.symbol + day.date}
            tabular
            label={day.symbol}
            value={format.day(day.date)}
            disabled={start.isPending}
            onPress={() => start.mutate(day)}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: margins.list },
  search: { marginVertical: 12 },
});
