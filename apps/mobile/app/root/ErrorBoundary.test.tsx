import { render } from "@testing-library/react-native"

import { createVaultFixture } from "@test/support/TestDevice"

import { ErrorBoundary } from "./ErrorBoundary"

function FailingScreen(): never {
  throw new Error("Injected failure")
}

jest.mock("@/screens/error/ErrorScreen")

afterEach(() => jest.restoreAllMocks())

describe("ErrorBoundary", () => {
  it("locks the vault when a screen fails to render", async () => {
    const { device } = await createVaultFixture()
    jest.spyOn(console, "error").mockImplementation()

    render(
      <ErrorBoundary session={device.session}>
        <FailingScreen />
      </ErrorBoundary>,
    )

    expect(device.session.store.getState().status).toBe("locked")
  })
})
