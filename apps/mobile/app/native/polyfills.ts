// Hermes has neither Intl.PluralRules, which i18next needs, nor the random source that @noble needs.
import "@formatjs/intl-pluralrules/polyfill-force.js"
import "@formatjs/intl-pluralrules/locale-data/en.js"

import { getRandomValues } from "expo-crypto"

Object.assign(globalThis, { crypto: { getRandomValues } })
