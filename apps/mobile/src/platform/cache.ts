import AsyncStorage from "@react-native-async-storage/async-storage";

/** JSON values that the app can do without: a failed read is a miss, and a failed write is dropped. */
export const cache = {
  async read<Value>(key: string): Promise<Value | undefined> {
    try {
      const json = await AsyncStorage.getItem(key);
      return json === null ? undefined : JSON.parse(json);
    } catch {
      return undefined;
    }
  },
  write: (key: string, value: unknown): Promise<void> =>
    AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => {}),
  remove: (key: string): Promise<void> => AsyncStorage.removeItem(key).catch(() => {}),
  clear: (): Promise<void> => AsyncStorage.clear().catch(() => {}),
};
