export const exportRoutes = <></>
