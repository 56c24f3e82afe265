import { MAX_WATCHLIST_SYMBOLS } from "@pregao/protocol";
import { useEffect, useState } from "react";
import { Keyboard, View } from "react-native";
import { useTexts } from "../../i18n";
import { onBackButton } from "../../platform";
import { describeFailure } from "../../session";
import {
  ErrorState,
  Field,
  Icon,
  IconButton,
  Loading,
  makeStyles,
  margins,
  Screen,
  Text,
  TOUCH_SIZE,
  Touchable,
  toast,
} from "../../ui";
import { ReplayEntry } from "../replay/replay-entry";
import { openInstrument } from "../shell/open-instrument";
import { place } from "./edits";
import { FirstSymbol } from "./first-symbol";
import { ListsSheet } from "./lists-sheet";
import { QuoteList } from "./quote-list";
import { MAX_SEARCH_LENGTH, SearchResults, useInstrumentSearch } from "./search-results";
import { texts } from "./texts";
import { nameOf, useWatchlists } from "./use-watchlists";

export function WatchlistScreen() {
  const t = useTexts(texts);
  const styles = useStyles();
  const { query, list, edit, choose } = useWatchlists();
  /** Undefined while not searching. */
  const [words, setWords] = useState<string>();
  const [added, setAdded] = useState<string>();
  const [choosingList, setChoosingList] = useState(false);
  const search = useInstrumentSearch(words ?? "");
  const isSearching = words !== undefined;
  useEffect(
    () => (isSearching ? onBackButton(() => setWords(undefined)) : Keyboard.dismiss()),
    [isSearching],
  );

  function pick(symbol: string | undefined) {
    if (!list || !symbol) return;
    setWords(undefined);
    if (list.symbols.includes(symbol)) return openInstrument(symbol);
    if (list.symbols.length >= MAX_WATCHLIST_SYMBOLS) {
      return toast({ tone: "warning", title: t("full", { max: MAX_WATCHLIST_SYMBOLS }) });
    }
    setAdded(symbol);
    edit(place(symbol));
  }

  const title = list && (
    <Touchable
      aria-label={t("lists.choose", { name: nameOf(list) })}
      onPress={() => setChoosingList(true)}
      style={styles.title}
    >
      <Text size="title" weight="bold" numberOfLines={1} style={styles.name}>
        {nameOf(list)}
      </Text>
      <Icon name="down" size={18} />
    </Touchable>
  );

  const searchBox = (
    <View style={styles.toolbar}>
      <Field
        label={t("search")}
        hideLabel
        placeholder={t("search")}
        autoCapitalize="characters"
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        readOnly={!list}
        value={words ?? ""}
        onFocus={() => setWords(words ?? "")}
        onChangeText={setWords}
        onSubmitEditing={() => words && !search.isPlaceholderData && pick(search.data?.[0]?.symbol)}
        trailing={
          isSearching && (
            <IconButton icon="close" label={t("closeSearch")} onPress={() => setWords(undefined)} />
          )
        }
        style={styles.fill}
      />
      {!isSearching && <ReplayEntry />}
    </View>
  );

  if (!list || !query.data) {
    return (
      <Screen title={t("firstList")}>
        {searchBox}
        {query.isError ? (
          <ErrorState message={describeFailure(query.error)} onRetry={query.refetch} />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      {searchBox}
      <View style={styles.fill}>
        {list.symbols.length > 0 && (
          // It stays laid out under the results, so that it keeps its place and need not be built again.
          <View aria-hidden={isSearching} style={styles.fill}>
            <QuoteList key={list.id} symbols={list.symbols} reveal={added} onEdit={edit} />
          </View>
        )}
        {list.symbols.length === 0 && !isSearching && <FirstSymbol onPick={pick} />}
        {isSearching && (
          <View style={styles.results}>
            <SearchResults search={search} listed={list.symbols} onPick={pick} />
          </View>
        )}
      </View>
      {choosingList && (
        <ListsSheet
          lists={query.data}
          chosenId={list.id}
          onChoose={(id) => {
            setAdded(undefined);
            choose(id);
          }}
          onClose={() => setChoosingList(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  title: { minHeight: TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 4 },
  name: { flexShrink: 1 },
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: margins.list,
    paddingVertical: 6,
  },
  fill: { flex: 1 },
  results: { position: "absolute", inset: 0, backgroundColor: colours.background },
}));
