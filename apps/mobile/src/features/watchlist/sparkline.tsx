import { memo } from "react";
import Svg, { Polyline } from "react-native-svg";
import { type Colour, useTheme } from "../../ui";

const WIDTH = 56;
const HEIGHT = 24;
const INSET = 1;

function plot(values: readonly number[]): string {
  const low = Math.min(...values);
  const range = Math.max(...values) - low;
  return values
    .map((value, at) => {
      const x = INSET + (at / (values.length - 1)) * (WIDTH - 2 * INSET);
      const y = INSET + (range === 0 ? 0.5 : 1 - (value - low) / range) * (HEIGHT - 2 * INSET);
      return `${x.toFixed(1)},${y.toFixed(1)}`;
    })
    .join(" ");
}

interface SparklineProps {
  values: readonly number[] | undefined;
  colour: Colour;
}

export const Sparkline = memo(function Sparkline({ values, colour }: SparklineProps) {
  const { colours } = useTheme();
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      {values && values.length > 1 && (
        <Polyline
          points={plot(values)}
          fill="none"
          stroke={colours[colour]}
          strokeWidth={1.4}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
});
