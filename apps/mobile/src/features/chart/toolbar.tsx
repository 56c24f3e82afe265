import type { ChartContent } from "@pregao/protocol";
import type { ComponentProps, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useTexts } from "../../i18n";
import { Chip, IconButton, margins, Text, TOUCH_SIZE } from "../../ui";
import type { Drawings } from "./drawings/use-drawings";
import { GlyphButton } from "./glyph";
import { texts } from "./texts";

export type SheetName = "timeframe" | "type" | "indicators" | "tools" | "templates";

/** On a narrower screen the Portuguese words would push the last button out of sight. */
const ROOM_FOR_WORDS = 390;

interface ToolbarProps {
  isRail: boolean;
  layout: ChartContent;
  drawings: Drawings;
  onOpen(sheet: SheetName): void;
}

/** A row above the chart or a rail beside it, of one size whatever it shows, so that the prices never move. */
function Strip({ isRail, children }: { isRail: boolean; children: ReactNode }) {
  return (
    <View style={isRail ? styles.rail : styles.bar}>
      <ScrollView
        horizontal={!isRail}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.row, isRail && styles.wrapped]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** Says in a strip what its buttons are about. */
function Heading({ isRail, ...text }: { isRail: boolean } & ComponentProps<typeof Text>) {
  return (
    <Text
      size="table"
      numberOfLines={isRail ? undefined : 2}
      style={isRail ? styles.heading : styles.words}
      {...text}
    />
  );
}

export function Toolbar({ isRail, layout, drawings, onOpen }: ToolbarProps) {
  const t = useTexts(texts);
  const isNarrow = useWindowDimensions().width < ROOM_FOR_WORDS;
  const { tool, chosen, selected } = drawings;
  const undo = (
    <IconButton icon="undo" label={t("drawings.undo")} disabled={!drawings.canUndo} onPress={drawings.undo} />
  );

  if (tool) {
    return (
      <Strip isRail={isRail}>
        <Heading isRail={isRail} colour="accent">
          {t(
            tool === "channel"
              ? "drawings.threePoints"
              : tool === "text" || tool === "horizontal"
                ? "drawings.onePoint"
                : "drawings.twoPoints",
            { tool: t(`tools.${tool}`) },
          )}
        </Heading>
        <GlyphButton
          name="magnet"
          label={t("drawings.snap")}
          isOn={drawings.snaps}
          onPress={() => drawings.setSnaps(!drawings.snaps)}
        />
        <IconButton icon="close" label={t("drawings.stop")} onPress={() => drawings.arm(null)} />
      </Strip>
    );
  }
  if (chosen) {
    return (
      <Strip isRail={isRail}>
        <Heading isRail={isRail} weight="semibold">
          {t(`tools.${chosen.tool}`)}
        </Heading>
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
      </Strip>
    );
  }
  const type = t(`types.${layout.chartType}`);
  return (
    <Strip isRail={isRail}>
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
      {isNarrow ? (
        <IconButton icon="edit" label={t("drawings.title")} onPress={() => onOpen("tools")} />
      ) : (
        <Chip label={t("drawings.title")} onPress={() => onOpen("tools")} />
      )}
      {drawings.canUndo && undo}
      <GlyphButton name="templates" label={t("templates.title")} onPress={() => onOpen("templates")} />
    </Strip>
  );
}

const styles = StyleSheet.create({
  bar: { height: TOUCH_SIZE },
  rail: { width: 144 },
  row: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    columnGap: 4,
    paddingLeft: margins.instrument,
  },
  wrapped: { flexWrap: "wrap", alignContent: "flex-start" },
  words: { flex: 1, width: 0 },
  heading: { width: "100%", paddingTop: 8 },
});
