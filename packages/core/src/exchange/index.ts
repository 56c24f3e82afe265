export * from "./calendar";
export * from "./futures";
export * from "./instrument";
export * from "./listings";
export * from "./rules";
export * from "./search";
export * from "./sessions";
