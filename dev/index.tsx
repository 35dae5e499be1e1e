import "@expo/metro-runtime"

import { registerRootComponent } from "expo"

import { DeviceApp } from "./preview/DeviceApp"
import { Workbench } from "./preview/Workbench"

const MAX_PHONE_WIDTH = 700

const deviceName = new URLSearchParams(location.search).get("device") ?? "A"
const Root = window.innerWidth > MAX_PHONE_WIDTH ? Workbench : DeviceApp

registerRootComponent(() => (
  <>
    <link rel="stylesheet" href="/preview.css" />
    <Root deviceName={deviceName} />
  </>
))
