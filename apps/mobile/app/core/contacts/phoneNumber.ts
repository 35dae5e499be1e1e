/** The code points of zero in the Arabic, Persian, Devanagari, Bengali and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10]
const EXTENSION = /(\d)[\s,]*(?:extension|ext\.?|x)\s*(\d+)\s*$/i
/** As in `+44 (0)20`, where the zero is dialed only without the country code. */
const OPTIONAL_TRUNK_PREFIX = /(\+\d{1,3})\s*\(0\)/

/** Removes formatting. Pauses, service codes and the letters of `1-800-FLOWERS` remain. */
export function normalizePhoneNumber(phoneNumber: string): string {
  return convertToAsciiDigits(phoneNumber)
    .replace(OPTIONAL_TRUNK_PREFIX, "$1")
    .replace(EXTENSION, "$1,$2")
    .replace(/[^\da-z+*#,;]/gi, "")
}

export function convertToAsciiDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const offsets = ZERO_CODE_POINTS.map((zero) => digit.charCodeAt(0) - zero)
    return String(offsets.find((offset) => offset >= 0 && offset <= 9) ?? digit)
  })
}
