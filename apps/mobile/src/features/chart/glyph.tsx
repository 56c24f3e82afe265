import { type Colour, Outline, TOUCH_SIZE, Touchable } from "../../ui";

/** The chart's own outlines, on the same 24-point grid as the app's icons. */
const paths = {
  trend: "M6 18L18 6M3 19.5a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0M18 4.5a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0",
  ray: "M6 18L21 3M15 3h6v6M3 19.5a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0",
  horizontal: "M2 12h8M14 12h8M10 12a2 2 0 1 0 4 0a2 2 0 1 0 -4 0",
  channel: "M3 14L17 3M7 21L21 10",
  fibonacci: "M3 4h18M3 10h18M3 15h18M3 20h18",
  rectangle: "M4 6h16v12H4z",
  text: "M5 7V5h14v2M12 5v14M9 19h6",
  ruler: "M3 16L16 3l5 5L8 21zM7 12l2 2M10 9l2 2M13 6l2 2",
  magnet: "M5 4v8a7 7 0 0 0 14 0V4h-4v8a3 3 0 0 1 -6 0V4zM5 8h4M15 8h4",
  lock: "M6 11h12v9H6zM8.5 11V8a3.5 3.5 0 0 1 7 0v3",
  star: "M12 3.5l2.7 5.6 6 .8-4.4 4.2 1.1 6-5.4-2.9-5.4 2.9 1.1-6L3.3 9.9l6-.8z",
  templates: "M4 4h16v16H4zM4 14h16M12 14v6",
};

interface GlyphProps {
  name: keyof typeof paths;
  colour?: Colour;
  isFilled?: boolean;
}

export function Glyph({ name, ...look }: GlyphProps) {
  return <Outline path={paths[name]} {...look} />;
}

interface GlyphButtonProps extends Pick<GlyphProps, "name"> {
  label: string;
  /** Makes it a switch. */
  isOn?: boolean;
  onPress(): void;
}

const target = {
  width: TOUCH_SIZE,
  height: TOUCH_SIZE,
  alignItems: "center",
  justifyContent: "center",
} as const;

export function GlyphButton({ name, label, isOn, onPress }: GlyphButtonProps) {
  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={target}
    >
      <Glyph name={name} colour={isOn ? "accent" : "muted"} isFilled={isOn} />
    </Touchable>
  );
}
