import { expect, test } from "vitest";
import { createLog } from "./log";

function written(write: (log) => void) {
  const lines = [];
  write(createLog("info", { write: (line) => lines.push(JSON.parse(line)) }));
  return lines;
}

test("an error is logged without the row or request that a library hung on it", () => {
  const cause = Object.assign(new Error("refused"), { config: { headers: { authorization: "key" } } });
  const error = Object.assign(new Error("duplicate key", { cause }), { code: "23505", detail: "scrypt$1" });
  const [line] = written((log) => log.error(error));
  expect(line).toMatchObject({ level: "error", err: { code: "23505", cause: { message: "refused" } } });
  expect(JSON.stringify(line)).not.toMatch(/scrypt|authorization/);
});

test("a CPF, a token and a password in an address are masked wherever they are quoted", () => {
  const quoted = '"529.982.247-25", 52998224725, eyJhbGci.eyJjcGY.c2ln and postgres://me:s3cret@db/x';
  const [line] = written((log) => log.error({ err: new Error(quoted), qty: 52998224725 }, quoted));
  const masked = '"[CPF]", [CPF], [token] and postgres://me:[password]@db/x';
  expect(line).toMatchObject({ msg: masked, err: { message: masked }, qty: 52998224725 });
  expect(line.err.stack).toContain(masked);
});
