import { PRODUCTION_KDF_PROFILE } from "@/config/kdf"
import { DECOY_PIN, REAL_PIN, WRONG_PIN } from "@dev/testPins"
import { createTestDevice } from "@test/support/TestDevice"
import { attemptUnlock, createDecoyFixture } from "@test/support/unlock/unlockFixtures"

import { isValidPin } from "./pin"
import { confirmPin } from "./pinChecks"

describe("isValidPin", () => {
  it.each(["0000", "12345678"])("accepts %j", (pin) => {
    expect(isValidPin(pin)).toBe(true)
  })

  it.each(["", "123", "123456789", "12 34", "1234\n", "-1234", "١٢٣٤"])("refuses %j", (pin) => {
    expect(isValidPin(pin)).toBe(false)
  })
})

describe("checkUnlockPin", () => {
  it.each([
    ["real", REAL_PIN],
    ["decoy", DECOY_PIN],
    ["wrong", WRONG_PIN],
  ])("costs the %s PIN one KDF run and a try of every slot", async (_name, pin) => {
    const { device, services } = await createDecoyFixture()
    const deriveKey = jest.spyOn(services.sodium, "crypto_pwhash")
    const decryptSlot = jest.spyOn(services.sodium, "crypto_aead_xchacha20poly1305_ietf_decrypt")

    await attemptUnlock(device, pin)

    expect(deriveKey).toHaveBeenCalledTimes(1)
    expect(decryptSlot).toHaveBeenCalledTimes(2)
  })

  it("treats leading zeros as digits", async () => {
    const device = await createTestDevice()
    await device.createVault("001234")

    expect(await attemptUnlock(device, "1234")).toBe("wrongPin")
  })

  it("keeps the stored KDF cost when a release changes the default", async () => {
    const { device, services } = await createDecoyFixture()

    services.config.kdf = PRODUCTION_KDF_PROFILE

    expect(await attemptUnlock(device, REAL_PIN)).toBe("accepted")
  })
})

describe("confirmPin", () => {
  it.each([
    { vaultPin: REAL_PIN, pin: REAL_PIN, expectedStatus: "accepted" },
    { vaultPin: REAL_PIN, pin: DECOY_PIN, expectedStatus: "wrongPin" },
    { vaultPin: DECOY_PIN, pin: DECOY_PIN, expectedStatus: "accepted" },
    { vaultPin: DECOY_PIN, pin: REAL_PIN, expectedStatus: "wrongPin" },
  ])("returns $expectedStatus for $pin in the vault of $vaultPin", async (example) => {
    const { device } = await createDecoyFixture()
    const vault = await device.unlockVault(example.vaultPin)

    const result = await confirmPin(vault, example.pin)

    expect(result.status).toBe(example.expectedStatus)
  })
})
