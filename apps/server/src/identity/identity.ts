import { cpfDigits } from "@pregao/core";
import type { InputOf, ResponseOf, signIn } from "@pregao/protocol";
import type { Logger } from "pino";
import { HttpError } from "../http/http-error";
import type { ServerOptions } from "../options";
import type { Database } from "../storage/database";
import { type DemoSignIn, demoSignInFor, prepareDemoUsers } from "./demo-accounts";
import { LicenceGateway } from "./licence-gateway";
import { verifyPassword } from "./passwords";
import { loadSigningKey, Sessions } from "./sessions";
import { SignInLimit } from "./sign-in-limit";
import { subscriberAddress } from "./subscriber-address";
import type { UserRow } from "./tables";
import { describeUser, findUserByCpf } from "./users";

export interface Identity {
  sessions: Sessions;
  demo?: DemoSignIn;
  isLicensed(userId: string): Promise<boolean>;
  signIn(credentials: InputOf<typeof signIn>["body"], ip: string): Promise<ResponseOf<typeof signIn>>;
}

export async function createIdentity(
  db: Database,
  options: ServerOptions,
  log: Logger,
  isSandbox: boolean,
): Promise<Identity> {
  const { clock, licenceGateway, env } = options;
  const demo = isSandbox ? demoSignInFor(options.host, options.trustProxy !== undefined) : undefined;
  if (demo) await prepareDemoUsers(db, demo, clock.nowMs());

  const gateway =
    licenceGateway && new LicenceGateway(licenceGateway, env.PREGAO_LICENCE_GATEWAY_KEY, db, log);
  const key = await loadSigningKey(db);
  const sessions = new Sessions(db, clock, key, gateway ? ["gateway"] : demo ? ["local", "demo"] : ["local"]);
  const limit = new SignInLimit(db, clock, key);

  async function verifyLocally(cpf: string, password: string): Promise<UserRow | undefined> {
    const user = await findUserByCpf(db, cpf);
    if (demo && user?.origin === "demo") return password === demo.password ? user : undefined;
    const hash = user?.origin === "local" ? user.passwordHash : undefined;
    return (await verifyPassword(password, hash)) ? user : undefined;
  }

  return {
    sessions,
    demo,
    async isLicensed(userId) {
      const user = await db.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirst();
      return user !== undefined && describeUser(user, clock.nowMs()).isLicensed;
    },
    async signIn({ cpf: maskedCpf, password, deviceKey }, ip) {
      const cpf = cpfDigits(maskedCpf);
      const address = subscriberAddress(ip);
      const user = await limit.attempt({ cpf, address, deviceKey }, () =>
        gateway ? gateway.verify(cpf, password) : verifyLocally(cpf, password),
      );
      const token = user && (await sessions.open(user, address));
      if (!token) throw new HttpError(401, "invalid_credentials", "Wrong CPF or password.");
      return {
        token,
        user: describeUser(user, clock.nowMs()),
        deviceKey: limit.deviceKeyOf(cpf),
      };
    },
  };
}
