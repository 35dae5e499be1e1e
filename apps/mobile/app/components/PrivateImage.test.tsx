import { render, screen } from "@testing-library/react-native"

import { PrivateImage } from "./PrivateImage"

describe("PrivateImage", () => {
  it("keeps a decrypted picture out of the image caches", () => {
    render(<PrivateImage uri="data:image/jpeg;base64,AAAA" label="Photo" />)

    expect(screen.getByLabelText("Photo")).toHaveProp("cachePolicy", "none")
  })
})
