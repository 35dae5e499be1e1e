export const MAX_ALBUM_NAME_LENGTH = 40

/** Bounds a name that piles combining marks onto a few characters. */
const MAX_CODE_UNIT_COUNT = 1000
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u
/**
 * A flag, or a base character with its marks, skin tone and joined emoji. This approximates
 * `Intl.Segmenter`, which Hermes lacks.
 */
const GRAPHEME = /\p{Regional_Indicator}{2}|.(?:\p{M}|\p{Emoji_Modifier}|\u200D.)*/gu

type AlbumNameResult = { status: "valid"; name: string } | { status: "empty" | "tooLong" }

export function parseAlbumName(text: string): AlbumNameResult {
  const name = text.trim().replace(/[\r\n\t]+/g, " ")
  if (name.length > MAX_CODE_UNIT_COUNT) return { status: "tooLong" }
  if (!VISIBLE_CHARACTER.test(name)) return { status: "empty" }
  const graphemeCount = name.match(GRAPHEME)?.length ?? 0
  return graphemeCount > MAX_ALBUM_NAME_LENGTH ? { status: "tooLong" } : { status: "valid", name }
}
