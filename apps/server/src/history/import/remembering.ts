const MAX_REMEMBERED = 100_000;

/** Files repeat the same few symbols, dates and prices millions of times. */
export function remembering<Value>(read: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, { text: string; value: Value }>();
  let latest: { text: string; value: Value } | undefined;
  return (text) => {
    if (!latest || text !== latest.text) latest = known.get(text);
    if (latest) return latest.value;
    if (known.size > MAX_REMEMBERED) known.clear();
    latest = { text, value: read(text) };
    known.set(text, latest);
    return latest.value;
  };
}
