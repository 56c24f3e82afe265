export * from "./account";
export { positionSymbolOf } from "./draft";
export { guardedFromMs } from "./limits";
export { awaitsTrigger, canMoveOrders, simulatedFill, simulateRequest, simulateTrade } from "./matching";
export * from "./order";
export * from "./order-rules";
export * from "./position";
export * from "./resting-orders";
export * from "./step";
