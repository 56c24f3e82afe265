import { Cell } from "@pregao/client";
import { roundToTick } from "@pregao/core";
import { StyleSheet, View } from "react-native";
import { useTexts } from "../../i18n";
import { useConnection, useTerminal } from "../../session";
import { useCell, useKeptAlive, useSelected } from "../../state/cell";
import { EmptyState, Loading, Text } from "../../ui";
import { useInstrument } from "../instrument/context";
import { PositionStrip } from "../instrument/position-strip";
import { Ladder } from "./ladder";
import { MARKER_WIDTH } from "./ladder-row";
import { texts } from "./texts";

/** It outlives the tab, so that the next ladder is drawn without waiting to be measured. */
const ladderHeight = new Cell(0);

function LadderOrReason({ height }: { height: number }) {
  const t = useTexts(texts);
  const { watched } = useInstrument();
  const quote = useTerminal().market.quote(watched.symbol);
  const last = useSelected(quote, (latest) => latest?.last ?? null);
  const centre = useSelected(quote, (latest) => latest && (latest.last ?? latest.bid ?? latest.ask));
  if (centre === undefined) return <Loading />;
  if (centre === null) return <EmptyState icon="clock" title={t("noPrice")} hint={t("noPriceHint")} />;
  return <Ladder centre={roundToTick(centre, watched.tick)} last={last} height={height} />;
}

export function DomTab() {
  const t = useTexts(texts);
  const book = useConnection().source?.book ?? "depth";
  const height = useCell(ladderHeight);
  // Asked for now, so that they arrive with the quote and the ladder is first drawn complete.
  const { market } = useTerminal();
  const { symbol } = useInstrument().watched;
  useKeptAlive(market.book(symbol));
  useKeptAlive(market.volumes(symbol));
  return (
    <>
      <PositionStrip />
      {book !== "depth" && (
        <Text size="label" colour="warning" align="center" style={styles.note}>
          {t(`book.${book}`)}
        </Text>
      )}
      <View style={styles.headings}>
        {(["bid", "price", "ask"] as const).map((column) => (
          <Text key={column} size="label" colour="muted" align="center" style={styles.fill}>
            {t(column)}
          </Text>
        ))}
      </View>
      <View style={styles.fill} onLayout={({ nativeEvent }) => ladderHeight.set(nativeEvent.layout.height)}>
        {height > 0 && <LadderOrReason height={height} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  note: { paddingTop: 4 },
  headings: { flexDirection: "row", paddingHorizontal: MARKER_WIDTH, paddingVertical: 4 },
});
