import type { Drawing } from "@pregao/chart";
import { DRAWING_TOOLS, MAX_DRAWING_TEXT } from "@pregao/protocol";
import { useState } from "react";
import { View } from "react-native";
import { useTexts } from "../../../i18n";
import { Button, Field, makeStyles, radii, Segmented, Sheet, SwitchRow, Text, Touchable } from "../../../ui";
import { Glyph } from "../glyph";
import { Swatches } from "../swatches";
import { texts } from "../texts";
import type { Drawings } from "./use-drawings";

export function ToolsSheet({ drawings, onClose }: { drawings: Drawings; onClose(): void }) {
  const t = useTexts(texts);
  const styles = useStyles();
  return (
    <Sheet title={t("drawings.title")} onClose={onClose}>
      <View style={styles.grid}>
        {DRAWING_TOOLS.map((tool) => (
          <Touchable
            key={tool}
            aria-label={t(`tools.${tool}`)}
            style={styles.tool}
            onPress={() => {
              drawings.arm(tool);
              onClose();
            }}
          >
            <Glyph name={tool} colour="text" />
            <Text size="label" align="center">
              {t(`tools.${tool}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <SwitchRow label={t("drawings.snap")} value={drawings.snaps} onChange={drawings.setSnaps} />
      {drawings.canUndo && <Button label={t("drawings.undo")} onPress={drawings.undo} />}
    </Sheet>
  );
}

/** Its changes are saved together when it closes, and so are undone together. */
export function AppearanceSheet({ drawing, onDone }: { drawing: Drawing; onDone(drawing: Drawing): void }) {
  const t = useTexts(texts);
  const [draft, setDraft] = useState(drawing);
  const change = (fields: Partial<Drawing>) => setDraft({ ...draft, ...fields });
  const finish = () => onDone({ ...draft, text: draft.text?.trim() || drawing.text });
  return (
    <Sheet title={t(`tools.${drawing.tool}`)} onClose={finish}>
      {drawing.tool === "text" ? (
        <TextField first={drawing.text ?? ""} onChange={(text) => change({ text })} onSubmit={finish} />
      ) : (
        <>
          <Segmented
            label={t("drawings.width")}
            options={([1, 2, 3] as const).map((value) => ({ value, label: t(`drawings.width${value}`) }))}
            value={draft.width ?? 1}
            onChange={(width) => change({ width })}
          />
          <SwitchRow
            label={t("drawings.dashed")}
            value={draft.dashed ?? false}
            onChange={(dashed) => change({ dashed })}
          />
        </>
      )}
      <Swatches label={t("drawings.colour")} value={draft.color} onChange={(color) => change({ color })} />
      <Button label={t("done")} tone="primary" onPress={finish} />
    </Sheet>
  );
}

/** It keeps its own text, since a value passed through the sheet's portal would arrive a frame after the key. */
function TextField({
  first,
  onChange,
  onSubmit,
}: {
  first: string;
  onChange(text: string): void;
  onSubmit(): void;
}) {
  const label = useTexts(texts)("drawings.words");
  return (
    <Field
      label={label}
      defaultValue={first}
      selectTextOnFocus
      maxLength={MAX_DRAWING_TEXT}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tool: {
    flexBasis: "22%",
    flexGrow: 1,
    minHeight: 68,
    gap: 6,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    backgroundColor: colours.raised,
  },
}));
