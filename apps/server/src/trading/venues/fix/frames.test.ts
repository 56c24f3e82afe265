import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { FrameReader, MAX_BODY_BYTES } from "./frames";
import { Inbound } from "./inbound";
import { checksumOf, FixMessage } from "./message";

const framed = (body: string) => {
  const text = `8=FIX.4.4|9=${body.length}|${body}`.replaceAll("|", "\x01");
  return Buffer.from(text + checksumOf(text), "latin1");
};

const value = fc.string({ minLength: 1, unit: fc.constantFrom(..."ab 19=.|çÃ") });
const message = fc
  .array(fc.tuple(fc.integer({ min: 1000, max: 40_000 }), value), { maxLength: 12 })
  .map((fields) => new FixMessage([[35, "8"], ...fields]));
const cuts = fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 1 });

function readInPieces(bytes: Buffer, sizes: number[]) {
  const reader = new FrameReader();
  const messages = [];
  for (let at = 0, turn = 0; at < bytes.length; at += sizes[turn++ % sizes.length]) {
    messages.push(...reader.read(bytes.subarray(at, at + sizes[turn % sizes.length])));
  }
  return messages;
}

describe("Framing", () => {
  it("writes the length and checksum that the standard gives", () => {
    const heartbeat = new FixMessage([
      [35, "0"],
      [58, "é"],
      [112, undefined],
    ]);
    expect(heartbeat.encode().toString("latin1")).toBe("8=FIX.4.4\x019=10\x0135=0\x0158=é\x0110=099\x01");
  });

  it("reads back what it wrote, however the bytes are split", () => {
    fc.assert(
      fc.property(fc.array(message), cuts, (messages, sizes) => {
        expect(readInPieces(Buffer.concat(messages.map((one) => one.encode())), sizes)).toEqual(messages);
      }),
    );
  });

  it("drops a message with any one byte changed or missing, and reads those around it", () => {
    const damage = fc.record({ at: fc.nat(), by: fc.integer({ min: 0, max: 255 }) });
    fc.assert(
      fc.property(message, message, damage, cuts, (good, victim, { at, by }, sizes) => {
        const bytes = [...victim.encode()];
        const index = at % bytes.length;
        bytes.splice(index, 1, ...(by === 0 ? [] : [(bytes[index] + by) % 256]));
        const stream = Buffer.concat([good.encode(), Buffer.from(bytes), good.encode(), good.encode()]);
        expect(readInPieces(stream, sizes)).toEqual([good, good, good]);
      }),
      { numRuns: 2000 },
    );
  });

  it("survives any bytes inside a valid frame", () => {
    const piece = fc.oneof(
      fc.constantFrom("35=8|", "95=", "96=", "|", "=", "-1", "1e9", "0", "354=4|355="),
      value,
    );
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        const messages = new FrameReader().read(Buffer.concat([framed(pieces.join("")), framed("35=0|")]));
        expect(messages.at(-1).type).toBe("0");
      }),
      { numRuns: 2000 },
    );
  });

  it("reads raw data by its length, and never prints it", () => {
    const [logon] = new FrameReader().read(framed("35=A|95=6|96=a|58=b|58=c|554=secret|"));
    expect([logon.text(96), logon.text(58)]).toEqual(["a\x0158=b", "c"]);
    expect(`${logon}`).toBe("35=A|95=***|96=***|58=c|554=***");
  });

  it("does not wait for an oversized message, or keep noise", () => {
    const reader = new FrameReader();
    expect(reader.read(framed(`35=8|58=${"x".repeat(MAX_BODY_BYTES)}|`))).toEqual([]);
    reader.read(Buffer.from("8=FIX.4.4\x019=999999999999"));
    for (let chunk = 0; chunk < 100; chunk++) reader.read(Buffer.alloc(65_536, "x"));
    expect(JSON.stringify(reader).length).toBeLessThan(100);
    expect(reader.read(framed("35=0|"))).toHaveLength(1);
  });

  it("refuses text that would break out of its field", () => {
    expect(() => new FixMessage([[55, "PETR4\x0138=900"]]).encode()).toThrow("FIX field 55");
  });
});

describe("The order of incoming messages", () => {
  const report = (seq, fields = []) => new FixMessage([[35, "8"], [34, seq], ...fields]);
  const gapFill = (seq, to) =>
    new FixMessage([
      [35, "4"],
      [34, seq],
      [43, "Y"],
      [123, "Y"],
      [36, to],
    ]);

  it("applies each report once and in order, whichever are lost and sent again", () => {
    fc.assert(
      fc.property(fc.array(fc.record({ isReport: fc.boolean(), isLost: fc.boolean() })), (stream) => {
        const inbound = new Inbound(1);
        const applied = [];
        const take = (one) => applied.push(...inbound.take(one, one.count(34)).map((turn) => turn.message));
        const all = [...stream, { isReport: true, isLost: false }].map((entry, at) => ({
          ...entry,
          seq: at + 1,
        }));
        for (const { seq, isReport, isLost } of all) {
          if (!isLost)
            take(
              isReport
                ? report(seq)
                : new FixMessage([
                    [35, "0"],
                    [34, seq],
                  ]),
            );
        }
        const [begin] = inbound.nextResendRequest() ?? [all.length + 1];
        expect(inbound.nextResendRequest()).toBeUndefined();
        for (let seq = begin; seq <= all.length; ) {
          const nextReport = all.find((entry) => entry.seq >= seq && entry.isReport).seq;
          take(nextReport === seq ? report(seq, [[43, "Y"]]) : gapFill(seq, nextReport));
          seq = Math.max(nextReport, seq + 1);
        }
        const numbers = applied.filter(({ type }) => type === "8").map((one) => one.count(34));
        expect(numbers).toEqual(all.filter(({ isReport }) => isReport).map(({ seq }) => seq));
        expect([inbound.hasGap, inbound.nextIn]).toEqual([false, all.length + 1]);
      }),
    );
  });

  it("asks for a long gap 10,000 messages at a time", () => {
    const inbound = new Inbound(1);
    inbound.take(report(15_000), 15_000);
    expect(inbound.nextResendRequest()).toEqual([1, 10_000]);
    inbound.take(gapFill(1, 10_001), 1);
    expect(inbound.nextResendRequest()).toEqual([10_001, 0]);
  });

  it("keeps a report that arrived, even if a gap fill jumps over it", () => {
    const inbound = new Inbound(1);
    inbound.take(report(2), 2);
    expect(inbound.take(gapFill(1, 5), 1)).toMatchObject([{ message: report(2), nextIn: 3 }, { nextIn: 5 }]);
  });

  it("never goes back for a reset", () => {
    const inbound = new Inbound(10);
    const reset = (to) =>
      new FixMessage([
        [35, "4"],
        [34, 1],
        [36, to],
      ]);
    expect(inbound.take(reset(3), 1)).toEqual([]);
    expect(inbound.take(reset(20), 1)).toMatchObject([{ nextIn: 20 }]);
  });
});
