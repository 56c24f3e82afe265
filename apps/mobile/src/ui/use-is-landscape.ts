import { useWindowDimensions } from "react-native";

const SHORT_SCREEN_HEIGHT = 480;

/** True on a phone on its side, where height is scarce, and not in a wide window. */
export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return height < SHORT_SCREEN_HEIGHT && width > height * 1.5;
}
