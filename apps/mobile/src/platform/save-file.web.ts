export async function saveJsonFile(name: string, json: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** A download leaves no copy with the app. */
export function removeSavedFile(_name: string): void {}
