export const backupRoutes = <></>

export const restoreRoutes = <></>
