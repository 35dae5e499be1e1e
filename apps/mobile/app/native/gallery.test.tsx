import { Platform } from "react-native"

const ASSET_ID = "content://media/external/images/media/7"
const mockGetUri = jest.fn()

jest.mock("../../modules/alcove-system", () => ({}))
jest.mock("expo-image-picker", () => ({}))
jest.mock("expo-file-system", () => ({ Paths: jest.requireActual("node:path") }))
jest.mock("expo-media-library", () => ({
  MediaSubtype: {},
  MediaType: { VIDEO: "video" },
  Asset: class {
    getUri = mockGetUri
    getFilename = async () => "beach.jpg"
    getMediaType = async () => "image"
    getDuration = async () => null
    getCreationTime = async () => null
    getModificationTime = async () => null
  },
}))

// The adapter reads the platform when it is imported.
jest.replaceProperty(Platform, "OS", "android")
const { nativeGallery } = jest.requireActual("./gallery")

describe("nativeGallery.findAsset on Android", () => {
  it("returns an asset that is in the gallery", async () => {
    mockGetUri.mockResolvedValue("file:///DCIM/beach.jpg")

    expect(await nativeGallery.findAsset(ASSET_ID)).toMatchObject({ fileName: "beach.jpg" })
  })

  it("returns null for an asset in the system trash", async () => {
    mockGetUri.mockResolvedValue("file:///DCIM/.trashed-1800000000-beach.jpg")

    expect(await nativeGallery.findAsset(ASSET_ID)).toBeNull()
  })
})
