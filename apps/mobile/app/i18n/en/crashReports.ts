export const crashReports = {
  title: "Crash reports",
  description: "Sends where in the code an error happened. Never your content or file names.",
} as const
