import { Api, ApiError, Cell } from "@pregao/client";
import { cpfDigits, DAY_MS } from "@pregao/core";
import { getMe, getSettings, signIn as signInEndpoint, signOut as signOutEndpoint } from "@pregao/protocol";
import { serverUrl } from "../platform";
import { dismissConfirm } from "../ui";
import { type Profile, savedSession } from "./saved-session";
import { Session } from "./session";

/** How long a licence that the server confirmed keeps the screens open without it. */
const CACHED_LICENCE_MS = DAY_MS;

type Access =
  | { status: "restoring" }
  | { status: "unreachable" }
  | { status: "signedOut"; wasEnded: boolean }
  | { status: "signedIn"; session: Session };

export const access = new Cell<Access>({ status: "restoring" });

async function fetchProfile(token: string): Promise<Profile> {
  const api = new Api({ baseUrl: serverUrl, token });
  const [user, settings] = await Promise.all([api.call(getMe), api.call(getSettings)]);
  return { user, settings, confirmedAtMs: Date.now() };
}

function currentSession(): Session | undefined {
  const current = access.get();
  return current.status === "signedIn" ? current.session : undefined;
}

function enter(token: string, profile: Profile): Session {
  currentSession()?.stop();
  const session: Session = new Session(token, profile, () => {
    if (currentSession() === session) leave({ wasEnded: true });
  });
  session.start();
  access.set({ status: "signedIn", session });
  return session;
}

function leave({ wasEnded }: { wasEnded: boolean }): void {
  dismissConfirm();
  currentSession()?.stop();
  access.set({ status: "signedOut", wasEnded });
  void savedSession.erase();
}

/** Picks up the last session. A recent one opens at once, with or without the network. */
export async function restoreSession(): Promise<void> {
  access.set({ status: "restoring" });
  const saved = await savedSession.read();
  if (!saved) return access.set({ status: "signedOut", wasEnded: false });
  const { token, profile } = saved;
  if (profile && Math.abs(Date.now() - profile.confirmedAtMs) < CACHED_LICENCE_MS)
    return void enter(token, profile);
  try {
    enter(token, await fetchProfile(token));
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) leave({ wasEnded: true });
    else access.set({ status: "unreachable" });
  }
}

/** Throws `ApiError` or `NoAnswerError`. */
export async function signIn(cpf: string, password: string): Promise<Session> {
  const body = { cpf: cpfDigits(cpf), password, deviceKey: await savedSession.readDeviceKey() };
  const { token, deviceKey } = await new Api({ baseUrl: serverUrl }).call(signInEndpoint, { body });
  const profile = await fetchProfile(token);
  await Promise.all([savedSession.writeToken(token), savedSession.writeDeviceKey(deviceKey)]);
  return enter(token, profile);
}

/** The phone forgets the token even if the server cannot be told. */
export function signOut(): void {
  currentSession()
    ?.live.api.call(signOutEndpoint)
    .catch(() => {});
  leave({ wasEnded: false });
}
