import { maskCpf } from "@pregao/core";
import { getEntitlement } from "@pregao/protocol";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useFormat, useTexts } from "../../i18n";
import { phoneStore } from "../../platform/store";
import { signOut, useApi, useUser } from "../../session";
import { confirm, Row, toast } from "../../ui";
import { LockSwitch } from "../lock/lock-switch";
import { texts } from "./texts";

function Licence() {
  const t = useTexts(texts);
  const format = useFormat();
  const api = useApi();
  const { licenceType, licenceExpiresAt, isLicensed } = useUser();
  const subscription = useQuery({
    queryKey: ["entitlement", licenceExpiresAt, isLicensed],
    queryFn: () => api.call(getEntitlement),
  }).data?.subscription;
  const isSubscribed = subscription && subscription.status !== "expired";
  const mobileOnly = licenceType === "mobile_sub" ? t("licence.mobileOnly") : undefined;
  const expiry =
    licenceExpiresAt === null
      ? undefined
      : t(isLicensed ? "licence.until" : "licence.expired", { date: format.date(licenceExpiresAt) });

  const manage = (productId: string) =>
    phoneStore?.manage(productId).catch(() => toast({ tone: "error", title: t("licence.manageFailed") }));

  return (
    <>
      <Row
        label={t(`licence.${licenceType ?? "none"}`)}
        hint={subscription?.status === "grace" ? t("licence.grace") : mobileOnly}
        value={expiry}
      />
      {subscription && subscription.store === phoneStore?.name && (
        <Row label={t("licence.manage")} onPress={() => manage(subscription.productId)} />
      )}
      {!isSubscribed && <Row label={t("licence.subscribe")} onPress={() => router.navigate("/subscribe")} />}
    </>
  );
}

export function AccountSettings() {
  const t = useTexts(texts);
  const { displayName, cpf } = useUser();

  async function askToSignOut() {
    const question = { title: t("signOut.question"), body: t("signOut.warning") };
    if (await confirm({ ...question, confirmLabel: t("signOut.label") })) signOut();
  }

  return (
    <>
      {/* Screenshots of a terminal get shared, so only the middle of the CPF shows. */}
      <Row label={displayName} value={`•••${maskCpf(cpf).slice(3, -2)}••`} />
      <Licence />
      <LockSwitch />
      <Row label={t("signOut.label")} onPress={askToSignOut} />
    </>
  );
}
