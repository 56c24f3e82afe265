import type { Services } from "../services";

export async function startTrading(_services: Services): Promise<void> {}
