import { AGGRESSORS, MAX_PRICE } from "@pregao/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { priceField } from "../fields";
import { decodeBook, decodeTrades, encodeBook, encodeTrades } from "./compact";
import { plainMessageSchema, plainTrade } from "./plain";

const overTheWire = (message: object) => JSON.parse(Buffer.from(JSON.stringify(message)).toString());
const price = fc.integer({ min: 1, max: MAX_PRICE });
const qty = fc.integer({ min: 1, max: 10_000_000 });
const trade = fc.record({
  timeMs: fc.integer({ min: 0, max: 4e12 }),
  price,
  qty,
  buyBroker: fc.nat(9999),
  sellBroker: fc.nat(9999),
  aggressor: fc.constantFrom(...AGGRESSORS),
});

test("any batch of trades survives the compact format", () => {
  fc.assert(
    fc.property(fc.array(trade, { maxLength: 300, size: "max" }), (trades) => {
      expect(decodeTrades(overTheWire(encodeTrades("WING27", trades, 1)))).toEqual(trades);
    }),
  );
});

test("any book survives the compact format", () => {
  const side = fc.array(fc.tuple(price, qty, fc.nat(500)));
  fc.assert(
    fc.property(fc.record({ bids: side, asks: side }), (book) => {
      expect(decodeBook(overTheWire(encodeBook("WING27", book)))).toEqual(book);
    }),
  );
});

test("any trade written in the plain format reads back exactly", () => {
  fc.assert(
    fc.property(trade, (sent) => {
      const { p, q, bb, sb, agg, ts } = plainMessageSchema.parse(overTheWire(plainTrade("PETR4", sent, 1)));
      expect({ timeMs: ts, price: p, qty: q, buyBroker: bb, sellBroker: sb, aggressor: agg }).toEqual(sent);
    }),
  );
});

test("a price may carry floating-point noise, but no fraction of a centavo", () => {
  expect(priceField.parse(37.51 + 0.01)).toBe(3752);
  expect(priceField.safeParse(37.525).success).toBe(false);
});
