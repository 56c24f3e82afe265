import type { Order } from "@pregao/core";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTexts } from "../../i18n";
import { EmptyState, margins, Sheet } from "../../ui";
import { AccountGate, ModifySheet, useAccount, useUnansweredTickets, useWorkingOrders } from "../ticket";
import { keyOf, OrderRow } from "./order-row";
import { texts } from "./texts";

/** One symbol's open orders, wherever they rest, without leaving its prices. */
export function SymbolOrdersSheet({ symbol, onClose }: { symbol: string; onClose(): void }) {
  const t = useTexts(texts);
  const { status } = useAccount();
  const working = useWorkingOrders(symbol);
  const entries = [...useUnansweredTickets().filter((ticket) => ticket.symbol === symbol), ...working];
  const [modifying, setModifying] = useState<Order>();

  if (modifying && working.some(({ id }) => id === modifying.id)) {
    return <ModifySheet order={modifying} onClose={onClose} />;
  }
  // It is tall so that it does not resize, and bring another row under the finger, as orders fill.
  return (
    <Sheet tall title={t("openIn", { symbol })} onClose={onClose}>
      <AccountGate>
        {entries.length === 0 && <EmptyState icon="orders" title={t("empty.open")} />}
        <View style={styles.rows}>
          {entries.map((entry) => (
            <OrderRow
              key={keyOf(entry)}
              entry={entry}
              disabled={status !== "fresh"}
              onModify={setModifying}
            />
          ))}
        </View>
      </AccountGate>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -margins.list } });
