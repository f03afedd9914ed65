// Scripts without capitals are left out, as many of them join one word to the next.
const isWordCharacter = (character: string) =>
  character.toLowerCase() !== character.toUpperCase() || /\d/.test(character);

export const isInsideWord = (text: string, at: number) =>
  isWordCharacter(text.charAt(at - 1)) && isWordCharacter(text.charAt(at));

/** In any case, or as a plural: "Car" is in "two cars", and not in "a carrot". */
export function hasName(text: string, name: string) {
  const [lowered, wanted] = [text.toLowerCase(), name.toLowerCase()];
  if (wanted === "") return false;
  for (let at = lowered.indexOf(wanted); at >= 0; at = lowered.indexOf(wanted, at + 1)) {
    const end = at + wanted.length + Number(lowered[at + wanted.length] === "s");
    if (!isInsideWord(lowered, at) && !isInsideWord(lowered, end)) return true;
  }
  return false;
}
