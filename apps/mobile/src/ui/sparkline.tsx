import { memo } from "react";
import Svg, { Line, Polygon, Polyline } from "react-native-svg";
import { type Colour, useTheme } from "./theme";

const INSET = 1;

function scaleOf(values: readonly number[], height: number): (value: number) => number {
  const low = Math.min(...values);
  const range = Math.max(...values) - low;
  return (value) => INSET + (range === 0 ? 0.5 : 1 - (value - low) / range) * (height - 2 * INSET);
}

function plot(values: readonly number[], width: number, yOf: (value: number) => number): string {
  return values
    .map((value, at) => {
      const x = INSET + (at / (values.length - 1)) * (width - 2 * INSET);
      return `${x.toFixed(1)},${yOf(value).toFixed(1)}`;
    })
    .join(" ");
}

interface SparklineProps {
  values: readonly number[] | undefined;
  colour: Colour;
  /** A level to draw dashed, with the area between it and the line shaded. */
  baseline?: number;
  width?: number;
  height?: number;
}

export const Sparkline = memo(function Sparkline({
  values,
  colour,
  baseline,
  width = 56,
  height = 24,
}: SparklineProps) {
  const { colours } = useTheme();
  if (!values || values.length < 2) return <Svg width={width} height={height} aria-hidden />;
  const yOf = scaleOf(baseline === undefined ? values : [...values, baseline], height);
  const points = plot(values, width, yOf);
  const level = baseline === undefined ? undefined : yOf(baseline);
  return (
    <Svg width={width} height={height} aria-hidden>
      {level !== undefined && (
        <>
          <Polygon
            points={`${points} ${width - INSET},${level} ${INSET},${level}`}
            fill={colours[colour]}
            fillOpacity={0.12}
          />
          <Line x1={0} x2={width} y1={level} y2={level} stroke={colours.muted} strokeDasharray="2 4" />
        </>
      )}
      <Polyline
        points={points}
        fill="none"
        stroke={colours[colour]}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
