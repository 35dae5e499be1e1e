import { render, screen } from "@testing-library/react-native"
import type { ReactElement } from "react"

import { App } from "@/App"
import { SessionRoot } from "@/root/SessionRoot"

import { registerCleanup } from "./cleanup"
import type { TestDevice } from "./TestDevice"

let unmountCurrentTree: (() => void) | null = null

/** Kills the phone's running process, and launches the whole app in a new one. */
export async function launchApp(device: TestDevice): Promise<void> {
  device.faults.killProcess()
  unmountTree()
  await renderTree(<App services={await device.startProcess()} />)
}

/** Renders the screens of `device.session`, whose vault the test can also use directly. */
export async function renderSession(device: TestDevice): Promise<void> {
  unmountTree()
  await renderTree(<SessionRoot session={device.session} />)
}

async function renderTree(element: ReactElement): Promise<void> {
  unmountCurrentTree = render(element).unmount
  registerCleanup(unmountTree)
  await screen.findAllByRole("button")
}

function unmountTree(): void {
  unmountCurrentTree?.()
  unmountCurrentTree = null
}
