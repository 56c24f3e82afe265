/** A phone's screen reader takes its language from the system. */
export function declareLanguage(_tag: string): void {}
