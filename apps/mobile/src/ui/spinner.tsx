import { ActivityIndicator } from "react-native";
import { useTexts } from "../i18n";
import { texts } from "./texts";
import { type Colour, useTheme } from "./theme";

export function Spinner({ colour = "muted" }: { colour?: Colour }) {
  return <ActivityIndicator aria-label={useTexts(texts)("loading")} color={useTheme().colours[colour]} />;
}
