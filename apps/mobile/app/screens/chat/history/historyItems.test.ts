import type { Message } from "@/core/chat/types"
import { DAY_MS, MINUTE_MS } from "@/core/units"

import { buildHistoryItems } from "./historyItems"

const NOON_MS = new Date(2026, 0, 15, 12).getTime()

function createMessages(...overrides: Partial<Message>[]): Message[] {
  const defaults = { direction: "in", type: "text", sentAt: NOON_MS }
  return overrides.map(
    (values, index) => ({ ...defaults, sequence: index + 1, ...values }) as Message,
  )
}

describe("buildHistoryItems", () => {
  it.each([
    [false, ["intro", "day", "message"]],
    [true, ["message"]],
  ])("with hasOlder=%s starts with %j", (hasOlder, expectedTypes) => {
    const items = buildHistoryItems({ messages: createMessages({}), hasOlder }, null)

    expect(items.map(({ type }) => type)).toEqual(expectedTypes)
  })

  it("separates days", () => {
    const messages = createMessages({}, {}, { sentAt: NOON_MS + DAY_MS })

    const items = buildHistoryItems({ messages, hasOlder: true }, null)

    expect(items.map(({ type }) => type)).toEqual(["message", "message", "day", "message"])
  })

  it("puts the unread marker above the first unread message", () => {
    const messages = createMessages({}, {}, {})

    const items = buildHistoryItems({ messages, hasOlder: true }, { sequence: 2, count: 2 })

    expect(items.map(({ type }) => type)).toEqual(["message", "unread", "message", "message"])
  })

  it.each<[string, Partial<Message>, boolean]>([
    ["the same author a minute later", { sentAt: NOON_MS + MINUTE_MS }, false],
    ["the same author six minutes later", { sentAt: NOON_MS + 6 * MINUTE_MS }, true],
    ["the other author", { direction: "out" }, true],
  ])("decides whether %s starts a group", (_description, values, isGroupStart) => {
    const items = buildHistoryItems({ messages: createMessages({}, values), hasOlder: true }, null)

    expect(items.at(-1)).toMatchObject({ isGroupStart })
  })
})
