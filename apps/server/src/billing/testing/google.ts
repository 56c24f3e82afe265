import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import Fastify from "fastify";
import { exportJWK, generateKeyPair, SignJWT } from "jose";

export const ACCESS_TOKEN = "preset-access-token";
const AUDIENCE = "pregao-notifications";
const PUSH_ACCOUNT = "push@pregao.example";
const PURCHASES = "/androidpublisher/v3/applications/app.pregao.terminal/purchases";

/** The two calls of Google Play's API that the server makes, and the keys that sign Pub/Sub's pushes. */
export async function startPlayStandIn(folder: string) {
  const keys = await generateKeyPair("RS256");
  const state = { purchases: new Map(), isDown: false, refusesAcknowledgement: false };
  const app = Fastify({ routerOptions: { maxParamLength: 1000 } });

  app.get("/keys", async () => ({ keys: [await exportJWK(keys.publicKey)] }));
  app.addHook("onRequest", async ({ url, headers }, reply) => {
    if (url === "/keys") return;
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return reply.status(401).send({});
    if (state.isDown) return reply.status(503).send({ error: { code: 503, message: "Unavailable" } });
  });
  app.get(`${PURCHASES}/subscriptionsv2/tokens/:token`, async ({ params }, reply) => {
    const purchase = state.purchases.get(params.token);
    return purchase ?? reply.status(400).send({ error: { code: 400, message: "Invalid Value" } });
  });
  app.post(`${PURCHASES}/subscriptions/pregao.mobile.yearly/tokens/:call`, async ({ params }, reply) => {
    if (state.refusesAcknowledgement) return reply.status(500).send({});
    const purchase = state.purchases.get(params.call.replace(/:acknowledge$/, ""));
    purchase.acknowledgementState = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";
    return reply.status(204).send();
  });

  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  const accountFile = join(folder, "service-account.json");
  await writeFile(
    accountFile,
    JSON.stringify({ client_email: "server@pregao.example", private_key: "unused" }),
  );

  return Object.assign(state, {
    env: {
      PREGAO_GOOGLE_SERVICE_ACCOUNT: accountFile,
      PREGAO_GOOGLE_PUSH_AUDIENCE: AUDIENCE,
      PREGAO_GOOGLE_PUSH_ACCOUNT: PUSH_ACCOUNT,
      PREGAO_GOOGLE_API_URL: url,
      PREGAO_GOOGLE_KEYS_URL: `${url}/keys`,
    },
    pushToken: (claims: object = {}, key = keys.privateKey) =>
      new SignJWT({
        iss: "https://accounts.google.com",
        aud: AUDIENCE,
        email: PUSH_ACCOUNT,
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader({ alg: "RS256" })
        .setExpirationTime("1h")
        .sign(key),
    stop: () => app.close(),
  });
}
