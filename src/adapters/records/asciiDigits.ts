/** The zeros of the scripts in which Android writes numbers: Arabic, Persian, Devanagari, Bengali, Tibetan, Burmese, Ol Chiki. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xf20, 0x1040, 0x1c50];

/** On Android, the libraries format dates with the digits of the phone's language. */
export function toAsciiDigits(text: string): string {
  return text.replace(/[^ -~]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}
