import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Offers a file in the share sheet. It stays in the app's cache, since Android's receivers read it later. */
export async function saveTextFile(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType: name.endsWith(".csv") ? "text/csv" : "application/json" });
}

export function removeSavedFile(name: string): void {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
}
