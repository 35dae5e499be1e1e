import { screen } from "@testing-library/react-native"

import { launchDisguise } from "@test/support/disguise/renderDisguise"
import { pressButton, typeText } from "@test/support/interactions"
import { launchApp } from "@test/support/renderApp"

async function launchWithNotes(...titles: string[]) {
  const device = await launchDisguise("notes")
  for (const title of titles) {
    await pressButton("New note")
    await typeText("Title", title)
    await pressButton("Done")
  }
  return device
}

describe("Notes", () => {
  it("keeps an edit when the app is killed in the editor", async () => {
    const device = await launchWithNotes("Groceries")
    await pressButton(/Groceries/)
    await typeText("Note", "Lemons")

    await launchApp(device)

    expect(await screen.findByText("Lemons")).toBeOnTheScreen()
  })

  it("discards a note that was left blank", async () => {
    await launchWithNotes(" ")

    expect(screen.getByText("No notes yet")).toBeOnTheScreen()
  })

  it("lists only the notes that match a search", async () => {
    await launchWithNotes("Groceries", "Book club")

    await typeText("Search", "book")

    expect(screen.getByText("Book club")).toBeOnTheScreen()
    expect(screen.queryByText("Groceries")).toBeNull()
  })

  it("deletes a note", async () => {
    await launchWithNotes("Groceries")

    await pressButton(/Groceries/)
    await pressButton("Delete note")

    expect(screen.getByText("No notes yet")).toBeOnTheScreen()
  })

  it("restores a deleted note with Undo", async () => {
    await launchWithNotes("Groceries")
    await pressButton(/Groceries/)
    await pressButton("Delete note")

    await pressButton("Undo")

    expect(await screen.findByText("Groceries")).toBeOnTheScreen()
  })

  it("reports a failed save without discarding the text", async () => {
    const device = await launchWithNotes()
    await pressButton("New note")
    device.faults.scheduleFault("fail")

    await typeText("Title", "Groceries")

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen()
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Groceries")
  })
})
