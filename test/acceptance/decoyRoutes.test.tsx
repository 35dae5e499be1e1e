import { enableBiometricUnlock } from "@/core/auth/biometricUnlock"
import { setDecoyPin } from "@/core/auth/pinSettings"
import type { RouteParams, TabParams } from "@/navigators/stack"
import { DECOY_PIN } from "@dev/testPins"
import { uploadBackup } from "@test/support/backup/backupFixtures"
import { ChatDevice } from "@test/support/chat/ChatDevice"
import { createChatDevice, pairDevices, waitUntilSettled } from "@test/support/chat/createChatPair"
import { addHiddenContact } from "@test/support/contacts/contactFixtures"
import { FakeClock } from "@test/support/FakeClock"
import { navigateToRoute } from "@test/support/interactions"
import { renderSession } from "@test/support/renderApp"
import { startTestRelay, type TestRelay } from "@test/support/startTestRelay"
import { createTestDevice, createVaultFixture, type TestDevice } from "@test/support/TestDevice"
import { listMountedRouteNames, readSettledContent } from "@test/support/unlock/screenContent"
import { addAlbumWithItems } from "@test/support/vault/mediaFixtures"

type Content = Awaited<ReturnType<typeof addContent>>
type RouteName = keyof RouteParams

const TAB_NAMES: (keyof TabParams)[] = ["VaultHome", "Chats", "Settings"]

/** Every route of an open vault, with a function that builds its parameters if it takes any. */
const ROUTES: { [Name in RouteName]?: ((content: Content) => RouteParams[Name]) | null } = {
  Tabs: null,
  Album: ({ albumId }) => ({ albumId }),
  AlbumCover: ({ albumId }) => ({ albumId, sortOrder: "takenAt" }),
  GalleryPicker: ({ albumId }) => ({ albumId }),
  Viewer: ({ albumId }) => ({ albumId, sortOrder: "takenAt", initialIndex: 0 }),
  Trash: null,
  Contacts: null,
  ContactDetails: ({ contactId }) => ({ contactId }),
  EditContact: ({ contactId }) => ({ contactId }),
  Conversation: ({ chatContactId }) => ({ contactId: chatContactId }),
  ChatContactDetails: ({ chatContactId }) => ({ contactId: chatContactId }),
  Invite: null,
  EnterCode: null,
  ChangePin: null,
  EnableBiometrics: () => ({ sensorName: "fingerprint" }),
  Decoy: null,
  SetDecoyPin: null,
  RemoveDecoy: null,
  PanicShake: null,
  Appearance: null,
  Storage: null,
  Protection: null,
  EmergencyClear: null,
  DisguiseSettings: null,
  DisguiseRehearsal: () => ({ disguise: "calculator" }),
  Backup: null,
  RecoveryKey: null,
  Restore: null,
  Export: null,
}

async function openSoleVault(device: TestDevice): Promise<void> {
  await device.createVault(DECOY_PIN)
}

/** Opens the decoy of a real vault whose content and settings all differ from a new vault's. */
async function openDecoyVault(device: TestDevice, relay: TestRelay): Promise<void> {
  const vault = await device.createVault()
  await addContent(device, relay, "Secret")
  await vault.settings.updateValue({ autoLockSec: 300, panicShake: false, sendTyping: false })
  await enableBiometricUnlock(vault, vault.slot, "Confirm")
  await uploadBackup(vault)
  await setDecoyPin(vault, DECOY_PIN)
  await device.unlockVault(DECOY_PIN)
}

/** Adds an album, a photo, a contact and a chat, all called `name`, to the open vault. */
async function addContent(device: TestDevice, relay: TestRelay, name: string) {
  const owner = new ChatDevice(device)
  const peer = await createChatDevice(relay)
  await peer.vault.settings.updateValue({ sharePresence: false })
  setWallClock(peer.device, device.services.clock.getCurrentTimeMs())
  await pairDevices(owner, peer)
  await peer.sendText(name)
  await waitUntilSettled({ relay, alice: owner, bob: peer })
  const photo = { fileName: `${name}.jpg`, bytes: new Uint8Array(2000) }
  const { albumId } = await addAlbumWithItems(owner, name, [photo])
  const { id: contactId } = await addHiddenContact(owner, { givenName: name })
  return { albumId, contactId, chatContactId: owner.contactId }
}

function setWallClock({ services: { clock } }: TestDevice, timeMs: number): void {
  clock.shiftWallClock(timeMs - clock.getCurrentTimeMs())
}

/** Shows the same screen on two phones, and returns what each of them displays. */
async function readBothVaults(showScreen: (content: Content) => Promise<void>) {
  const clock = new FakeClock()
  const relay = await startTestRelay({ clock })

  async function readVault(openVault: typeof openDecoyVault): Promise<string[]> {
    const device = await createTestDevice({ relayUrl: relay.url })
    setWallClock(device, clock.getCurrentTimeMs())
    await openVault(device, relay)
    const content = await addContent(device, relay, "Trip")
    await renderSession(device)
    await showScreen(content)
    return readSettledContent()
  }
  return { sole: await readVault(openSoleVault), decoy: await readVault(openDecoyVault) }
}

describe("a decoy and a sole vault with the same content", () => {
  it("are compared on every route of the navigators", async () => {
    await renderSession((await createVaultFixture()).device)

    expect([...TAB_NAMES, ...Object.keys(ROUTES)].sort()).toEqual(listMountedRouteNames().sort())
  })

  it("are compared after the screen's data has loaded", async () => {
    const { decoy } = await readBothVaults(() => navigateToRoute("EmergencyClear"))

    expect(decoy).toContain(
      "1 photo or video, 1 contact and 1 chat will be erased from this phone.",
    )
  })

  it.each(TAB_NAMES)("have the same text and controls on the %s tab", async (tabName) => {
    const { sole, decoy } = await readBothVaults(() => navigateToRoute("Tabs", { screen: tabName }))

    expect(decoy).toEqual(sole)
  })

  it.each(Object.keys(ROUTES) as RouteName[])(
    "have the same text and controls on %s",
    async (name) => {
      const { sole, decoy } = await readBothVaults((content) =>
        navigateToRoute(name, ROUTES[name]?.(content)),
      )

      expect(decoy).toEqual(sole)
    },
  )
})
