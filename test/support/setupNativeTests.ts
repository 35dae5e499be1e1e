import "react-native-gesture-handler/jestSetup"

import { notifyManager } from "@tanstack/react-query"
import { configure } from "@testing-library/react-native"

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
)
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
)
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)

// Metro bundles this component's source. Its CommonJS build cannot be turned into worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
)

// Jest lays nothing out, so FlashList is given the sizes of a phone and of its rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureScreen = () => ({ x: 0, y: 0, width: 390, height: 844 })
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measureScreen,
    measureFirstChildLayout: measureScreen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 130, height: 100 }),
  }
})

configure({ asyncUtilTimeout: 30_000 })
notifyManager.setScheduler(queueMicrotask)

// The app runs against real files, databases and sockets, whose events cannot be wrapped in `act`.
const logError = console.error
console.error = (message, ...details) => {
  if (!String(message).includes("not wrapped in act")) logError(message, ...details)
}
