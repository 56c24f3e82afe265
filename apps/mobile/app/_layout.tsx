import { Stack } from "expo-router";
import { UiRoot } from "../src/ui";

export default function RootLayout() {
  return (
    <UiRoot>
      <Stack screenOptions={{ headerShown: false }} />
    </UiRoot>
  );
}
