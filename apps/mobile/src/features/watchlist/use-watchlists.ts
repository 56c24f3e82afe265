import { listWatchlists, updateWatchlist, type Watchlist } from "@pregao/protocol";
import { type QueryClient, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useMemo, useState } from "react";
import { translator } from "../../i18n";
import { cache } from "../../platform";
import { showFailure, useApi } from "../../session";
import type { Edit } from "./edits";
import { texts } from "./texts";

const queryKey = ["watchlists"];
const CHOSEN_LIST_KEY = "watchlist";
const t = translator(texts);

export const nameOf = (list: Watchlist): string => list.name || t("firstList");

/** Writes what the server has just confirmed, ahead of any older read still on its way. */
export async function storeLists(queries: QueryClient, change: (lists: Watchlist[]) => Watchlist[]) {
  await queries.cancelQueries({ queryKey });
  queries.setQueryData<Watchlist[]>(queryKey, (lists) => lists && change(lists));
}

export const withList = (saved: Watchlist) => (lists: Watchlist[]) =>
  lists.some(({ id }) => id === saved.id)
    ? lists.map((list) => (list.id === saved.id ? saved : list))
    : [...lists, saved];

interface Change {
  id: string;
  edit: Edit;
}

/** The user's lists and the chosen one, whose edits show at once and vanish again if they cannot be saved. */
export function useWatchlists() {
  const api = useApi();
  const queries = useQueryClient();
  const query = useQuery({ queryKey, queryFn: () => api.call(listWatchlists) });
  const [chosenId, setChosenId] = useState<string>();
  const [unsaved, setUnsaved] = useState<Change[]>([]);

  useEffect(() => {
    void cache.read<string>(CHOSEN_LIST_KEY).then((id) => setChosenId((chosen) => chosen ?? id));
  }, []);

  const { mutate } = useMutation({
    scope: { id: "watchlists" },
    // Each edit is applied to the server's own copy, so that it keeps what another device has added.
    async mutationFn({ id, edit }: Change) {
      const symbols = edit((await api.call(listWatchlists)).find((list) => list.id === id)?.symbols ?? []);
      return api.call(updateWatchlist, { params: { id }, body: { symbols } });
    },
    onSuccess: (saved) => storeLists(queries, withList(saved)),
    onError: (error, change) => showFailure(t("notSaved"), error, () => save(change)),
    // The query tells React on its next tick. Waiting for it avoids a frame with the old order.
    onSettled: (_saved, _error, change) =>
      void setTimeout(() => setUnsaved((changes) => changes.filter((other) => other !== change))),
  });

  const save: (change: Change) => void = useCallback(
    (change) => {
      setUnsaved((changes) => [...changes, change]);
      mutate(change);
    },
    [mutate],
  );

  const saved = query.data?.find(({ id }) => id === chosenId) ?? query.data?.[0];
  const id = saved?.id;
  const list = useMemo(() => {
    const edits = unsaved.filter((change) => change.id === saved?.id);
    return saved && { ...saved, symbols: edits.reduce((symbols, { edit }) => edit(symbols), saved.symbols) };
  }, [saved, unsaved]);

  return {
    query,
    list,
    edit: useCallback((edit: Edit) => void (id && save({ id, edit })), [id, save]),
    choose(listId: string) {
      setChosenId(listId);
      void cache.write(CHOSEN_LIST_KEY, listId);
    },
  };
}
