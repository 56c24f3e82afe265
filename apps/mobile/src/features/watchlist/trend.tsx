import { getSparkline } from "@pregao/protocol";
import { useQuery } from "@tanstack/react-query";
import { memo, useDeferredValue } from "react";
import { useApi } from "../../session";
import { type Colour, Sparkline } from "../../ui";

const REFRESH_MS = 60_000;

interface TrendProps {
  symbol: string;
  colour: Colour;
  isWanted: boolean;
}

/** A symbol's sparkline, which keeps still while the quote beside it changes. */
export const Trend = memo(function Trend({ symbol, colour, isWanted }: TrendProps) {
  const api = useApi();
  const closes = useQuery({
    queryKey: ["sparkline", symbol],
    queryFn: () => api.call(getSparkline, { query: { symbol } }),
    // Deferred, or a screenful of requests would go out before the prices are drawn.
    enabled: useDeferredValue(isWanted),
    staleTime: REFRESH_MS,
    refetchInterval: REFRESH_MS,
  });
  return <Sparkline values={closes.data} colour={colour} />;
});
