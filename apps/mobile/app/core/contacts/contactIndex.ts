import { type ContactFields, TEXT_FIELDS } from "@/services/addressBook"

import { getDisplayName, joinNonEmpty } from "./contactFields"
import { normalizePhoneNumber } from "./phoneNumber"
import type { HiddenContact } from "./tables"

/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  ς: "σ",
}
const IGNORED_CHARACTERS = /[\p{M}\p{P}\p{Cf}+]/gu
/** Chinese characters are left out, since each would be a section of its own. */
const ALPHABETIC_INITIAL = /^(?![\u3400-\u9fff])\p{L}/u
const OTHER_SECTION = "#"
/** The highest code point, which sorts after every letter. */
const OTHER_SECTION_PREFIX = "\u{10ffff}"
/** A number is typed as `07700…` or `0044…`, but may be stored as `+447700…`. */
const DIALING_PREFIX = /^0{1,2}(?=\d{2,}$)/

type FieldColumns = Pick<HiddenContact, "fields" | "displayName" | "sortKey" | "searchText">

/** Returns `fields` together with every column that is derived from it. */
export function buildFieldColumns(fields: ContactFields): FieldColumns {
  const displayName = getDisplayName(fields)
  const foldedName = foldText(displayName).trim()
  const searchableValues = [
    ...TEXT_FIELDS.map((name) => fields[name]),
    ...[...fields.otherNames, ...fields.emails].map(({ value }) => value),
    ...fields.phones.map(({ value }) => normalizePhoneNumber(value)),
  ]
  return {
    fields,
    displayName,
    sortKey: ALPHABETIC_INITIAL.test(foldedName) ? foldedName : OTHER_SECTION_PREFIX + foldedName,
    searchText: foldText(joinNonEmpty(searchableValues, " ")),
  }
}

export function getSectionTitle(sortKey: string): string {
  return ALPHABETIC_INITIAL.exec(sortKey)?.[0].toUpperCase() ?? OTHER_SECTION
}

/** A contact matches `query` when its `searchText` contains every term. */
export function parseSearchTerms(query: string): string[] {
  const terms = foldText(query).split(/\s+/).filter(Boolean)
  return terms.map((term) => term.replace(DIALING_PREFIX, ""))
}

/** Removes case, accents and punctuation. */
function foldText(text: string): string {
  const plainText = text.normalize("NFKD").toLowerCase().replace(IGNORED_CHARACTERS, "")
  return Array.from(plainText, (letter) => BASE_LETTERS[letter] ?? letter).join("")
}
