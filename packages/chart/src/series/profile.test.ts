import { expect, test } from "vitest";
import { describeProfile } from "./profile";

test("the value area holds seventy percent of the volume around the busiest price", () => {
  const levels = [5, 20, 40, 15, 10, 10].map((qty, price) => ({ price, qty, buyQty: 0, sellQty: 0 }));
  expect(describeProfile({ levels, isEstimated: false })).toMatchObject({
    pointOfControl: 2,
    valueLow: 1,
    valueHigh: 3,
  });
  expect(describeProfile({ levels: [], isEstimated: false })).toBeNull();
});
