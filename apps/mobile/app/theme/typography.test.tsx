import path from "node:path"

import { fontAssets } from "./typography"
import config from "../../app.config"

describe("fontAssets", () => {
  it("has each family embedded in the Android build under the same name", () => {
    const [, options] = config.plugins.find(([name]) => name === "expo-font")

    const embeddedNames = options.android.fonts.map((id) => path.parse(require.resolve(id)).name)

    expect(embeddedNames).toEqual(Object.keys(fontAssets))
  })
})
