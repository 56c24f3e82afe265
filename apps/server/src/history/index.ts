import type { Services } from "../services";

export interface History {
  /** Every symbol with stored history that this market may show. */
  symbols(): Promise<string[]>;
}

export async function startHistory(_services: Services): Promise<History> {
  return { symbols: async () => [] };
}
