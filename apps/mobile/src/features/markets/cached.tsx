import { ApiError } from "@pregao/client";
import { MINUTE_MS } from "@pregao/core";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { cache } from "../../platform";
import { describeFailure, useConnection } from "../../session";
import { ErrorState, Loading, margins, Text } from "../../ui";
import { texts } from "./texts";

interface Kept<Data> {
  data: Data;
  savedAtMs: number;
}

interface CachedProps<Data> {
  /** Names the answer on the device. */
  name: string;
  load(): Promise<Data>;
  children(data: Data): ReactNode;
}

export function Caption({ children, isWarning }: { children: string; isWarning?: boolean }) {
  return (
    <Text size="label" colour={isWarning ? "warning" : "muted"} style={styles.caption}>
      {children}
    </Text>
  );
}

/** Shows what `load` answers. When it fails, shows the last answer kept on the device, and says from when. */
export function Cached<Data>({ name, load, children }: CachedProps<Data>) {
  const t = useTexts(texts);
  const format = useFormat();
  const isOffline = useConnection().status === "disconnected";
  const key = `content ${name}`;
  const kept = useQuery({
    queryKey: ["kept", key],
    queryFn: async () => (await cache.read<Kept<Data>>(key)) ?? null,
  });
  const fresh = useQuery({
    queryKey: [key],
    refetchInterval: useIsFocused() && MINUTE_MS,
    async queryFn(): Promise<Kept<Data>> {
      const answer = { data: await load(), savedAtMs: Date.now() };
      void cache.write(key, answer);
      return answer;
    },
  });

  const shown = fresh.data ?? kept.data;
  if (!shown) {
    if (!fresh.isError) return <Loading />;
    const isSourceDown = fresh.error instanceof ApiError && fresh.error.code === "source_unavailable";
    return (
      <ErrorState
        message={isSourceDown ? t("unavailable") : describeFailure(fresh.error)}
        onRetry={fresh.refetch}
      />
    );
  }
  return (
    <>
      {children(shown.data)}
      {(fresh.isError || isOffline) && (
        <Caption isWarning>{t("cached", { when: format.dateTime(shown.savedAtMs) })}</Caption>
      )}
    </>
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: margins.list, paddingVertical: 8 } });
