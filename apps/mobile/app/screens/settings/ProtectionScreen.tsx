import Bug from "lucide-react-native/icons/bug"
import Camera from "lucide-react-native/icons/camera"
import Cloud from "lucide-react-native/icons/cloud"
import FileLock from "lucide-react-native/icons/file-lock"
import HardDrive from "lucide-react-native/icons/hard-drive"
import ImageIcon from "lucide-react-native/icons/image"
import KeyRound from "lucide-react-native/icons/key-round"
import Layers from "lucide-react-native/icons/layers"
import Server from "lucide-react-native/icons/server"
import Smartphone from "lucide-react-native/icons/smartphone"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { Row } from "@/components/rows/Row"
import { RowGroup } from "@/components/rows/RowGroup"

const SECTIONS = [
  {
    title: "protects",
    threats: [
      { name: "holder", icon: Smartphone },
      { name: "coercion", icon: Layers },
      { name: "copy", icon: FileLock },
      { name: "relay", icon: Server },
    ],
  },
  {
    title: "limits",
    threats: [
      { name: "spyware", icon: Bug },
      { name: "camera", icon: Camera },
      { name: "inspection", icon: HardDrive },
      { name: "originals", icon: ImageIcon },
      { name: "backup", icon: Cloud },
      { name: "loss", icon: KeyRound },
    ],
  },
] as const

export function ProtectionScreen(): ReactElement {
  const { t } = useTranslation()

  return (
    <ScrollScreen header={<ScreenHeader title={t("settings.protection.title")} />}>
      {SECTIONS.map(({ title, threats }) => (
        <RowGroup key={title} title={t(`settings.protection.${title}`)}>
          {threats.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              {...t(`settings.protection.${name}`, { returnObjects: true })}
            />
          ))}
        </RowGroup>
      ))}
    </ScrollScreen>
  )
}
