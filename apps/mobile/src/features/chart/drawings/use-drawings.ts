import type { Drawing, Tool } from "@pregao/chart";
import { MAX_DRAWINGS } from "@pregao/protocol";
import { useState } from "react";
import { useTexts } from "../../../i18n";
import { toast } from "../../../ui";
import { texts } from "../texts";

const MAX_UNDO_STEPS = 50;

/** What is being drawn, selected or styled, and the way back from each change. */
export function useDrawings(drawings: Drawing[], save: (drawings: Drawing[]) => void) {
  const t = useTexts(texts);
  const [tool, setTool] = useState<Tool | null>(null);
  const [selected, select] = useState(-1);
  const [snaps, setSnaps] = useState(true);
  const [past, setPast] = useState<Drawing[][]>([]);
  const [isStyling, setStyling] = useState(false);

  function commit(next: Drawing[]) {
    setPast([...past, drawings].slice(-MAX_UNDO_STEPS));
    save(next);
  }

  return {
    tool,
    selected,
    chosen: drawings[selected],
    snaps,
    isStyling,
    canUndo: past.length > 0,
    select,
    setSnaps,
    setStyling,
    arm(next: Tool | null) {
      if (next && drawings.length >= MAX_DRAWINGS)
        return toast({ tone: "error", title: t("drawings.full", { count: MAX_DRAWINGS }) });
      select(-1);
      setTool(next);
    },
    add(drawing: Drawing) {
      const isText = drawing.tool === "text";
      commit([...drawings, isText ? { ...drawing, text: t("tools.text") } : drawing]);
      setTool(null);
      select(drawings.length);
      setStyling(isText);
    },
    change: (index: number, fields: Partial<Drawing>) =>
      commit(drawings.map((drawing, place) => (place === index ? { ...drawing, ...fields } : drawing))),
    remove() {
      commit(drawings.filter((_, place) => place !== selected));
      select(-1);
    },
    undo() {
      const before = past.at(-1);
      if (!before) return;
      setPast(past.slice(0, -1));
      if (before.length !== drawings.length) select(-1);
      save(before);
    },
  };
}

export type Drawings = ReturnType<typeof useDrawings>;
