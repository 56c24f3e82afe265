import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../ui";

/** Three candles: up, back, and up again. */
export function Logo() {
  const { colours } = useTheme();
  return (
    <Svg width={52} height={55} viewBox="8 7 32 34" aria-hidden>
      <Path
        fill={colours.buy}
        d="M11 21h2v4h2.5v11H13v4h-2v-4H8.5V25H11zM35 7h2v4h2.5v15H37v5h-2v-5h-2.5V11H35z"
      />
      <Path fill={colours.sell} d="M23 15h2v5h2.5v9H25v6h-2v-6h-2.5v-9H23z" />
    </Svg>
  );
}
