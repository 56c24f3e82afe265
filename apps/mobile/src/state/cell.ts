import type { Readable } from "@pregao/client";
import { useSyncExternalStore } from "react";

/** Follows a value that lives outside React: a `Cell`, or a quote, book or tape of the market store. */
export const useCell = <Value>(cell: Readable<Value>): Value =>
  useSyncExternalStore(cell.subscribe, cell.get);

const ignoreChanges = () => () => {};

/** Like `useCell`, but lets go while `isWanted` is false, so that what is off screen is not subscribed. */
export const useCellWhile = <Value>(isWanted: boolean, cell: Readable<Value>): Value =>
  useSyncExternalStore(isWanted ? cell.subscribe : ignoreChanges, cell.get);

/** Like `useCell`, but renders only when the part that `select` picks changes. */
export const useSelected = <Value, Part>(cell: Readable<Value>, select: (value: Value) => Part): Part =>
  useSyncExternalStore(cell.subscribe, () => select(cell.get()));

/** Keeps a live value followed, and never renders for it. */
export const useKeptAlive = (cell: Readable<unknown>): void => useSelected(cell, () => undefined);
