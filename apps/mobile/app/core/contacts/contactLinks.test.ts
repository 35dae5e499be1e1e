import { buildContactUrl } from "./contactLinks"

describe("buildContactUrl", () => {
  it.each([
    ["call", "\u202a+1 (202) 555‑0143\u202c", "tel:+12025550143"],
    ["call", "+44 (0)20 7946 0321", "tel:+442079460321"],
    ["call", "202-555-0143 ext. 12", "tel:2025550143,12"],
    ["call", "*31#555 0143", "tel:*31%235550143"],
    ["call", "٥٥٥ ٠١٤٣", "tel:5550143"],
    ["message", "202-555-0143 x12", "sms:2025550143"],
    ["email", " nora+home@example.com ", "mailto:nora%2Bhome@example.com"],
    ["email", "nora@example.com?bcc=x", "mailto:nora@example.com%3Fbcc%3Dx"],
  ] as const)("builds the %s link of %j", (channel, recipient, expectedUrl) => {
    expect(buildContactUrl(channel, recipient)).toBe(expectedUrl)
  })
})
