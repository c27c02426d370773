const NARROW_CHARACTERS = new Set(" ijlI.,:;'’!");
const SEMI_NARROW_CHARACTERS = new Set('ftr()-');
const WIDE_CHARACTERS = new Set('mwMW@%');

/** Returns an upper bound, in ems, over the system fonts that a phone prints with. */
function getCharacterWidth(character: string): number {
  if (NARROW_CHARACTERS.has(character)) return 0.3;
  if (SEMI_NARROW_CHARACTERS.has(character)) return 0.41;
  if (WIDE_CHARACTERS.has(character)) return 0.95;
  return character >= 'A' && character <= 'Z' ? 0.72 : 0.61;
}

/** Returns an upper bound on the lines that `text` wraps to. `fontSize` and `boxWidth` are in CSS pixels. */
export function estimateLineCount(text: string, fontSize: number, boxWidth: number): number {
  const maxWidth = boxWidth / fontSize;
  // No character is wider than one em.
  if (text.length <= maxWidth) return 1;
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of text.split(' ')) {
    let wordWidth = 0;
    for (const character of word) wordWidth += getCharacterWidth(character);
    if (lineWidth > 0 && lineWidth + wordWidth > maxWidth) {
      lineCount += 1;
      lineWidth = 0;
    }
    lineCount += Math.floor(wordWidth / maxWidth);
    lineWidth += (wordWidth % maxWidth) + getCharacterWidth(' ');
  }
  return lineCount;
}
