import fc from "fast-check";
import { expect, test } from "vitest";
import { fieldsOf, numberOf } from "./fields";

const madeOf = (characters: string) =>
  fc.string({ unit: fc.constantFrom(...characters), maxLength: 18, size: "max" });
const seeded = { seed: 1, numRuns: 5000 };

test("cuts a line exactly as split does", () => {
  fc.assert(
    fc.property(madeOf("Z1.::"), (line) => void expect(fieldsOf(line)).toEqual(line.split(":"))),
    seeded,
  );
});

test("reads any text exactly as Number does", () => {
  const texts = fc.oneof(madeOf("0123456789."), madeOf("019.-e x/:"));
  fc.assert(
    fc.property(texts, (text) => void expect(numberOf(text)).toBe(Number(text))),
    seeded,
  );
});
