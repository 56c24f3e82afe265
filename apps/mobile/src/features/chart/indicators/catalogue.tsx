import {
  FAMILY_NAMES,
  type Family,
  INDICATORS,
  type IndicatorDefinition,
  searchIndicators,
} from "@pregao/indicators";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useLanguage, useTexts } from "../../../i18n";
import { useSession, useSettings } from "../../../session";
import { Chip, Field, Icon, Row, Text } from "../../../ui";
import { GlyphButton } from "../glyph";
import { texts } from "../texts";

function useFavourites() {
  const { favouriteIndicators: favourites } = useSettings();
  const { changeSettings } = useSession();
  function toggle(code: string) {
    const next = favourites.includes(code)
      ? favourites.filter((other) => other !== code)
      : [...favourites, code];
    void changeSettings({ favouriteIndicators: next });
  }
  return { favourites, toggle };
}

interface CatalogueProps {
  /** The codes already on the chart. */
  added: string[];
  isFull: boolean;
  onAdd(definition: IndicatorDefinition): void;
}

export function Catalogue({ added, isFull, onAdd }: CatalogueProps) {
  const t = useTexts(texts);
  const language = useLanguage();
  const { favourites, toggle } = useFavourites();
  const [query, setQuery] = useState("");
  const [shelf, setShelf] = useState<Family | "favourites">("favourites");
  const isSearching = query.trim() !== "";
  const found = isSearching
    ? searchIndicators(query)
    : INDICATORS.filter(({ code, family }) =>
        shelf === "favourites" ? favourites.includes(code) : family === shelf,
      );

  return (
    <View>
      <Field
        hideLabel
        label={t("indicators.search", { count: INDICATORS.length })}
        placeholder={t("indicators.search", { count: INDICATORS.length })}
        autoCapitalize="none"
        value={query}
        onChangeText={setQuery}
      />
      {!isSearching && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.shelves}>
          {(["favourites", ...Object.keys(FAMILY_NAMES)] as (typeof shelf)[]).map((one) => (
            <Chip
              key={one}
              label={one === "favourites" ? t("indicators.favourites") : FAMILY_NAMES[one][language]}
              selected={one === shelf}
              onPress={() => setShelf(one)}
            />
          ))}
        </ScrollView>
      )}
      {(found.length === 0 || isFull) && (
        <Text colour="muted" style={styles.hint}>
          {t(isFull ? "indicators.full" : isSearching ? "indicators.notFound" : "indicators.noFavourites")}
        </Text>
      )}
      {found.map((definition) => {
        const { code } = definition;
        const name = definition.name[language];
        return (
          <View key={code} style={styles.row}>
            <GlyphButton
              name="star"
              label={t("indicators.favourite", { name })}
              isOn={favourites.includes(code)}
              onPress={() => toggle(code)}
            />
            <Row
              label={name}
              aria-label={t("indicators.add", { name })}
              hint={`${definition.abbreviation[language]} · ${t(`indicators.${definition.placement}`)}`}
              disabled={isFull}
              trailing={<Icon name={added.includes(code) ? "check" : "plus"} colour="accent" size={18} />}
              onPress={() => onAdd(definition)}
              style={styles.wide}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  shelves: { gap: 4, paddingTop: 4 },
  hint: { paddingVertical: 12 },
  row: { flexDirection: "row", alignItems: "center", marginLeft: -10 },
  wide: { flex: 1, paddingRight: 4 },
});
