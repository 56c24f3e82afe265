import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { AGGRESSORS, type TapeView } from "@pregao/core";
import { useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { useSelected } from "../../state/cell";
import { Chip, EmptyState, Loading, Text } from "../../ui";
import { useInstrument } from "../instrument/context";
import { type RowKit, TAPE_ROW_HEIGHT, TapeHeadings, TapeRow, useTapeStyles } from "./tape-row";
import { texts } from "./texts";
import { useBrokerNames } from "./use-broker-names";
import { useTapeRows } from "./use-tape-rows";

const rowHeight = () => TAPE_ROW_HEIGHT;

export function TradeList({ view, minQty }: { view: TapeView; minQty: number }) {
  const t = useTexts(texts);
  const format = useFormat();
  const rowStyles = useTapeStyles();
  const brokerName = useBrokerNames();
  const { watched } = useInstrument();
  const { page, isHeld, hold, resume } = useTapeRows(watched.symbol, view, minQty);
  const list = useRef<LegendListRef>(null);
  const rowCount = useSelected(page, (shown) => shown?.rows.length);
  const largeQty = useSelected(page, (shown) => shown?.largeQty ?? 0);
  const followsGap = useSelected(page, (shown) => shown?.followsGap);
  // The list holds places and not trades, so new trades change the text of mounted rows and nothing else.
  const places = useMemo(() => Array.from({ length: rowCount ?? 0 }, (_, place) => place), [rowCount]);
  const kit = useMemo<RowKit>(
    () => ({
      instrument: watched,
      format,
      aggressorMarks: new Map(AGGRESSORS.map((name) => [name, t(`aggressor.${name}`)])),
      brokerName,
      styles: rowStyles,
      largeQty,
    }),
    [watched, format, t, brokerName, rowStyles, largeQty],
  );

  if (rowCount === undefined) return <Loading />;
  if (rowCount === 0)
    return <EmptyState icon="clock" title={t(minQty > watched.lot ? "emptyFiltered" : "empty")} />;
  return (
    <View testID="tape" style={styles.fill}>
      <TapeHeadings />
      <LegendList
        ref={list}
        tabIndex={0}
        data={places}
        extraData={kit}
        keyExtractor={String}
        getFixedItemSize={rowHeight}
        estimatedItemSize={TAPE_ROW_HEIGHT}
        drawDistance={isHeld ? 250 : 0}
        recycleItems
        maintainVisibleContentPosition={false}
        onScroll={({ nativeEvent }) => (nativeEvent.contentOffset.y > 0 ? hold?.() : resume?.())}
        renderItem={({ item }) => <TapeRow page={page} place={item} kit={kit} />}
        ListFooterComponent={
          followsGap ? (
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
