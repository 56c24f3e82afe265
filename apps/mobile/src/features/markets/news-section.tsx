import { DEMO_SOURCE, listNews, type NewsItem } from "@pregao/protocol";
import { useState } from "react";
import { Linking, ScrollView } from "react-native";
import { useFormat, useLanguage, useTexts } from "../../i18n";
import { useApi } from "../../session";
import { Button, EmptyState, makeStyles, margins, Sheet, Text, Touchable } from "../../ui";
import { Cached, Caption } from "./cached";
import { texts } from "./texts";

function Byline({ item }: { item: NewsItem }) {
  return (
    <Text size="table" colour="muted">
      {item.source} · {useFormat().dateTime(item.publishedAt)}
    </Text>
  );
}

export function NewsSection() {
  const t = useTexts(texts);
  const styles = useStyles();
  const api = useApi();
  const lang = useLanguage();
  const [opened, setOpened] = useState<NewsItem>();
  const url = opened?.url;
  return (
    <>
      <Cached name={`news ${lang}`} load={() => api.call(listNews, { query: { lang } })}>
        {(items) => (
          <ScrollView contentContainerStyle={styles.list}>
            {items.length === 0 && <EmptyState icon="globe" title={t("noNews")} />}
            {items.some(({ source }) => source === DEMO_SOURCE) && <Caption isWarning>{t("demo")}</Caption>}
            {items.map((item) => (
              <Touchable
                key={item.id}
                testID="headline"
                aria-label={item.headline}
                onPress={() => setOpened(item)}
                style={styles.item}
              >
                <Text prose weight="semibold">
                  {item.headline}
                </Text>
                <Byline item={item} />
              </Touchable>
            ))}
          </ScrollView>
        )}
      </Cached>
      {opened && (
        <Sheet title={opened.headline} onClose={() => setOpened(undefined)}>
          <Byline item={opened} />
          <Text prose selectable>
            {opened.summary}
          </Text>
          {url && <Button label={t("readMore")} onPress={() => Linking.openURL(url)} />}
        </Sheet>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  item: {
    gap: 4,
    marginHorizontal: margins.list,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  list: { flexGrow: 1 },
}));
