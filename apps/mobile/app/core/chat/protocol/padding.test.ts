import { padJsonBytes } from "./padding"

it.each([
  [1, 512],
  [512, 512],
  [513, 1024],
  [9000, 16_384],
  [33_000, 49_152],
])("pads %d bytes to %d", (sizeBytes, expectedBytes) => {
  expect(padJsonBytes(new Uint8Array(sizeBytes))).toHaveLength(expectedBytes)
})
