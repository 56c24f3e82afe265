import {
  createWatchlist,
  deleteWatchlist,
  MAX_WATCHLIST_NAME_LENGTH,
  MAX_WATCHLISTS,
  updateWatchlist,
  type Watchlist,
} from "@pregao/protocol";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTexts } from "../../i18n";
import { describeFailure, useApi } from "../../session";
import { Button, confirm, Field, Icon, IconButton, Row, Sheet } from "../../ui";
import { texts } from "./texts";
import { nameOf, storeLists, withList } from "./use-watchlists";

interface ListsSheetProps {
  lists: Watchlist[];
  chosenId: string;
  onChoose(id: string): void;
  onClose(): void;
}

export function ListsSheet({ lists, chosenId, onChoose, onClose }: ListsSheetProps) {
  const t = useTexts(texts);
  const [editing, setEditing] = useState<{ list?: Watchlist }>();

  function choose(id: string) {
    onChoose(id);
    onClose();
  }

  if (editing) {
    const { list } = editing;
    const title = list ? t("lists.edit", { name: nameOf(list) }) : t("lists.create");
    return (
      <Sheet key="form" title={title} onClose={onClose}>
        <ListForm
          list={list}
          canDelete={lists.length > 1}
          onSaved={list ? onClose : choose}
          onDeleted={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet key="lists" title={t("lists.title")} onClose={onClose}>
      <View>
        {lists.map((list) => (
          <View key={list.id} style={styles.line}>
            <Row
              label={nameOf(list)}
              hint={t("lists.size", { count: list.symbols.length })}
              trailing={list.id === chosenId && <Icon name="check" colour="accent" />}
              onPress={() => choose(list.id)}
              style={styles.list}
            />
            <IconButton
              icon="edit"
              label={t("lists.edit", { name: nameOf(list) })}
              onPress={() => setEditing({ list })}
            />
          </View>
        ))}
      </View>
      {lists.length < MAX_WATCHLISTS && <Button label={t("lists.create")} onPress={() => setEditing({})} />}
    </Sheet>
  );
}

interface ListFormProps {
  /** Absent for a new list. */
  list?: Watchlist;
  canDelete: boolean;
  onSaved(id: string): void;
  onDeleted(): void;
}

function ListForm({ list, canDelete, onSaved, onDeleted }: ListFormProps) {
  const t = useTexts(texts);
  const api = useApi();
  const queries = useQueryClient();
  const [name, setName] = useState(list ? nameOf(list) : "");
  const [problem, setProblem] = useState<string>();
  const onError = (error: unknown) => setProblem(describeFailure(error));

  const saving = useMutation({
    mutationFn: (body: { name: string }) =>
      list
        ? api.call(updateWatchlist, { params: { id: list.id }, body })
        : api.call(createWatchlist, { body }),
    onSuccess: (saved) => storeLists(queries, withList(saved)).then(() => onSaved(saved.id)),
    onError,
  });

  const deleting = useMutation({
    mutationFn: (id: string) => api.call(deleteWatchlist, { params: { id } }),
    onSuccess: (_done, id) =>
      storeLists(queries, (lists) => lists.filter((other) => other.id !== id)).then(onDeleted),
    onError,
  });

  function save() {
    if (name.trim() === "") setProblem(t("lists.missingName"));
    else if (!saving.isPending) saving.mutate({ name: name.trim() });
  }

  async function askToDelete(doomed: Watchlist) {
    const title = t("lists.deleteQuestion", { name: nameOf(doomed) });
    if (
      await confirm({ title, body: t("lists.deleteBody"), confirmLabel: t("lists.delete"), tone: "sell" })
    ) {
      deleting.mutate(doomed.id);
    }
  }

  return (
    <>
      <Field
        label={t("lists.name")}
        value={name}
        error={problem}
        maxLength={MAX_WATCHLIST_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={(text) => {
          setName(text);
          setProblem(undefined);
        }}
        onSubmitEditing={save}
      />
      <Button label={t("lists.save")} tone="primary" busy={saving.isPending} onPress={save} />
      {list && canDelete && (
        <Button
          label={t("lists.delete")}
          tone="danger"
          busy={deleting.isPending}
          onPress={() => askToDelete(list)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 8, marginRight: -12 },
  list: { flex: 1 },
});
