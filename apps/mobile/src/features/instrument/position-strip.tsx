import { View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { Figure, makeStyles, signColour } from "../../ui";
import { ticketTexts, useMarked, usePosition } from "../ticket";
import { useInstrument } from "./context";
import { texts } from "./texts";

export function PositionStrip() {
  const t = useTexts(texts);
  const ticketWord = useTexts(ticketTexts);
  const format = useFormat();
  const { traded } = useInstrument();
  const position = usePosition(traded.symbol);
  const [{ qty = 0, avgPrice = 0, openPnl = 0, realizedDayPnl = 0 } = {}] = useMarked(
    position ? [position] : [],
  );
  const held = `${ticketWord(qty > 0 ? "letter.buy" : "letter.sell")} ${format.quantity(Math.abs(qty))}`;
  const dayPnl = realizedDayPnl + openPnl;
  return (
    <View style={useStyles().strip}>
      <Figure
        testID="position-qty"
        label={t("position")}
        value={qty === 0 ? "—" : held}
        colour={signColour(qty)}
      />
      <Figure
        testID="position-average"
        label={t("average")}
        value={format.averagePrice(qty === 0 ? null : avgPrice, traded)}
        colour={qty === 0 ? "muted" : "text"}
      />
      <Figure
        testID="position-open"
        label={t("open")}
        value={format.signedMoney(openPnl)}
        colour={signColour(openPnl)}
      />
      <Figure
        testID="position-day"
        label={t("day")}
        value={format.signedMoney(dayPnl)}
        colour={signColour(dayPnl)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  strip: { flexDirection: "row", paddingLeft: 14, paddingVertical: 6, backgroundColor: colours.surface },
}));
