export * from "./bars";
export * from "./cpf";
export * from "./exchange";
export * from "./market";
export * from "./results";
export * from "./time";
export * from "./trading";
export * from "./units";
