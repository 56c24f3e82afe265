import { afterAll, beforeAll, expect, test } from "vitest";
import { httpClient } from "../testing/http";
import { startTestServer, type TestServer } from "../testing/server";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test("the OpenAPI document describes the wire, with decimals and ISO times", async () => {
  const { paths } = (await server.anonymous.get("/openapi.json")).body;
  const { properties } = paths["/api/me"].get.responses[200].content["application/json"].schema;
  expect(JSON.stringify(properties.licenceExpiresAt)).toContain("date-time");
  expect(paths["/api/auth/sign-in"].post.security).toEqual([]);
});

test("every route that is not public refuses a missing, altered or signed-out token", async () => {
  const { paths } = (await server.anonymous.get("/openapi.json")).body;
  const guarded = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).flatMap(([method, { security }]) =>
      security.length > 0 ? [[method.toUpperCase(), path]] : [],
    ),
  );
  expect(guarded.length).toBeGreaterThan(10);

  const signedOut = await server.addUser();
  await signedOut.post("/auth/sign-out");
  const altered = httpClient(() => server.url, (await server.addUser()).token.replace(".e", ".f"));
  for (const client of [server.anonymous, altered, signedOut]) {
    for (const [method, path] of guarded) {
      const { status } = await client.call(method, path.slice("/api".length).replace(/\{\w+\}/g, "X"));
      expect([method, path, status]).toEqual([method, path, 401]);
    }
  }
});

test.each([
  ["broken JSON", "{", 400],
  ["a wrong field", '{"cpf":"111.111.111-11","password":"x"}', 422],
  ["no body", "", 422],
  ["deep nesting", `${"[".repeat(100_000)}${"]".repeat(100_000)}`, 422],
  ["an oversized body", `"${"x".repeat(1_100_000)}"`, 413],
])("%s gets a code and a message", async (_name, body, status) => {
  const headers = { "content-type": "application/json" };
  const response = await fetch(`${server.url}/api/auth/sign-in`, { method: "POST", headers, body });
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ code: expect.any(String), message: expect.any(String) });
});
