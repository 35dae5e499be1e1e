import type { Sodium } from "@/services/sodium"

const CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
const CODE_LENGTH = 10
const GROUP_LENGTH = 5

/** Spaces, every kind of dash, and the invisible characters that copying from a chat can add. */
const SEPARATORS = /[\s\u00AD\u200B-\u2015\u2060\u2212._-]/g
const LINK_PATTERN = /\/invite\/([a-z0-9-]+)/i
/** The likeliest first: a phone number has ten characters too, and two words can have five each. */
const EMBEDDED_CODE_PATTERNS = [
  /\b[a-z0-9]{5}[\u2010-\u2015-][a-z0-9]{5}\b/gi,
  /\b[a-z0-9]{10}\b/gi,
  /\b[A-Z0-9]{5} [A-Z0-9]{5}\b/g,
]

/** Returns 50 random bits as two groups of five characters. */
export function generateInviteCode(sodium: Sodium): string {
  const characters = Array.from(sodium.randombytes_buf(CODE_LENGTH), (byte) =>
    CROCKFORD_ALPHABET.charAt(byte % CROCKFORD_ALPHABET.length),
  )
  return formatCode(characters.join(""))
}

/** Returns the path of the deep link that opens Enter code. */
export function getInvitePath(code: string): string {
  return `invite/${code}`
}

export function parseInviteLink(url: string): string | null {
  return normalizeCode(LINK_PATTERN.exec(url)?.[1] ?? "")
}

/** Finds the code in what was typed or pasted: a bare code, a link or a whole invitation. */
export function parseInviteCode(text: string): string | null {
  return normalizeCode(text) ?? parseInviteLink(text) ?? findEmbeddedCode(text)
}

/** A ten-letter word also reads as a code, so a candidate needs a digit or only capitals. */
function findEmbeddedCode(text: string): string | null {
  const candidates = EMBEDDED_CODE_PATTERNS.flatMap((pattern) => text.match(pattern) ?? []).filter(
    (candidate) => /\d/.test(candidate) || candidate === candidate.toUpperCase(),
  )
  return candidates.map(normalizeCode).find((code) => code !== null) ?? null
}

function normalizeCode(text: string): string | null {
  const characters = text
    .replace(SEPARATORS, "")
    .toUpperCase()
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1")
  const isValid =
    characters.length === CODE_LENGTH &&
    Array.from(characters).every((character) => CROCKFORD_ALPHABET.includes(character))
  return isValid ? formatCode(characters) : null
}

function formatCode(characters: string): string {
  return `${characters.slice(0, GROUP_LENGTH)}-${characters.slice(GROUP_LENGTH)}`
}
