import type { Sodium } from "@/services/sodium"
import { loadSodium } from "@dev/fakes/loadSodium"

import { generateRecoveryKey, parseRecoveryKey, splitRecoveryKey } from "./recoveryKey"

/** Encodes as `01V0…`, which has every character that has a look-alike. */
const SECRET = Uint8Array.of(0x00, 0x76, 0x01, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15)

let sodium: Sodium
let recoveryKey: string

beforeAll(async () => {
  sodium = await loadSodium()
  recoveryKey = generateRecoveryKey({ ...sodium, randombytes_buf: () => SECRET })
})

function convertToFullWidth(text: string): string {
  return text.replace(/./g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0))
}

describe("generateRecoveryKey", () => {
  it("returns eight groups of four unambiguous characters", () => {
    const groups = splitRecoveryKey(generateRecoveryKey(sodium))

    expect(groups.join("-")).toMatch(/^([0-9A-HJKMNP-TV-Z]{4}-?){8}$/)
  })

  it("returns a different key each time", () => {
    expect(generateRecoveryKey(sodium)).not.toBe(generateRecoveryKey(sodium))
  })
})

describe("parseRecoveryKey", () => {
  it.each<[string, (key: string) => string]>([
    ["lower case", (key) => key.toLowerCase()],
    ["hyphens", (key) => splitRecoveryKey(key).join("-")],
    ["typographic dashes", (key) => splitRecoveryKey(key).join(" \u2013 ")],
    ["line breaks", (key) => `\n${splitRecoveryKey(key).join("\r\n")} `],
    ["invisible characters", (key) => splitRecoveryKey(key).join("\u200B\u00A0")],
    ["full-width characters", convertToFullWidth],
    ["O for 0", (key) => key.replaceAll("0", "O")],
    ["I for 1", (key) => key.replaceAll("1", "I")],
    ["l for 1", (key) => key.replaceAll("1", "l")],
    ["U for V", (key) => key.replaceAll("V", "U")],
    ["the rest of a note", (key) => `Alcove recovery key: ${key} (saved 9 Jan)`],
  ])("accepts a key with %s", (_description, formatKey) => {
    const text = formatKey(recoveryKey)

    expect(text).not.toBe(recoveryKey)
    expect(parseRecoveryKey(sodium, text)).toEqual({ status: "valid", recoveryKey })
  })

  it.each<[string, (key: string) => string]>([
    ["one wrong character", (key) => `7${key.slice(1)}`],
    ["two swapped groups", (key) => key.slice(4, 8) + key.slice(0, 4) + key.slice(8)],
  ])("detects %s", (_description, formatKey) => {
    expect(parseRecoveryKey(sodium, formatKey(recoveryKey))).toEqual({ status: "mistyped" })
  })

  it("counts the characters of an incomplete key", () => {
    const result = parseRecoveryKey(sodium, "7KQ4-MX9T")

    expect(result).toEqual({ status: "wrongLength", characterCount: 8 })
  })
})
