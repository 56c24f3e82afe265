import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

type Unsubscribe = () => void;

export function onNetworkChange(listener: (connected: boolean) => void): Unsubscribe {
  const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
  return () => subscription.remove();
}

export function onForegroundChange(listener: (foreground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
  return () => subscription.remove();
}
