/** A browser's screen reader follows `aria-live` by itself. */
export function speak(_words: string) {}
