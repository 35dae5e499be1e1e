import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { IconButton } from "@/components/IconButton"
import { createAlbumNamePrompt } from "@/components/media/albumNamePrompt"
import { Text } from "@/components/Text"
import { createAlbum } from "@/core/vault/albumCommands"
import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useVault } from "@/hooks/useVault"
import { useStackNavigation } from "@/navigators/stack"

export function AlbumsHeading({ hasAlbums }: { hasAlbums: boolean }): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const navigation = useStackNavigation()
  const { promptText } = useDialogs()

  const creation = useAction(async () => {
    const name = await promptText(createAlbumNamePrompt())
    if (name !== null) navigation.navigate("Album", { albumId: await createAlbum(vault, name) })
  })

  return (
    <View style={styles.row}>
      <Text role="heading" variant="title">
        {t("vault.home.albums")}
      </Text>
      <IconButton
        icon={Plus}
        label={t("vault.album.new")}
        isPrimary={hasAlbums}
        onPress={creation.run}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
})
