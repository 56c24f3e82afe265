export async function saveTextFile(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text]));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** A download leaves no copy with the app. */
export function removeSavedFile(_name: string): void {}
