import {
  type ChartContent,
  type ChartTemplate,
  deleteChartTemplate,
  listChartTemplates,
  MAX_TEMPLATE_NAME,
  saveChartTemplate,
} from "@pregao/protocol";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTexts } from "../../../i18n";
import { describeFailure, useApi } from "../../../session";
import { Button, confirm, ErrorState, Field, IconButton, Loading, Row, Sheet, Text } from "../../../ui";
import { texts } from "../texts";
import type { ChangeLayout } from "./use-layout";

interface TemplatesSheetProps {
  layout: ChartContent;
  onChange: ChangeLayout;
  onClose(): void;
}

export function TemplatesSheet(props: TemplatesSheetProps) {
  return (
    <Sheet title={useTexts(texts)("templates.title")} onClose={props.onClose}>
      <Templates {...props} />
    </Sheet>
  );
}

function Templates({ layout, onChange, onClose }: TemplatesSheetProps) {
  const t = useTexts(texts);
  const api = useApi();
  const [name, setName] = useState("");
  const list = useQuery({ queryKey: ["chartTemplates"], queryFn: () => api.call(listChartTemplates) });
  const edit = useMutation({
    mutationFn: (call: () => Promise<unknown>) => call(),
    onSuccess: () => list.refetch(),
  });
  const isTaken = list.data?.some((template) => template.name === name.trim());

  function save() {
    // An anchor is a moment on this symbol's chart, and means nothing on another.
    const indicators = layout.indicators.map(({ anchor: _, ...indicator }) => indicator);
    const body = { ...layout, indicators, name: name.trim() };
    edit.mutate(() => api.call(saveChartTemplate, { body }), { onSuccess: () => setName("") });
  }

  function apply({ id: _id, name: _name, ...setup }: ChartTemplate) {
    onChange(setup);
    onClose();
  }

  async function remove({ id, name }: ChartTemplate) {
    const question = { title: t("templates.deleteQuestion", { name }), confirmLabel: t("delete") };
    if (await confirm({ ...question, tone: "danger" }))
      edit.mutate(() => api.call(deleteChartTemplate, { params: { id } }));
  }

  return (
    <>
      {list.isPending && <Loading />}
      {list.isError && <ErrorState onRetry={list.refetch} />}
      {list.data?.length === 0 && <Text colour="muted">{t("templates.none")}</Text>}
      <View>
        {list.data?.map((template) => (
          <View key={template.id} style={styles.row}>
            <Row
              label={template.name}
              hint={`${template.timeframe} · ${t(`types.${template.chartType}`)} · ${t("templates.indicators", { count: template.indicators.length })}`}
              trailing={null}
              onPress={() => apply(template)}
              style={styles.wide}
            />
            <IconButton
              icon="trash"
              label={t("templates.delete", { name: template.name })}
              onPress={() => remove(template)}
            />
          </View>
        ))}
      </View>
      <Field
        label={t("templates.name")}
        value={name}
        onChangeText={setName}
        maxLength={MAX_TEMPLATE_NAME}
        error={edit.error ? describeFailure(edit.error) : undefined}
      />
      <Button
        tone="primary"
        label={t(isTaken ? "templates.replace" : "templates.save")}
        disabled={name.trim() === ""}
        busy={edit.isPending}
        onPress={save}
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center" }, wide: { flex: 1 } });
