export * from "./accounts";
export * from "./catalog";
export * from "./field";
export * from "./stock";
export * from "./system";
