import type { Services } from "../services";

export async function startPush(_services: Services): Promise<void> {}
