import type { Readable } from "@pregao/client";
import { useSyncExternalStore } from "react";

/** Follows a value that lives outside React: a `Cell`, or a quote, book or tape of the market store. */
export const useCell = <Value>(cell: Readable<Value>): Value =>
  useSyncExternalStore(cell.subscribe, cell.get);
