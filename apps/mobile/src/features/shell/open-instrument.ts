import { router } from "expo-router";

export const openInstrument = (symbol: string): void => router.navigate(`/instrument/${symbol}`);
