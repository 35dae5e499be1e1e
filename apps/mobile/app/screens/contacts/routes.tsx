export const contactRoutes = <></>
