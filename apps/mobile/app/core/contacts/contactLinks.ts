import { normalizePhoneNumber } from "./phoneNumber"

export type ContactChannel = "call" | "message" | "email"

/** Encodes `recipient`, so that it cannot add a parameter such as `?bcc=` to the link. */
export function buildContactUrl(channel: ContactChannel, recipient: string): string {
  switch (channel) {
    case "call":
      return `tel:${normalizePhoneNumber(recipient).replaceAll("#", "%23")}`
    case "message":
      // In an sms link, a comma would start a second recipient.
      return `sms:${normalizePhoneNumber(recipient).replace(/[,;#].*/, "")}`
    case "email":
      return `mailto:${recipient.trim().split("@").map(encodeURIComponent).join("@")}`
  }
}
