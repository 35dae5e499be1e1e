import "./app/native/polyfills"

import { registerRootComponent } from "expo"
import { preventAutoHideAsync } from "expo-splash-screen"

import { App } from "./app/App"
import { showNotificationsOnWake } from "./app/core/notifications/notifications"
import { createNativeServices } from "./app/native/createNativeServices"

const services = createNativeServices()

showNotificationsOnWake(services)
void preventAutoHideAsync()
registerRootComponent(() => <App services={services} />)
