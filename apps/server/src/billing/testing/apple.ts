import { execFileSync } from "node:child_process";
import { createPrivateKey, generateKeyPairSync, X509Certificate } from "node:crypto";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { AppStoreServerAPIClient } from "@apple/app-store-server-library";
import Fastify from "fastify";
import { CompactSign, jwtVerify } from "jose";

export const APPLE_APP_ID = 1234567890;
export const BUNDLE_ID = "app.pregao.terminal";

const OPENSSL_CONFIG = `
[req]
distinguished_name = name
[name]
[root]
basicConstraints = critical,CA:TRUE
[intermediate]
basicConstraints = critical,CA:TRUE
1.2.840.113635.100.6.2.1 = ASN1:NULL
[leaf]
1.2.840.113635.100.6.11.1 = ASN1:NULL
`;

/** A chain shaped like Apple's, with the two extensions that its library looks for. */
export function makeAppleSigner(folder: string) {
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, "config"), OPENSSL_CONFIG);
  const openssl = (line: string) => execFileSync("openssl", line.split(" "), { cwd: folder, stdio: "pipe" });
  const x5c = ["root", "intermediate", "leaf"].map((name, index, names) => {
    const issuer = names[index - 1];
    const signer = issuer ? `-CA ${issuer}.pem -CAkey ${issuer}.key` : `-signkey ${name}.key`;
    openssl(`ecparam -name prime256v1 -genkey -noout -out ${name}.key`);
    openssl(`req -new -config config -key ${name}.key -subj /CN=${name} -out ${name}.csr`);
    openssl(
      `x509 -req -sha256 -in ${name}.csr ${signer} -set_serial ${index + 1} -days 3650 -extfile config -extensions ${name} -out ${name}.pem`,
    );
    return new X509Certificate(readFileSync(join(folder, `${name}.pem`))).raw.toString("base64");
  });
  const key = createPrivateKey(readFileSync(join(folder, "leaf.key")));

  return {
    rootFile: join(folder, "root.pem"),
    sign: (payload: object) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: "ES256", x5c: x5c.toReversed() })
        .sign(key),
  };
}

/** The one call of the App Store Server API that the server makes. Apple's client is pointed at it. */
export async function startAppStoreStandIn(folder: string) {
  const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const keyFile = join(folder, "api-key.p8");
  writeFileSync(keyFile, privateKey.export({ type: "pkcs8", format: "pem" }));
  const state = { subscriptions: new Map(), isDown: false, refusedCount: 0 };

  const app = Fastify();
  app.get("/inApps/v1/subscriptions/:id", async ({ headers, params }, reply) => {
    const token = headers.authorization.replace("Bearer ", "");
    await jwtVerify(token, publicKey, { issuer: "issuer", audience: "appstoreconnect-v1" });
    if (state.isDown) {
      state.refusedCount++;
      return reply.status(500).send({ errorCode: 5_000_001 });
    }
    const subscription = state.subscriptions.get(params.id);
    if (!subscription) return reply.status(404).send({ errorCode: 4_040_010 });
    return { data: [{ lastTransactions: [{ originalTransactionId: params.id, ...subscription }] }] };
  });
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  Object.assign(AppStoreServerAPIClient, { PRODUCTION_URL: url, SANDBOX_URL: url });

  const env = { PREGAO_APPLE_KEY: keyFile, PREGAO_APPLE_KEY_ID: "key", PREGAO_APPLE_ISSUER_ID: "issuer" };
  return Object.assign(state, { env, stop: () => app.close() });
}
