import { BIRTHDAY_LABEL, type ContactEntry, type ListFieldName } from "@/services/addressBook"

const GENERAL_LABELS = ["home", "work", "other"]
const SPECIFIC_LABELS: Partial<Record<ListFieldName, string[]>> = {
  phones: ["mobile", ...GENERAL_LABELS],
  dates: [BIRTHDAY_LABEL, "anniversary", "other"],
  relations: ["partner", "friend", "parent", "child"],
}

/** The kinds of entry that the editor can add. */
export const BLANK_ENTRIES = [
  { fieldName: "phones", label: "mobile", value: "" },
  { fieldName: "emails", label: "home", value: "" },
  {
    fieldName: "addresses",
    label: "home",
    value: { street: "", city: "", region: "", postcode: "", country: "" },
  },
  {
    fieldName: "dates",
    label: BIRTHDAY_LABEL,
    value: { year: null, month: 0, day: 0, calendar: null },
  },
  { fieldName: "urls", label: "homepage", value: "" },
] as const satisfies (ContactEntry & { fieldName: ListFieldName })[]

/** Returns label names that both platforms know. */
export function listStandardLabels(fieldName: ListFieldName): string[] {
  return SPECIFIC_LABELS[fieldName] ?? GENERAL_LABELS
}
