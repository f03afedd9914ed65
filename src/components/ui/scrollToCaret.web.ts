/** A browser's field scrolls to its selection only as it gains the focus. */
export function scrollToCaret(input: HTMLTextAreaElement, start: number, end: number) {
  const wasFocused = document.activeElement === input;
  input.blur();
  input.setSelectionRange(start, end);
  input.focus();
  if (!wasFocused) input.blur();
}
