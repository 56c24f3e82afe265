import type { Services } from "../services";

export async function addChartRoutes(_services: Services): Promise<void> {}
