import { createInstance } from "i18next"

import { attachments } from "./en/attachments"
import { backup } from "./en/backup"
import { chat } from "./en/chat"
import { common } from "./en/common"
import { contacts } from "./en/contacts"
import { crashReports } from "./en/crashReports"
import { dataExport } from "./en/dataExport"
import { disguise } from "./en/disguise"
import { notifications } from "./en/notifications"
import { settings } from "./en/settings"
import { unlock } from "./en/unlock"
import { vault } from "./en/vault"

const english = {
  translation: {
    attachments,
    backup,
    chat,
    common,
    contacts,
    crashReports,
    dataExport,
    disguise,
    notifications,
    settings,
    unlock,
    vault,
  },
}

declare module "i18next" {
  interface CustomTypeOptions {
    resources: typeof english
  }
}

export const i18n = createInstance()

void i18n.init({
  lng: "en",
  resources: { en: english },
  initAsync: false,
  // React renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
})
