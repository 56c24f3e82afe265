import { AGGRESSORS, EMPTY_BOOK, MAX_PRICE } from "@pregao/core";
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

test("any run of books survives the compact format, and a level that stays is not sent again", () => {
  const level = fc.tuple(fc.integer({ min: 1, max: 12 }), fc.nat(2), fc.nat(1));
  const side = (direction: number) =>
    fc
      .uniqueArray(level, { selector: ([at]) => at })
      .map((levels) => levels.sort((a, b) => (a[0] - b[0]) * direction));
  fc.assert(
    fc.property(fc.array(fc.record({ bids: side(-1), asks: side(1) })), (books) => {
      let held = EMPTY_BOOK;
      for (const book of books) {
        held = decodeBook(overTheWire(encodeBook("WING27", book, held)), held);
        expect(held).toEqual(book);
        expect(encodeBook("WING27", book, held)).toMatchObject({ bids: [], asks: [] });
      }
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
