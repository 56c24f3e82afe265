import { LegendList } from "@legendapp/list/react-native";
import { isWorking, type Order } from "@pregao/core";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useTexts } from "../../i18n";
import { EmptyState, Screen, Tabs } from "../../ui";
import { openInstrument } from "../shell/open-instrument";
import { AccountGate, ModifySheet, useAccount, useUnansweredTickets } from "../ticket";
import { keyOf, OrderRow } from "./order-row";
import { texts } from "./texts";

const TABS = ["open", "filled", "cancelled", "rejected"] as const;
type Tab = (typeof TABS)[number];

const tabOf = (order: Order): Tab => (isWorking(order) ? "open" : (order.status as Tab));

export function OrdersScreen() {
  const t = useTexts(texts);
  const { orders, working, status } = useAccount();
  const unanswered = useUnansweredTickets();
  const [tab, setTab] = useState<Tab>("open");
  const [modifying, setModifying] = useState<Order>();

  // A tapped push names the order to show.
  const linkedId = useLocalSearchParams<{ order?: string }>().order;
  const linked = orders.find(({ id }) => id === linkedId);
  const linkedTab = linked && tabOf(linked);
  useEffect(() => {
    if (linkedId && linkedTab) setTab(linkedTab);
  }, [linkedId, linkedTab]);

  const entries =
    tab === "open" ? [...unanswered, ...working] : orders.filter((order) => tabOf(order) === tab);
  const tabs = TABS.map((value) => ({ value, label: t(`tab.${value}`) }));
  return (
    <Screen title={t("title")} tabs={<Tabs tabs={tabs} value={tab} onChange={setTab} />}>
      <AccountGate>
        {entries.length === 0 ? (
          <EmptyState icon="orders" title={t(`empty.${tab}`)} />
        ) : (
          <LegendList
            key={tab}
            data={entries}
            extraData={`${status} ${linkedId}`}
            keyExtractor={keyOf}
            estimatedItemSize={63}
            recycleItems={false}
            renderItem={({ item }) => (
              <OrderRow
                entry={item}
                disabled={status !== "fresh"}
                isHighlighted={item === linked}
                onOpen={openInstrument}
                onModify={setModifying}
              />
            )}
          />
        )}
      </AccountGate>
      {modifying && working.some(({ id }) => id === modifying.id) && (
        <ModifySheet order={modifying} onClose={() => setModifying(undefined)} />
      )}
    </Screen>
  );
}
