import type { RoutePlugin } from "./RoutePlugin"

export const registerHealthRoutes: RoutePlugin = async (app, { store, blobStore }) => {
  app.get("/health", async () => {
    await Promise.all([store.checkHealth(), blobStore.checkHealth()])
    return { status: "ok" }
  })
}
