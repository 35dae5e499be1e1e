import { createContext, useContext, useMemo } from "react"

import { darkTheme, type Theme } from "./theme"

/** Provide `darkTheme` around a screen that is always dark, such as a media viewer. */
export const ThemeContext = createContext(darkTheme)

export function useTheme(): Theme {
  return useContext(ThemeContext)
}

export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme()
  return useMemo(() => createStyles(theme), [createStyles, theme])
}
