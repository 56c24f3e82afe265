import type { User } from "@pregao/protocol";
import { router } from "expo-router";
import { ScrollView, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { describeFailure, signOut, useUser } from "../../session";
import { ErrorState, Loading, makeStyles, margins, Row, radii, Screen, Text } from "../../ui";
import { Checkout } from "./checkout";
import { Note } from "./note";
import { StillOpen } from "./still-open";
import { texts } from "./texts";
import { useEntitlements } from "./use-entitlements";

const BENEFITS = ["market", "chart", "orders", "simulator"] as const;

function Standing({ isLicensed, licenceExpiresAt }: User) {
  const t = useTexts(texts);
  const format = useFormat();
  return (
    <Text prose size="price" weight="semibold">
      {licenceExpiresAt === null
        ? t("noLicence")
        : t(isLicensed ? "activeUntil" : "expired", { date: format.date(licenceExpiresAt) })}
    </Text>
  );
}

function Offer() {
  const t = useTexts(texts);
  const { plan, entitlements } = useEntitlements();
  if (plan.isPending) return <Loading />;
  if (!plan.data) return <ErrorState message={describeFailure(plan.error)} onRetry={plan.refetch} />;
  if (!entitlements) return <Note icon="info">{t("notSoldHere")}</Note>;
  return <Checkout entitlements={entitlements} productId={plan.data.productId} />;
}

export function SubscribeScreen() {
  const t = useTexts(texts);
  const styles = useStyles();
  const user = useUser();
  return (
    <Screen title={t("title")} back={user.isLicensed}>
      <ScrollView contentContainerStyle={styles.page}>
        <Standing {...user} />
        {!user.isLicensed && <StillOpen />}
        <View style={styles.plan}>
          <Text prose role="heading" weight="bold">
            {t("plan")}
          </Text>
          {BENEFITS.map((benefit) => (
            <Note key={benefit} icon="check" colour="accent">
              {t(`benefit.${benefit}`)}
            </Note>
          ))}
          <View style={styles.limit}>
            <Note icon="info">{t("mobileOnly")}</Note>
          </View>
        </View>
        <Offer />
        <Text prose size="table" colour="muted" align="center">
          {t("renewal")}
        </Text>
        {!user.isLicensed && (
          <View>
            <Row label={t("account")} onPress={() => router.push("/settings")} />
            <Row label={t("signOut")} trailing={null} onPress={signOut} />
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  page: { gap: 12, padding: margins.list },
  plan: { gap: 8, padding: 12, borderRadius: radii.control, backgroundColor: colours.surface },
  limit: { paddingTop: 8, borderTopWidth: 1, borderColor: colours.selected },
}));
