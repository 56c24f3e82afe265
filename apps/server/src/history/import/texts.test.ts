import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { scratchFolder } from "../../storage/testing/sample";
import { textFilesIn } from "./texts";

const LINE_COUNT = 100_000;

test.each(["\n", "\r\n", "\r"])("each %j ends one line, wherever a read happens to stop", async (lineEnd) => {
  const path = join(await scratchFolder(), "lines.csv");
  for (const title of ["", "a", "ab"]) {
    await writeFile(path, title + `x${lineEnd}`.repeat(LINE_COUNT));
    const pieces = [];
    for await (const file of textFilesIn(path, () => undefined)) {
      for await (const piece of file.pieces) pieces.push(piece);
    }
    expect(pieces.length).toBeGreaterThan(1);
    expect(pieces.join("") === title + "x\n".repeat(LINE_COUNT)).toBe(true);
  }
});
