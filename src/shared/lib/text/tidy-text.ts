// Joiners (U+200C, U+200D) are kept: emoji and several scripts need them.
// oxlint-disable-next-line no-control-regex
const INVISIBLE = /[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g

export function removeInvisible(text: string): string {
  return text.replace(INVISIBLE, '')
}

/** One line of text as the eye reads it. */
export function tidyText(text: string): string {
  return removeInvisible(text)
    .replace(/[\s\u0085]+/g, ' ')
    .trim()
    .normalize('NFC')
}

// Going through upper case makes "ß" equal "ss".
export function foldCase(text: string): string {
  return text.toUpperCase().toLowerCase()
}

export function foldForSearch(text: string): string {
  return foldCase(text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '')).trim()
}

export function clipText(text: string, length: number): string {
  return Array.from(text).slice(0, length).join('').trim()
}
