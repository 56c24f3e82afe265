/** A browser's screen reader and translator take their language from the page. */
export function declareLanguage(tag: string): void {
  document.documentElement.lang = tag;
}
