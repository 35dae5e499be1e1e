import { describeContent } from "./describeContent"

describe("describeContent", () => {
  it.each([
    [224, 6, 4, "224 photos and videos, 6 contacts and 4 chats"],
    [20_000, 0, 1, "20,000 photos and videos and 1 chat"],
    [0, 1, 0, "1 contact"],
    [0, 0, 0, null],
  ])(
    "describes %i items, %i contacts and %i chats",
    (itemCount, contactCount, chatCount, expected) => {
      expect(describeContent({ itemCount, contactCount, chatCount })).toBe(expected)
    },
  )
})
