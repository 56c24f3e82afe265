import { valueArea } from "@pregao/core";
import type { Profile } from "../ui/scene";

const VALUE_AREA_SHARE = 0.7;

export function describeProfile(traded: Pick<Profile, "levels" | "isEstimated">): Profile | null {
  const { levels } = traded;
  if (levels.length === 0) return null;
  const priceAt = (level: number) => levels[level]?.price ?? 0;
  const { control, top, bottom } = valueArea(
    levels.map(({ qty }) => qty),
    VALUE_AREA_SHARE,
  );
  return { ...traded, pointOfControl: priceAt(control), valueLow: priceAt(bottom), valueHigh: priceAt(top) };
}
