import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestServer, type TestServer, tempFolder } from "../testing/server";

let server: TestServer;
beforeAll(async () => {
  const webRoot = await tempFolder();
  for (const name of ["index.html", "app.js"]) await writeFile(join(webRoot, name), name);
  server = await startTestServer({ webRoot });
});
afterAll(() => server.stop().then(() => rm(server.options.webRoot, { recursive: true })));

test.each(["/", "/instrument/PETR4", "/app.js"])(
  "the web app's %s runs no foreign script, in no foreign frame",
  async (path) => {
    const { status, headers } = await fetch(server.url + path);
    expect(status).toBe(200);
    expect(headers.get("content-security-policy").split(";")).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "script-src 'self' 'wasm-unsafe-eval'",
        "frame-ancestors 'self'",
      ]),
    );
    expect(Object.fromEntries(headers)).toMatchObject({
      "x-content-type-options": "nosniff",
      "referrer-policy": "no-referrer",
      "strict-transport-security": expect.stringContaining("max-age"),
    });
  },
);

test("no cache may keep an answer, and no other site may read it", async () => {
  const { token } = await server.addUser();
  const headers = { authorization: `Bearer ${token}`, origin: "https://other.example" };
  const answer = (await fetch(`${server.url}/api/me`, { headers })).headers;
  expect([answer.get("cache-control"), answer.get("access-control-allow-origin")]).toEqual([
    "no-store",
    null,
  ]);
});

test("the OpenAPI document describes the wire, with decimals and ISO times", async () => {
  const { paths } = (await server.anonymous.get("/openapi.json")).body;
  const { properties } = paths["/api/me"].get.responses[200].content["application/json"].schema;
  expect(JSON.stringify(properties.licenceExpiresAt)).toContain("date-time");
  expect(paths["/api/auth/sign-in"].post.security).toEqual([]);
});

test.each([
  ["broken JSON", "{", 400],
  ["a wrong field", '{"cpf":"111.111.111-11","password":"x"}', 422],
  ["no body", "", 422],
])("%s gets a code and a message", async (_name, body, status) => {
  const headers = { "content-type": "application/json" };
  const response = await fetch(`${server.url}/api/auth/sign-in`, { method: "POST", headers, body });
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ code: expect.any(String), message: expect.any(String) });
});
