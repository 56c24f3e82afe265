import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { runCli, spawnServer } from "../testing/cli";
import { httpClient } from "../testing/http";
import { nextCpf, tempFolder } from "../testing/server";

let data: string;
let server: Awaited<ReturnType<typeof spawnServer>>;
beforeAll(async () => {
  data = await tempFolder();
  const rules = join(data, "rules.json");
  await writeFile(rules, JSON.stringify({ brokers: { 9999: "Nova" } }), { mode: 0o600 });
  server = await spawnServer(["--rules", rules, "--log-level", "debug"], { PREGAO_DATA: data });
});
afterAll(async () => {
  await server.kill("SIGTERM");
  await rm(data, { recursive: true });
});

const signIn = (cpf: string, password: string) =>
  httpClient(() => server.url).post("/auth/sign-in", { cpf, password });

test("serve prints a demo sign-in that works, and applies the operator's rules", async () => {
  await expect.poll(server.output).toMatch(/Demo sign-in/);
  const [, cpf, password] = server.output().match(/Demo sign-in: CPF (\S+), password (\S+)/);
  const { token } = (await signIn(cpf, password)).body;
  expect((await httpClient(() => server.url, token).get("/brokers")).body).toMatchObject({
    3: "XP",
    9999: "Nova",
  });
});

test("user add works beside a running server, and nothing secret reaches the log", async () => {
  const cpf = nextCpf();
  const args = ["user", "add", cpf, "--name", "Trader", "--licence-until", "2090-12-31", "--data", data];
  expect((await runCli(args, { input: "s3cret phrase\n" })).code).toBe(0);
  const { token, user } = (await signIn(cpf, "s3cret phrase")).body;
  expect(user.licenceExpiresAt).toBe("2091-01-01T02:59:59.999Z");
  expect([cpf, "s3cret", token].filter((secret) => server.output().includes(secret))).toEqual([]);
  expect((await runCli(args, { input: "other" })).stderr).toBe(
    "pregao: A user with this CPF already exists.\n",
  );
});

test("user set renews a licence, and a new password or a sign-out ends every session", async () => {
  const cpf = nextCpf();
  const user = (...args) => runCli(["user", ...args, cpf, "--data", data], { input: args[0] });
  const isLicensed = async ({ token }) =>
    (await httpClient(() => server.url, token).get("/me")).body.isLicensed;
  await user("add", "--name", "Trader");
  const first = (await signIn(cpf, "add")).body;
  await user("set", "--licence-until", "2090-12-31");
  await expect.poll(() => isLicensed(first)).toBe(true);

  await user("set", "--password");
  await expect.poll(() => isLicensed(first)).toBeUndefined();
  expect((await signIn(cpf, "add")).status).toBe(401);
  const second = (await signIn(cpf, "set")).body;
  expect(await isLicensed(second)).toBe(true);
  await user("set", "--sign-out");
  await expect.poll(() => isLicensed(second)).toBeUndefined();
});

test.each([
  [["serve", "--port", "eighty"], /--port.*Expected a number/],
  [["serve", "--feed", "nonsense"], /--feed must be/],
  [["serve", "--feed", "tcp://127.0.0.1"], /host and a port/],
  [["serve", "--rules", "missing.json"], /--rules missing.json/],
  [["serve", "--prot", "1"], /unknown option/],
  [["serve", "--port", ""], /--port.*from 0 to 65535/],
  [["serve", "--web", "missing"], /--web.*no index.html/],
  [["serve", "--port", "BUSY"], /Port \d+ is in use.* --port/],
  [["serve", "--port", "0", "--metrics-port", "BUSY"], /Port [1-9]\d+ is in use.* --metrics-port/],
  [["user", "add", "111.111.111-11", "--name", "Trader"], /not a valid CPF/],
  [["user", "add", "123.456.789-09", "--name", "Trader"], /password/],
  [["user", "add", "123.456.789-09", "--name", "Trader", "--licence-until", "2027-02-30"], /--licence-until/],
])("%j fails with one clear line", async (args, message) => {
  const folder = await tempFolder();
  onTestFinished(() => rm(folder, { recursive: true }));
  const { code, stderr } = await runCli([
    ...args.map((arg) => arg.replace("BUSY", new URL(server.url).port)),
    "--data",
    folder,
  ]);
  expect(code).toBe(1);
  expect(stderr).toMatch(/^pregao: .*\n$/);
  expect(stderr).toMatch(message);
});

test("a data folder written by a newer version is refused", async () => {
  const folder = await tempFolder();
  onTestFinished(() => rm(folder, { recursive: true }));
  const addUser = () =>
    runCli(["user", "add", nextCpf(), "--name", "Trader", "--data", folder], { input: "x" });
  await addUser();
  new Sqlite(join(folder, "accounts.sqlite"))
    .exec("insert into accountsMigrations values ('9999-future', '2099')")
    .close();
  expect((await addUser()).stderr).toMatch(/newer Pregão/);
});
