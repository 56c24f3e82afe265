import { describeInstrument } from "@pregao/core";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { useTexts } from "../../i18n";
import { Field, Row, Sheet } from "../../ui";
import {
  MAX_SEARCH_LENGTH,
  NoResults,
  useInstrumentName,
  useInstrumentSearch,
} from "../watchlist/search-results";
import { useWatchlists } from "../watchlist/use-watchlists";
import { texts } from "./texts";

const MAX_CHOICES = 30;

/** Swaps the instrument in place. The user's own symbols come first. */
export function SymbolSheet({ onClose }: { onClose(): void }) {
  const t = useTexts(texts);
  const nameOf = useInstrumentName();
  const [words, setWords] = useState("");
  const search = useInstrumentSearch(words);
  const found = search.data?.map(({ symbol }) => symbol) ?? [];
  const listed = useWatchlists().query.data?.flatMap(({ symbols }) => symbols) ?? [];
  const symbols = [...new Set(words ? found : [...listed, ...found])].slice(0, MAX_CHOICES);

  function pick(symbol: string | undefined) {
    if (!symbol) return;
    onClose();
    router.setParams({ symbol, tab: undefined });
  }

  return (
    <Sheet tall title={t("switchSymbol")} onClose={onClose}>
      <Field
        hideLabel
        label={t("search")}
        placeholder={t("search")}
        autoCapitalize="characters"
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={words}
        onChangeText={setWords}
        onSubmitEditing={() => words && !search.isPlaceholderData && pick(found[0])}
      />
      <View>
        {symbols.length === 0 && <NoResults search={search} />}
        {symbols.map((symbol) => (
          <Row
            key={symbol}
            tabular
            label={symbol}
            hint={nameOf(describeInstrument(symbol))}
            onPress={() => pick(symbol)}
          />
        ))}
      </View>
    </Sheet>
  );
}
