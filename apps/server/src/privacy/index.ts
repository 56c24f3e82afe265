import type { Services } from "../services";

export async function addPrivacyRoutes(_services: Services): Promise<void> {}
