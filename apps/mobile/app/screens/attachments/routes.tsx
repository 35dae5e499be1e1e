export const attachmentRoutes = <></>
