import type { ContactFields } from "@/services/addressBook"

/** Substitutes for a missing year, so that 29 February is a valid date. */
export const LEAP_YEAR = 2000

export const EMPTY_FIELDS: ContactFields = {
  prefix: "",
  givenName: "",
  middleName: "",
  familyName: "",
  suffix: "",
  nickname: "",
  maidenName: "",
  phoneticGivenName: "",
  phoneticMiddleName: "",
  phoneticFamilyName: "",
  company: "",
  phoneticCompanyName: "",
  department: "",
  jobTitle: "",
  note: "",
  isFavorite: false,
  phones: [],
  emails: [],
  addresses: [],
  dates: [],
  urls: [],
  relations: [],
  otherNames: [],
  socialProfiles: [],
  messengers: [],
}

/** Falls back as the phones' own lists do. Empty when nothing identifies the contact. */
export function getDisplayName(fields: ContactFields): string {
  const candidates = [
    joinNonEmpty([fields.givenName, fields.middleName, fields.familyName], " "),
    fields.nickname,
    fields.company,
    fields.phones[0]?.value,
    fields.emails[0]?.value,
  ]
  return candidates.map((candidate) => candidate?.trim()).find(Boolean) ?? ""
}

export function joinNonEmpty(parts: string[], separator: string): string {
  return parts.filter(Boolean).join(separator)
}
