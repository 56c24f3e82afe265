import { deflateRawSync } from "node:zlib";

const words = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
const halves = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer);

/** A zip whose entries all hold `content`, and all say that it is `statedBytes` long. */
export function zipOf(content: Buffer, { entryCount = 1, statedBytes = content.length } = {}): Buffer {
  const packed = deflateRawSync(content);
  const name = Buffer.from("PETR4.csv");
  const description = [halves(20, 0, 8, 0, 0), words(0, packed.length, statedBytes), halves(name.length, 0)];
  const entry = Buffer.concat([words(0x04034b50), ...description, name, packed]);
  const listing = Buffer.concat([
    words(0x02014b50),
    halves(20),
    ...description,
    halves(0, 0, 0),
    words(0, 0),
    name,
  ]);
  const directory = Buffer.concat(Array(entryCount).fill(listing));
  const end = [
    words(0x06054b50),
    halves(0, 0, entryCount, entryCount),
    words(directory.length, entry.length),
    halves(0),
  ];
  return Buffer.concat([entry, directory, ...end]);
}
