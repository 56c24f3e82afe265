import { PortalProvider } from "@gorhom/portal";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { BounceShield } from "./bounce-shield";
import { ConfirmHost } from "./confirm";
import { fontFiles } from "./fonts";
import { ThemeContext, useChosenTheme } from "./theme";
import { ToastHost } from "./toast";

/** The theme, fonts, safe areas, gestures, and toasts above everything else. */
export function UiRoot({ children }: { children: ReactNode }) {
  const theme = useChosenTheme();
  const { colours, dark } = theme;
  // A font that fails to load leaves the system's, which is better than no prices.
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  return (
    <ThemeContext value={theme}>
      {/* The router's own provider measures nothing in a browser, which has notches too. */}
      <SafeAreaProvider>
        <GestureHandlerRootView style={{ flex: 1, overflow: "hidden", backgroundColor: colours.background }}>
          <StatusBar style={dark ? "light" : "dark"} />
          {(fontsLoaded || fontError) && children}
          <ToastHost />
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </ThemeContext>
  );
}

/** Where sheets are drawn. They see the contexts above this layer and none below it. */
export function SheetLayer({ children }: { children: ReactNode }) {
  return (
    <BounceShield>
      <PortalProvider>
        {children}
        <ConfirmHost />
      </PortalProvider>
    </BounceShield>
  );
}
