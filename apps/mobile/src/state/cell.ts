import type { Readable } from "@pregao/client";
import { useSyncExternalStore } from "react";

/** Follows a value that lives outside React: a `Cell`, or a quote, book or tape of the market store. */
export const useCell = <Value>(cell: Readable<Value>): Value =>
  useSyncExternalStore(cell.subscribe, cell.get);

const ignoreChanges = () => () => {};

/** Like `useCell`, but lets go while `isWanted` is false, so that what is off screen is not subscribed. */
export const useCellWhile = <Value>(isWanted: boolean, cell: Readable<Value>): Value =>
  useSyncExternalStore(isWanted ? cell.subscribe : ignoreChanges, cell.get);
