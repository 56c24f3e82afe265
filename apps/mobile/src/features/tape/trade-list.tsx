import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import type { TapeView } from "@pregao/core";
import { useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { Chip, EmptyState, Loading, Text } from "../../ui";
import { useInstrument } from "../instrument/context";
import { type RowKit, TAPE_ROW_HEIGHT, TapeHeadings, TapeRow, useTapeStyles } from "./tape-row";
import { texts } from "./texts";
import { useBrokerNames } from "./use-broker-names";
import { useTapeRows } from "./use-tape-rows";

// Rows are keyed by place, so new trades change the text of mounted rows and nothing is laid out again.
const keyByPlace = (_row: unknown, index: number) => String(index);
const rowHeight = () => TAPE_ROW_HEIGHT;

export function TradeList({ view, minQty }: { view: TapeView; minQty: number }) {
  const t = useTexts(texts);
  const format = useFormat();
  const rowStyles = useTapeStyles();
  const brokerName = useBrokerNames();
  const { watched } = useInstrument();
  const { page, isHeld, hold, resume } = useTapeRows(watched.symbol, view, minQty);
  const list = useRef<LegendListRef>(null);
  const largeQty = page?.largeQty ?? 0;
  const kit = useMemo<RowKit>(
    () => ({ instrument: watched, format, t, brokerName, styles: rowStyles, largeQty }),
    [watched, format, t, brokerName, rowStyles, largeQty],
  );

  if (!page) return <Loading />;
  if (page.rows.length === 0)
    return <EmptyState icon="clock" title={t(minQty > watched.lot ? "emptyFiltered" : "empty")} />;
  return (
    <View testID="tape" style={styles.fill}>
      <TapeHeadings />
      <LegendList
        ref={list}
        data={page.rows}
        extraData={kit}
        keyExtractor={keyByPlace}
        getFixedItemSize={rowHeight}
        estimatedItemSize={TAPE_ROW_HEIGHT}
        drawDistance={isHeld ? 250 : 0}
        recycleItems
        maintainVisibleContentPosition={false}
        onScroll={({ nativeEvent }) => (nativeEvent.contentOffset.y > 0 ? hold?.() : resume?.())}
        renderItem={({ item }) => <TapeRow trade={item} kit={kit} />}
        ListFooterComponent={
          page.followsGap ? (
            <Text size="label" colour="warning" align="center" style={styles.gap}>
              {t("gap")}
            </Text>
          ) : null
        }
      />
      {isHeld && (
        <Chip
          selected
          icon="up"
          label={t("backToLive")}
          onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
          style={styles.backToLive}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gap: { padding: 8 },
  backToLive: { position: "absolute", bottom: 0, alignSelf: "center" },
});
