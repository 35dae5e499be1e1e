import { FlashList } from "@shopify/flash-list"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { ScrollView } from "react-native"

import { pressButton } from "@test/support/interactions"
import { renderSession } from "@test/support/renderApp"
import { createVaultFixture } from "@test/support/TestDevice"
import { seedItemRows } from "@test/support/vault/seedItemRows"
import { confirmAction, selectCells } from "@test/support/vault/vaultInteractions"

const LAST_CELL_NAME = /^IMG_599\.jpg/

function getGrid() {
  return screen.UNSAFE_getAllByType(FlashList).at(-1)!
}

function scrollToLoadedEnd() {
  const { data, numColumns } = getGrid().props
  const rowHeight = 100
  const contentOffset = { x: 0, y: (data.length / numColumns - 8) * rowHeight }
  fireEvent.scroll(getGrid().findByType(ScrollView), { nativeEvent: { contentOffset } })
}

async function renderEndOfAlbum() {
  const { device, vault } = await createVaultFixture()
  await seedItemRows(vault, 600)
  await renderSession(device)
  await pressButton(/^600 photos/)
  await screen.findByLabelText(/^IMG_0\.jpg/)
  await waitFor(() => {
    scrollToLoadedEnd()
    screen.getByLabelText(LAST_CELL_NAME)
  })
}

describe("the end of a large album", () => {
  it("holds only the nearby items in memory", async () => {
    await renderEndOfAlbum()

    expect(getGrid().props.data.filter(Boolean)).toHaveLength(180)
  })

  it("shows the previous item after the viewer deletes the last", async () => {
    await renderEndOfAlbum()
    await pressButton(LAST_CELL_NAME)

    await confirmAction("Delete", "Delete this item?")

    expect(await screen.findByText("599 of 599")).toBeOnTheScreen()
    expect(await screen.findByLabelText("IMG_598.jpg")).toBeOnTheScreen()
  })

  it("returns to the first item when deleting every item is undone", async () => {
    await renderEndOfAlbum()
    await selectCells(LAST_CELL_NAME)
    await pressButton("Select all")
    await screen.findByText("600 selected")
    await confirmAction("Delete", "Delete 600 items?")
    await screen.findByText("This album is empty")

    await pressButton("Undo")

    expect(await screen.findByLabelText(/^IMG_0\.jpg/)).toBeOnTheScreen()
  })
})
