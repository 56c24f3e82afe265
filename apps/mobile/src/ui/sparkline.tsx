import { memo } from "react";
import Svg, { Polyline } from "react-native-svg";
import { type Colour, useTheme } from "./theme";

const INSET = 1;

function plot(values: readonly number[], width: number, height: number): string {
  const low = Math.min(...values);
  const range = Math.max(...values) - low;
  return values
    .map((value, at) => {
      const x = INSET + (at / (values.length - 1)) * (width - 2 * INSET);
      const y = INSET + (range === 0 ? 0.5 : 1 - (value - low) / range) * (height - 2 * INSET);
      return `${x.toFixed(1)},${y.toFixed(1)}`;
    })
    .join(" ");
}

interface SparklineProps {
  values: readonly number[] | undefined;
  colour: Colour;
  width?: number;
  height?: number;
}

export const Sparkline = memo(function Sparkline({
  values,
  colour,
  width = 56,
  height = 24,
}: SparklineProps) {
  const { colours } = useTheme();
  return (
    <Svg width={width} height={height} aria-hidden>
      {values && values.length > 1 && (
        <Polyline
          points={plot(values, width, height)}
          fill="none"
          stroke={colours[colour]}
          strokeWidth={1.4}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
});
