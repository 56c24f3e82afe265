import { Cell } from "@pregao/client";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTexts } from "../i18n";
import { useCell } from "../state/cell";
import { Button, type ButtonTone } from "./button";
import { Sheet } from "./sheet";
import { Text } from "./text";
import { texts } from "./texts";

interface Question {
  title: string;
  body?: ReactNode;
  confirmLabel: string;
  /** Defaults to "Back", since "Cancel" means something else to a trader. */
  cancelLabel?: string;
  tone?: ButtonTone;
}

interface Asked extends Question {
  id: number;
  resolve(confirmed: boolean): void;
}

const openQuestion = new Cell<Asked | null>(null);
let questions = 0;

function answer(confirmed: boolean): void {
  openQuestion.get()?.resolve(confirmed);
  openQuestion.set(null);
}

/** Answers no to the open question, if there is one. */
export const dismissConfirm = (): void => answer(false);

/** Asks in a sheet. Closing it, or asking something else meanwhile, answers no. */
export function confirm(question: Question): Promise<boolean> {
  dismissConfirm();
  return new Promise((resolve) => openQuestion.set({ ...question, id: questions++, resolve }));
}

export function ConfirmHost() {
  const t = useTexts(texts);
  const asked = useCell(openQuestion);
  if (!asked) return null;
  const { id, title, body, confirmLabel, cancelLabel = t("back"), tone = "primary" } = asked;
  return (
    <Sheet key={id} title={title} onClose={dismissConfirm}>
      {typeof body === "string" ? (
        <Text prose colour="muted">
          {body}
        </Text>
      ) : (
        body
      )}
      <View style={styles.buttons}>
        <Button label={cancelLabel} onPress={dismissConfirm} style={styles.cancel} />
        <Button label={confirmLabel} tone={tone} onPress={() => answer(true)} style={styles.confirm} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 8, marginTop: 4 },
  cancel: { flex: 2 },
  confirm: { flex: 3 },
});
