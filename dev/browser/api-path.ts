/** Each phone reaches the API under a path of its own, so that a cookie can cut off just that one. */
export const apiPathOf = (phoneName: string): string => `/phones/${phoneName}/api`

/** The proxy drops a request that carries this, as a phone without a network would. */
export const AIRPLANE_COOKIE = 'airplane=on'
