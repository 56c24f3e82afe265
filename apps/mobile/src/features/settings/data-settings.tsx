import { ApiError } from "@pregao/client";
import { deleteMyAccount, exportMyData } from "@pregao/protocol";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTexts } from "../../i18n";
import { removeSavedFile, saveTextFile } from "../../platform/save-file";
import { describeFailure, showFailure, signOut, useApi } from "../../session";
import { Button, Field, Row, Sheet, Spinner, Text, toast } from "../../ui";
import { texts } from "./texts";

const EXPORT_FILE = "pregao.json";

function Export() {
  const t = useTexts(texts);
  const api = useApi();
  const save = useMutation({
    mutationFn: async () => saveTextFile(EXPORT_FILE, JSON.stringify(await api.call(exportMyData), null, 2)),
    onError: (error): void => showFailure(t("export.failed"), error, () => save.mutate()),
  });
  // The phone's copy must not outlast the sign-in.
  useEffect(() => () => removeSavedFile(EXPORT_FILE), []);

  return (
    <Row
      label={t("export.label")}
      hint={t("export.hint")}
      disabled={save.isPending}
      trailing={save.isPending ? <Spinner /> : undefined}
      onPress={() => save.mutate()}
    />
  );
}

function DeletionForm() {
  const t = useTexts(texts);
  const api = useApi();
  const [typed, setTyped] = useState("");
  const word = t("deletion.word");
  const deletion = useMutation({
    mutationFn: () => api.call(deleteMyAccount, { body: { confirm: "delete my account" } }),
    onSuccess() {
      signOut();
      toast({ tone: "success", title: t("deletion.done"), body: t("deletion.kept") });
    },
  });
  const { error } = deletion;
  const isBlocked = error instanceof ApiError && error.code === "open_exposure";

  return (
    <>
      <Text prose>{t("deletion.erased")}</Text>
      <Text prose colour="muted">
        {t("deletion.kept")}
      </Text>
      <Text prose colour="muted">
        {t("deletion.subscription")}
      </Text>
      <Field
        label={t("deletion.field", { word })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        error={isBlocked ? t("deletion.blocked") : error ? describeFailure(error) : undefined}
      />
      <Button
        label={t("deletion.confirm")}
        tone="sell"
        busy={deletion.isPending}
        disabled={typed.trim().toUpperCase() !== word}
        onPress={() => deletion.mutate()}
      />
    </>
  );
}

export function DataSettings() {
  const t = useTexts(texts);
  const [isDeleting, setDeleting] = useState(false);
  return (
    <>
      <Export />
      <Row label={t("deletion.label")} colour="sell" onPress={() => setDeleting(true)} />
      <Sheet open={isDeleting} title={t("deletion.label")} onClose={() => setDeleting(false)}>
        <DeletionForm />
      </Sheet>
    </>
  );
}
