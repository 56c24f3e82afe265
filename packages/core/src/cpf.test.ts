import fc from "fast-check";
import { expect, test } from "vitest";
import { cpfDigits, isValidCpf, maskCpf } from "./cpf";

const digits = (length: number) => fc.stringMatching(new RegExp(`^[0-9]{${length}}$`));

test("accepts a CPF with or without its mask, and nothing else", () => {
  expect(["123.456.789-09", "12345678909"].map(isValidCpf)).toEqual([true, true]);
  expect(["111.111.111-11", "123.456.789-00", "1234567890", "x12345678909", ""].some(isValidCpf)).toBe(false);
});

test("nine digits have exactly one pair of check digits", () => {
  fc.assert(
    fc.property(digits(9), (body) => {
      fc.pre(new Set(body).size > 1);
      const candidates = Array.from({ length: 100 }, (_, check) => body + String(check).padStart(2, "0"));
      expect(candidates.filter(isValidCpf)).toHaveLength(1);
    }),
  );
});

test("the mask grows with the typing and never ends in a separator", () => {
  expect(["123", "1234", "1234567890", "123456789091"].map(maskCpf)).toEqual([
    "123",
    "123.4",
    "123.456.789-0",
    "123.456.789-09",
  ]);
  fc.assert(fc.property(digits(11), (cpf) => cpfDigits(maskCpf(cpf)) === cpf));
});
