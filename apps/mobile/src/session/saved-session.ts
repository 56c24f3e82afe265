import type { Settings, User } from "@pregao/protocol";
import { cache, secretStore } from "../platform";

const TOKEN_KEY = "token";
const PROFILE_KEY = "profile";
const DEVICE_KEY = "deviceKey";

/** What the server last said about the user, so that the app opens without waiting for it. */
export interface Profile {
  user: User;
  settings: Settings;
  /** The phone's clock at that moment. It only bounds how long the answer is trusted. */
  confirmedAtMs: number;
}

// The profile holds the CPF, so it rests beside the token and not in the plain cache.
export const savedSession = {
  async read(): Promise<{ token: string; profile?: Profile } | undefined> {
    try {
      const [token, profile] = await Promise.all([
        secretStore.read(TOKEN_KEY),
        secretStore.read(PROFILE_KEY),
      ]);
      return token ? { token, profile: profile ? JSON.parse(profile) : undefined } : undefined;
    } catch {
      return undefined;
    }
  },
  // A failed write costs only a sign-in at the next start.
  writeToken: (token: string) => secretStore.write(TOKEN_KEY, token).catch(() => {}),
  writeProfile: (profile: Profile) => secretStore.write(PROFILE_KEY, JSON.stringify(profile)).catch(() => {}),
  /** It outlives a sign-out, so that the server knows this phone at the next sign-in. */
  readDeviceKey: async () => (await secretStore.read(DEVICE_KEY).catch(() => null)) ?? undefined,
  writeDeviceKey: (key: string) => secretStore.write(DEVICE_KEY, key).catch(() => {}),
  erase: () =>
    Promise.allSettled([secretStore.remove(TOKEN_KEY), secretStore.remove(PROFILE_KEY), cache.clear()]),
};
