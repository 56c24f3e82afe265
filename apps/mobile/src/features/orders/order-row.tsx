import type { SentTicket } from "@pregao/client";
import { describeInstrument, isWorking, type Order } from "@pregao/core";
import { View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { IconButton, ignoreBounce, makeStyles, margins, Text, Touchable } from "../../ui";
import { describeOrder, describeReason, ticketTexts, useTrader } from "../ticket";
import { texts } from "./texts";

interface OrderRowProps {
  entry: Order | SentTicket;
  disabled: boolean;
  isHighlighted?: boolean;
  onOpen?(symbol: string): void;
  onModify(order: Order): void;
}

export const keyOf = (entry: Order | SentTicket): string => ("id" in entry ? entry.id : entry.clientId);

function statusOf(entry: Order | SentTicket) {
  if (!("id" in entry)) return entry.isUnconfirmed ? "unconfirmed" : "sending";
  if (!isWorking(entry)) return entry.status;
  return entry.isHeld ? "held" : entry.isTriggered ? "triggered" : entry.status;
}

export function OrderRow({ entry, disabled, isHighlighted, onOpen, onModify }: OrderRowProps) {
  const t = useTexts(texts);
  const word = useTexts(ticketTexts);
  const format = useFormat();
  const styles = useStyles();
  const trader = useTrader();
  const order = "id" in entry ? entry : undefined;
  const description = describeOrder(entry);
  const status = statusOf(entry);
  const price = format.averagePrice(order?.avgFillPrice, describeInstrument(entry.symbol));
  const details = [
    order && format.time(order.updatedAt),
    t(`status.${status}`),
    order?.filledQty && t("filledAt", { qty: format.quantity(order.filledQty), price }),
    entry.validity === "gtc" && word("validity.gtc"),
    order?.role && word(`role.${order.role}`),
    entry.isCross && "Cross",
  ].filter(Boolean);
  const isModifiable = order !== undefined && isWorking(order) && !order.isCross && !disabled;
  const reason = order && describeReason(order);

  return (
    <View testID="order-row" style={[styles.row, isHighlighted && styles.highlighted]}>
      <Touchable
        aria-label={`${description}, ${details.join(", ")}`}
        onPress={() => (onOpen ? onOpen(entry.symbol) : isModifiable && onModify(order))}
        style={styles.summary}
      >
        <View style={[styles.side, styles[entry.side]]}>
          <Text size="table" weight="bold" colour="onFill">
            {word(`letter.${entry.side}`)}
          </Text>
        </View>
        <View style={styles.words}>
          <Text weight="semibold">{description}</Text>
          <Text size="table" colour={status === "unconfirmed" ? "warning" : "muted"}>
            {details.join(" · ")}
          </Text>
          {reason ? (
            <Text size="table" colour={status === "rejected" ? "sell" : "muted"}>
              {reason}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {order && isWorking(order) && (
        <>
          {!order.isCross && (
            <IconButton
              icon="edit"
              label={t("modify", { order: description })}
              disabled={disabled}
              onPress={() => onModify(order)}
            />
          )}
          <IconButton
            icon="close"
            colour="sell"
            label={t("cancel", { order: description })}
            disabled={disabled}
            onPress={() => {
              // The next order's button is about to take this one's place.
              ignoreBounce();
              void trader.cancel(order);
            }}
          />
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: margins.list,
    paddingRight: 6,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  highlighted: { backgroundColor: colours.surface },
  summary: {
    flex: 1,
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 10,
  },
  side: { width: 26, height: 26, borderRadius: 7, alignItems: "center", justifyContent: "center" },
  buy: { backgroundColor: colours.buy },
  sell: { backgroundColor: colours.sell },
  words: { flex: 1, gap: 3 },
}));
