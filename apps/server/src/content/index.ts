import type { Services } from "../services";

export async function startContent(_services: Services): Promise<void> {}
