import { isWorking, MODES } from "@pregao/core";
import { getAccount } from "@pregao/protocol";
import { useQueries } from "@tanstack/react-query";
import { router } from "expo-router";
import { View } from "react-native";
import { useTexts } from "../../i18n";
import { useApi } from "../../session";
import { Row, Text } from "../../ui";
import { useSwitchMode } from "../shell/use-switch-mode";
import { texts } from "./texts";

const REFRESH_MS = 5000;

/** Leads to whatever is still open, in either mode, so that an ended licence traps nobody in the market. */
export function StillOpen() {
  const t = useTexts(texts);
  const api = useApi();
  const switchMode = useSwitchMode();
  const accounts = useQueries({
    queries: MODES.map((mode) => ({
      queryKey: ["stillOpen", mode],
      queryFn: () => api.call(getAccount, { query: { mode } }),
      refetchInterval: REFRESH_MS,
    })),
  });
  if (accounts.some(({ isError }) => isError)) {
    return <Row label={t("ordersAndPositions")} onPress={() => router.push("/positions")} />;
  }

  const open = MODES.flatMap((mode, index) => {
    const { positions = [], orders = [] } = accounts[index]?.data ?? {};
    return [
      { mode, kind: "positions", count: positions.filter(({ qty }) => qty !== 0).length } as const,
      { mode, kind: "orders", count: orders.filter(isWorking).length } as const,
    ];
  }).filter(({ count }) => count > 0);
  if (open.length === 0) return null;

  return (
    <View>
      <Text role="heading" weight="semibold" colour="warning">
        {t("stillOpen")}
      </Text>
      <Text size="table" colour="muted">
        {t("stillOpenHint")}
      </Text>
      {open.map(({ mode, kind, count }) => (
        <Row
          key={mode + kind}
          label={`${t(kind)} · ${t(`mode.${mode}`)}`}
          value={String(count)}
          onPress={async () => (await switchMode(mode)) && router.push(`/${kind}`)}
        />
      ))}
    </View>
  );
}
