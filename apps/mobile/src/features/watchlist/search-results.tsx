import { LegendList } from "@legendapp/list/react-native";
import type { Instrument } from "@pregao/core";
import { findInstruments } from "@pregao/protocol";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { View } from "react-native";
import { useTexts } from "../../i18n";
import { describeFailure, useApi } from "../../session";
import { EmptyState, ErrorState, Icon, Loading, makeStyles, margins, Text, Touchable } from "../../ui";
import { texts } from "./texts";

export const MAX_SEARCH_LENGTH = 60;
const RESULT_LIMIT = 60;
const RESULT_HEIGHT = 56;
const FRESH_FOR_MS = 60_000;

/** With no words, the most traded come first. */
export function useInstrumentSearch(words: string) {
  const api = useApi();
  const q = words.trim();
  return useQuery({
    queryKey: ["instruments", q],
    queryFn: () => api.call(findInstruments, { query: { q, limit: RESULT_LIMIT } }),
    placeholderData: keepPreviousData,
    staleTime: FRESH_FOR_MS,
  });
}

interface SearchResultsProps {
  search: ReturnType<typeof useInstrumentSearch>;
  listed: readonly string[];
  onPick(symbol: string): void;
}

/** Companies go by their own names, and futures by what they are, in the user's language. */
export function useInstrumentName(): (instrument: Instrument) => string {
  const t = useTexts(texts);
  const isFuture = (name: string): name is keyof typeof texts.pt.future => name in texts.pt.future;
  return (instrument) => (isFuture(instrument.class) ? t(`future.${instrument.class}`) : instrument.name);
}

export function NoResults({ search }: Pick<SearchResultsProps, "search">) {
  const t = useTexts(texts);
  if (search.isError) return <ErrorState message={describeFailure(search.error)} onRetry={search.refetch} />;
  if (!search.data) return <Loading />;
  return <EmptyState icon="search" title={t("noMatch")} hint={t("noMatchHint")} />;
}

export function SearchResults({ search, listed, onPick }: SearchResultsProps) {
  const t = useTexts(texts);
  const styles = useStyles();
  const nameOf = useInstrumentName();
  if (!search.data?.length) return <NoResults search={search} />;

  function renderResult({ item }: { item: Instrument }) {
    const { symbol } = item;
    const name = nameOf(item);
    const isListed = listed.includes(symbol);
    return (
      <Touchable
        aria-label={t(isListed ? "open" : "add", { symbol })}
        onPress={() => onPick(symbol)}
        style={styles.result}
      >
        <View style={styles.words}>
          <Text size="price" weight="bold">
            {symbol}
          </Text>
          {name !== "" && (
            <Text size="table" colour="muted" numberOfLines={1}>
              {name}
            </Text>
          )}
        </View>
        <Icon name={isListed ? "check" : "plus"} colour={isListed ? "muted" : "accent"} />
      </Touchable>
    );
  }

  return (
    <LegendList
      data={search.data}
      extraData={listed}
      keyExtractor={({ symbol }) => symbol}
      renderItem={renderResult}
      estimatedItemSize={RESULT_HEIGHT}
      recycleItems
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  result: {
    height: RESULT_HEIGHT,
    marginHorizontal: margins.list,
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  words: { flex: 1, gap: 2 },
}));
