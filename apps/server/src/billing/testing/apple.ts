import { execFileSync } from "node:child_process";
import { createPrivateKey, X509Certificate } from "node:crypto";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { CompactSign } from "jose";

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
