import { PortalProvider } from "@gorhom/portal";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ConfirmHost } from "./confirm";
import { fontFiles } from "./fonts";
import { useTheme } from "./theme";
import { ToastHost } from "./toast";

/** Fonts, gestures, and toasts above everything else. */
export function UiRoot({ children }: { children: ReactNode }) {
  const { colours, dark } = useTheme();
  // A font that fails to load leaves the system's, which is better than no prices.
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  return (
    <GestureHandlerRootView style={{ flex: 1, overflow: "hidden", backgroundColor: colours.background }}>
      <StatusBar style={dark ? "light" : "dark"} />
      {(fontsLoaded || fontError) && children}
      <ToastHost />
    </GestureHandlerRootView>
  );
}

/** Where sheets are drawn. They see the contexts above this layer and none below it. */
export function SheetLayer({ children }: { children: ReactNode }) {
  return (
    <PortalProvider>
      {children}
      <ConfirmHost />
    </PortalProvider>
  );
}
