import { type Instrument, type Price, roundToTick } from "@pregao/core";
import { type ChartContent, getChartLayout, saveChartLayout } from "@pregao/protocol";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { translator } from "../../../i18n";
import { showFailure, useApi } from "../../../session";
import { texts } from "../texts";

const DEFAULT_BRICK_TICKS = 10;
const FIRST_LAYOUT: ChartContent = {
  timeframe: "5m",
  chartType: "candle",
  showVolumeProfile: false,
  indicators: [],
  drawings: [],
};
const t = translator(texts);

export type ChangeLayout = (change: Partial<ChartContent>) => void;

export const brickOf = ({ renkoBrick }: ChartContent, { tick }: Instrument): Price =>
  Math.max(tick, roundToTick(renkoBrick ?? DEFAULT_BRICK_TICKS * tick, tick));

interface Held {
  layout: ChartContent;
  /** Counts changes made here, and is 0 once the server has the last of them. */
  unsaved: number;
}

/** A symbol's layout. A change shows at once, and stays on this device for as long as it cannot be saved. */
export function useLayout(symbol: string) {
  const api = useApi();
  const queries = useQueryClient();
  const queryKey = ["chartLayout", symbol];
  const held = () => queries.getQueryData<Held>(queryKey);

  const query = useQuery({
    queryKey,
    gcTime: Infinity,
    async queryFn(): Promise<Held> {
      const saved = await api.call(getChartLayout, { params: { symbol } });
      return held()?.unsaved ? (held() as Held) : { layout: saved ?? FIRST_LAYOUT, unsaved: 0 };
    },
  });

  const { mutate: save } = useMutation({
    scope: { id: `chartLayout ${symbol}` },
    async mutationFn() {
      const sent = held();
      if (!sent?.unsaved) return;
      await api.call(saveChartLayout, { params: { symbol }, body: sent.layout });
      await queries.cancelQueries({ queryKey });
      if (held()?.unsaved === sent.unsaved) queries.setQueryData<Held>(queryKey, { ...sent, unsaved: 0 });
    },
    onError: (error): void => showFailure(t("layoutNotSaved"), error, () => save()),
  });

  const change: ChangeLayout = (fields) => {
    queries.setQueryData<Held>(
      queryKey,
      (before) => before && { layout: { ...before.layout, ...fields }, unsaved: before.unsaved + 1 },
    );
    save();
  };

  return { query, layout: query.data?.layout, change };
}
