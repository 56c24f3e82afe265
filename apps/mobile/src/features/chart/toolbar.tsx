import type { ChartContent } from "@pregao/protocol";
import { ScrollView, StyleSheet, View } from "react-native";
import { useTexts } from "../../i18n";
import { Chip, IconButton, margins, Text, TOUCH_SIZE } from "../../ui";
import type { Drawings } from "./drawings/use-drawings";
import { GlyphButton } from "./glyph";
import { texts } from "./texts";

export type SheetName = "timeframe" | "type" | "indicators" | "tools" | "templates";

interface ToolbarProps {
  layout: ChartContent;
  drawings: Drawings;
  onOpen(sheet: SheetName): void;
}

/** One row of one height, whatever it shows, so that the prices below never move. */
export function Toolbar({ layout, drawings, onOpen }: ToolbarProps) {
  const t = useTexts(texts);
  const { tool, chosen, selected } = drawings;
  const undo = (
    <IconButton icon="undo" label={t("drawings.undo")} disabled={!drawings.canUndo} onPress={drawings.undo} />
  );

  if (tool) {
    return (
      <View style={[styles.bar, styles.row]}>
        <Text size="table" colour="accent" numberOfLines={2} style={styles.words}>
          {t(
            tool === "channel"
              ? "drawings.threePoints"
              : tool === "text" || tool === "horizontal"
                ? "drawings.onePoint"
                : "drawings.twoPoints",
            { tool: t(`tools.${tool}`) },
          )}
        </Text>
        <GlyphButton
          name="magnet"
          label={t("drawings.snap")}
          isOn={drawings.snaps}
          onPress={() => drawings.setSnaps(!drawings.snaps)}
        />
        <IconButton icon="close" label={t("drawings.stop")} onPress={() => drawings.arm(null)} />
      </View>
    );
  }
  if (chosen) {
    return (
      <View style={[styles.bar, styles.row]}>
        <Text size="table" weight="semibold" numberOfLines={1} style={styles.words}>
          {t(`tools.${chosen.tool}`)}
        </Text>
        {undo}
        <IconButton icon="edit" label={t("drawings.style")} onPress={() => drawings.setStyling(true)} />
        <GlyphButton
          name="lock"
          label={t("drawings.lock")}
          isOn={chosen.locked ?? false}
          onPress={() => drawings.change(selected, { locked: !chosen.locked })}
        />
        <IconButton
          icon="trash"
          label={t("drawings.delete")}
          disabled={chosen.locked}
          onPress={drawings.remove}
        />
        <IconButton icon="check" colour="accent" label={t("done")} onPress={() => drawings.select(-1)} />
      </View>
    );
  }
  const type = t(`types.${layout.chartType}`);
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.row, styles.chips]}
      >
        <Chip
          icon="down"
          label={layout.timeframe}
          aria-label={`${t("timeframe")}, ${layout.timeframe}`}
          onPress={() => onOpen("timeframe")}
        />
        <Chip
          icon="down"
          label={type}
          aria-label={`${t("chartType")}, ${type}`}
          onPress={() => onOpen("type")}
        />
        <Chip label={t("indicators.title")} onPress={() => onOpen("indicators")} />
        <Chip label={t("drawings.title")} onPress={() => onOpen("tools")} />
        <GlyphButton name="templates" label={t("templates.title")} onPress={() => onOpen("templates")} />
        {drawings.canUndo && undo}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: TOUCH_SIZE },
  row: { flexDirection: "row", alignItems: "center", paddingLeft: margins.instrument },
  chips: { gap: 4 },
  words: { flex: 1 },
});
