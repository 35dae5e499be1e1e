import { loadSodium } from "@dev/fakes/loadSodium"

import { generateInviteCode, getInvitePath, parseInviteCode, parseInviteLink } from "./inviteCode"

const CODE = "7KQ0M-X1T2D"

describe("parseInviteCode", () => {
  it.each([
    "7KQ0M-X1T2D",
    "7kq0m-x1t2d",
    " 7KQ0M X1T2D\n",
    "7 K Q 0 M X 1 T 2 D",
    "7KQ0MX1T2D",
    "7KQOM-XIT2D",
    "7kqom-xlt2d",
    "7KQ0M\u2013X1T2D",
    "\u200E7KQ0M\u00A0X1T2D",
    "“7KQ0M-X1T2D”.",
    "Code: 7KQ0M X1T2D",
    "alcove://invite/7KQ0M-X1T2D",
    "alcove:///invite/7kq0mx1t2d?source=qr",
    "Invitation: enter the code 7KQ0M-X1T2D within 24 hours.",
    "A first-class invitation from 0412345678: 7KQ0M-X1T2D",
    "Join me on Alcove.\nalcove://invite/7KQ0M-X1T2D.",
  ])("finds the code in %j", (text) => {
    expect(parseInviteCode(text)).toBe(CODE)
  })

  it.each(["", "7KQ0M-X1T2", "7KQ0M-X1T2DD", "7KQ0M-X1T2U", "Here is your invitation to chat"])(
    "finds no code in %j",
    (text) => {
      expect(parseInviteCode(text)).toBeNull()
    },
  )
})

describe("parseInviteLink", () => {
  it("reads the link that getInvitePath makes", () => {
    expect(parseInviteLink(`alcove://${getInvitePath(CODE)}`)).toBe(CODE)
  })

  it("ignores another link that holds something like a code", () => {
    expect(parseInviteLink(`alcove://oauth?state=${CODE}`)).toBeNull()
  })
})

describe("generateInviteCode", () => {
  it("uses all 32 characters, in codes that the parser leaves unchanged", async () => {
    const sodium = await loadSodium()

    const codes = Array.from({ length: 200 }, () => generateInviteCode(sodium))

    expect(codes.map(parseInviteCode)).toEqual(codes)
    expect(new Set(codes.join("").replaceAll("-", "")).size).toBe(32)
  })
})
