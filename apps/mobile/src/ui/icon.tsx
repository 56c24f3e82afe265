import Svg, { Path } from "react-native-svg";
import { type Colour, useTheme } from "./theme";

const circle = "M3 12a9 9 0 1 0 18 0a9 9 0 1 0 -18 0";

/** Outlines on a 24-point grid. */
const paths = {
  back: "M15 5l-7 7 7 7",
  forward: "M9 5l7 7-7 7",
  down: "M6 9l6 6 6-6",
  up: "M6 15l6-6 6 6",
  close: "M6 6l12 12M18 6L6 18",
  check: "M5 12.5l4.5 4.5L19 7.5",
  plus: "M12 5v14M5 12h14",
  minus: "M5 12h14",
  search: "M4 11a7 7 0 1 0 14 0a7 7 0 1 0 -14 0M16 16l4.5 4.5",
  edit: "M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5",
  trash: "M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5",
  more: "M5 11.5v1M12 11.5v1M19 11.5v1",
  list: "M4 6h16M4 12h16M4 18h10",
  orders: "M6 4h12v17l-6-4-6 4z",
  position: "M4 20h16M7 20v-8M12 20V5M17 20v-6",
  globe: `${circle}M3 12h18M12 3c-5 5-5 13 0 18M12 3c5 5 5 13 0 18`,
  settings: "M4 8h16M4 16h16M9 5v6M15 13v6",
  bell: "M5 17h14l-1.5-2.5V10a5.5 5.5 0 0 0 -11 0v4.5zM10 20.5h4",
  warning: "M12 4l9 16H3zM12 10v4.5M12 17.2v.1",
  info: `${circle}M12 11v5.5M12 7.7v.1`,
  clock: `${circle}M12 7v5l3 2`,
  eye: "M2 12c5-9 15-9 20 0c-5 9-15 9-20 0M9 12a3 3 0 1 0 6 0a3 3 0 1 0 -6 0",
  eyeOff: "M2 12c5-9 15-9 20 0c-5 9-15 9-20 0M4 4l16 16",
  target: "M6 12a6 6 0 1 0 12 0a6 6 0 1 0 -12 0M12 2v6M12 16v6M2 12h6M16 12h6",
  play: "M8 5l11 7-11 7z",
  shield: "M12 3l8 3v6c0 4.5-3.2 7.6-8 9c-4.8-1.4-8-4.5-8-9V6z",
  pause: "M8 5v14M16 5v14",
  undo: "M8 5L4 9l4 4M4 9h10a5.5 5.5 0 0 1 0 11h-3",
  share: "M12 15V3M8 7l4-4 4 4M5 12v8h14v-8",
};

export type IconName = keyof typeof paths;

interface OutlineProps {
  path: string;
  size?: number;
  colour?: Colour;
  isFilled?: boolean;
}

/** Draws a path of the 24-point grid in the icons' style. */
export function Outline({ path, size = 22, colour = "muted", isFilled }: OutlineProps) {
  const ink = useTheme().colours[colour];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={path}
        fill={isFilled ? ink : "none"}
        stroke={ink}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function Icon({ name, ...look }: { name: IconName } & Omit<OutlineProps, "path">) {
  return <Outline path={paths[name]} {...look} />;
}
