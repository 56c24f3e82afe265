import { useTexts } from "../../i18n";
import { useTerminal } from "../../session";
import { useSelected } from "../../state/cell";
import { Text } from "../../ui";
import { texts } from "./texts";

/** Says why a symbol has no prices, when the feed has said so. */
export function RefusalNote({ symbol }: { symbol: string }) {
  const t = useTexts(texts);
  const refusal = useSelected(useTerminal().market.quote(symbol), (latest) => latest?.refusal);
  if (!refusal) return null;
  return (
    <Text role="alert" size="table" colour="warning" align="center" style={{ padding: 8 }}>
      {t(`refusal.${refusal}`)}
    </Text>
  );
}
