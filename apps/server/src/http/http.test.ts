import { afterAll, beforeAll, expect, test } from "vitest";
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
