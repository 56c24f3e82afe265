/** Escape stands for the back button. As on Android, only the newest listener hears it. */
const listeners: (() => void)[] = [];

document.addEventListener("keyup", (event) => {
  if (event.key === "Escape") listeners.at(-1)?.();
});

export function onBackButton(listener: () => void): () => void {
  listeners.push(listener);
  return () => void listeners.splice(listeners.indexOf(listener), 1);
}
