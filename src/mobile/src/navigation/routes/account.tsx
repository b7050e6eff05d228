export type AccountParams = { Plans: undefined; Settings: undefined }

export const accountRoutes = <></>
