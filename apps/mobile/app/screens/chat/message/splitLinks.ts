import { find } from "linkifyjs"

const WEB_URL_PATTERN = /^https?:\/\//i

interface TextSegment {
  text: string
  url?: string
}

/** Splits `text` around its http and https links. Other schemes could start any app on the phone. */
export function splitLinks(text: string): TextSegment[] {
  const links = find(text, "url", { defaultProtocol: "https" })
  const segments: TextSegment[] = []
  let offset = 0
  for (const { href, start, end } of links.filter((link) => WEB_URL_PATTERN.test(link.href))) {
    segments.push({ text: text.slice(offset, start) }, { text: text.slice(start, end), url: href })
    offset = end
  }
  return [...segments, { text: text.slice(offset) }]
}
