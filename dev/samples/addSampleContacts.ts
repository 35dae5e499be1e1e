import { drawLandscape } from "./drawLandscape"
import type { ContactOptions, FakeAddressBook } from "../fakes/FakeAddressBook"
import { encodeJpeg } from "../preview/services/encodeJpeg"

const PHOTO_SIZE = { width: 320, height: 320 }

/** Every number is in a range that is reserved for fiction. */
const SAMPLE_CONTACTS: ContactOptions[] = [
  {
    givenName: "Amélie",
    familyName: "Laurent",
    company: "Northlight Studio",
    jobTitle: "Architect",
    note: "Met on the ferry. Prefers a text first.",
    phones: [
      { label: "mobile", value: "+1 (202) 555-0143" },
      { label: "work", value: "+1 (202) 555-0178" },
    ],
    emails: [{ label: "home", value: "amelie@example.com" }],
    addresses: [
      {
        label: "home",
        value: {
          street: "12 Juniper Row",
          city: "Fairhaven",
          region: "OR",
          postcode: "97400",
          country: "",
        },
      },
    ],
    dates: [{ label: "birthday", value: { year: 1991, month: 3, day: 9, calendar: null } }],
  },
  {
    givenName: "Arjun",
    familyName: "Mehta",
    phones: [{ label: "mobile", value: "+44 7700 900123" }],
  },
  {
    prefix: "Dr.",
    givenName: "Hana",
    familyName: "Okafor",
    company: "Harbor Clinic",
    phones: [{ label: "work", value: "+44 20 7946 0321" }],
    emails: [{ label: "work", value: "h.okafor@example.org" }],
  },
  {
    givenName: "Mateo",
    familyName: "Núñez",
    phones: [{ label: "mobile", value: "+1 (415) 555-0112" }],
  },
  { company: "Marlow & Finch Legal", phones: [{ label: "main", value: "+1 (312) 555-0190" }] },
  {
    givenName: "Søren",
    familyName: "Dahl",
    emails: [{ label: "home", value: "soren@example.net" }],
  },
]

/** Adds fictional people to the phone's address book, every third one with a photo. */
export function addSampleContacts(addressBook: FakeAddressBook): void {
  SAMPLE_CONTACTS.forEach((options, index) => {
    addressBook.putContact({ ...options, photo: index % 3 === 0 ? drawPhoto(index) : null })
  })
}

function drawPhoto(seed: number): Uint8Array {
  return encodeJpeg(PHOTO_SIZE, (context) => drawLandscape(context, PHOTO_SIZE, seed))
}
