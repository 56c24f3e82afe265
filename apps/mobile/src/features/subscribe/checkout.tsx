import { ApiError, NoAnswerError } from "@pregao/client";
import { useMutation, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useLanguage, useTexts } from "../../i18n";
import { useUser } from "../../session";
import { Button, Spinner, Text, toast } from "../../ui";
import type { Entitlements } from "./entitlements";
import { Note } from "./note";
import { texts } from "./texts";

type Notice = keyof typeof texts.pt.notice;

const REFUSALS: Record<string, Notice> = {
  purchase_of_another_account: "otherAccount",
  purchase_ended: "ended",
  invalid_receipt: "invalid",
  store_unreachable: "storeFailed",
};

function explain(error: unknown): Notice {
  if (error instanceof ApiError) return REFUSALS[error.code] ?? "noAnswer";
  return error instanceof NoAnswerError ? "noAnswer" : "storeFailed";
}

export function Checkout({ entitlements, productId }: { entitlements: Entitlements; productId: string }) {
  const t = useTexts(texts);
  const { isLicensed } = useUser();
  const price = useQuery({
    queryKey: ["plan", "price", productId, useLanguage()],
    queryFn: () => entitlements.price(productId),
  });
  const attempt = useMutation({
    async mutationFn(action: "buy" | "restore") {
      const wasLicensed = isLicensed;
      const outcome = await (action === "buy" ? entitlements.purchase(productId) : entitlements.restore());
      if (outcome === "granted") {
        toast({ tone: "success", title: t("granted") });
        // Gaining a licence leaves this screen by itself. Extending one does not.
        if (wasLicensed) router.dismissTo("/");
      }
      return outcome;
    },
  });
  const notice = attempt.isError ? explain(attempt.error) : attempt.data;
  const isBusyWith = (action: string) => attempt.isPending && attempt.variables === action;

  return (
    <View style={styles.checkout}>
      {notice && notice !== "granted" && (
        <Note
          role="alert"
          icon={attempt.isError ? "warning" : notice === "pending" ? "clock" : "info"}
          colour={attempt.isError ? "sell" : "warning"}
        >
          {t(`notice.${notice}`)}
        </Note>
      )}
      <View style={styles.price}>
        {price.isPending && <Spinner />}
        {price.data ? (
          <Text colour="muted">
            <Text size="title" weight="bold">
              {price.data}
            </Text>{" "}
            {t("perYear")}
          </Text>
        ) : null}
        {price.isError && !price.data && <Text colour="sell">{t("notice.storeFailed")}</Text>}
        {entitlements.isTest && (
          <Text size="table" colour="warning">
            {t("testStoreNote")}
          </Text>
        )}
      </View>
      {price.isError && !price.data ? (
        <Button label={t("retry")} busy={price.isFetching} onPress={() => price.refetch()} />
      ) : (
        <Button
          label={t("buy")}
          tone="primary"
          busy={isBusyWith("buy")}
          disabled={!price.data || attempt.isPending}
          onPress={() => attempt.mutate("buy")}
        />
      )}
      <Button
        label={t("restore")}
        busy={isBusyWith("restore")}
        disabled={attempt.isPending}
        onPress={() => attempt.mutate("restore")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: { gap: 8 },
  price: { minHeight: 32, alignItems: "center", justifyContent: "center" },
});
