import type { Profile } from "../ui/scene";

const VALUE_AREA_SHARE = 0.7;

/** The value area grows from the busiest price, each time to the busier neighbour. */
export function describeProfile(traded: Pick<Profile, "levels" | "isEstimated">): Profile | null {
  const { levels } = traded;
  if (levels.length === 0) return null;
  const qtyAt = (level: number) => levels[level]?.qty ?? -1;
  const priceAt = (level: number) => levels[level]?.price ?? 0;
  const control = levels.reduce((busiest, { qty }, level) => (qty > qtyAt(busiest) ? level : busiest), 0);
  let missing = VALUE_AREA_SHARE * levels.reduce((sum, { qty }) => sum + qty, 0) - qtyAt(control);
  let [low, high] = [control, control];
  while (missing > 0) missing -= qtyAt(qtyAt(high + 1) >= qtyAt(low - 1) ? ++high : --low);
  return { ...traded, pointOfControl: priceAt(control), valueLow: priceAt(low), valueHigh: priceAt(high) };
}
