import { act, screen } from "@testing-library/react-native"

import { HOUR_MS } from "@/core/units"
import { createDisguiseFixture } from "@test/support/disguise/renderDisguise"
import { pressButton, pressControl, typeText } from "@test/support/interactions"
import { launchApp } from "@test/support/renderApp"

const FRIDAY_NOON_MS = new Date(2027, 0, 15, 12).getTime()

/** Leaves the editor of a new reminder open. */
async function startReminder() {
  const { device, services } = await createDisguiseFixture("reminders")
  services.clock.shiftWallClock(FRIDAY_NOON_MS - services.clock.getCurrentTimeMs())
  await launchApp(device)
  await pressButton("New reminder")
  await typeText("Title", "Water the plants")
  return device
}

describe("Reminders", () => {
  it("keeps a reminder across a relaunch", async () => {
    const device = await startReminder()

    await launchApp(device)

    expect(await screen.findByRole("checkbox", { name: "Water the plants" })).not.toBeChecked()
  })

  it("lists a reminder for a later day under Upcoming", async () => {
    await startReminder()

    await pressButton(/^Date/)
    await pressButton("Next month")
    await pressControl("radio", "Wednesday 3 February")
    await pressButton("Done")

    expect(screen.getByRole("heading", { name: "Upcoming" })).toBeOnTheScreen()
    expect(screen.getByText("3 February")).toBeOnTheScreen()
  })

  it("sets a time in steps from the next full hour", async () => {
    await startReminder()

    await pressButton(/^Time/)
    await pressButton("One hour later")
    await pressButton("Five minutes earlier")
    await pressButton("Done")

    expect(screen.getByText(/^Today, (13|1):55/)).toBeOnTheScreen()
  })

  it("moves a reminder to Overdue when its time passes", async () => {
    const { services } = await startReminder()
    await pressButton(/^Time/)
    await pressButton("Done")

    await act(async () => services.clock.advanceTime(2 * HOUR_MS))

    expect(screen.getByRole("heading", { name: "Overdue" })).toBeOnTheScreen()
  })

  it("moves a checked reminder to Completed", async () => {
    await startReminder()
    await pressButton("Done")

    await pressControl("checkbox", "Water the plants")

    expect(screen.getByRole("heading", { name: "Completed" })).toBeOnTheScreen()
  })

  it("edits a reminder in place", async () => {
    await startReminder()
    await pressButton("Done")

    await pressButton(/Water the plants/)
    await typeText("Title", "Repot the fern")
    await pressButton("Done")

    expect(screen.getByRole("checkbox")).toHaveAccessibleName("Repot the fern")
  })

  it("deletes a reminder", async () => {
    await startReminder()

    await pressButton("Delete reminder")

    expect(screen.getByText("Nothing to do")).toBeOnTheScreen()
  })
})
