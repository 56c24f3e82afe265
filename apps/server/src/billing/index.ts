import type { Services } from "../services";

export async function startBilling(_services: Services): Promise<void> {}
