import "./app/native/polyfills"

import { registerRootComponent } from "expo"
import { preventAutoHideAsync } from "expo-splash-screen"

import { App } from "./app/App"
import { createNativeServices } from "./app/native/createNativeServices"

const services = createNativeServices()

void preventAutoHideAsync()
registerRootComponent(() => <App services={services} />)
