/** They differ from those of `npm run dev`, so both can run at once. */
export const PREVIEW_PORT = 8090
export const RELAY_PORT = 4090
