export const SOCKET_PATH = '/socket'

/** Close codes. The standard 1009 answers an oversized frame, and 1012 a server that is leaving. */
export const SOCKET_CLOSE = {
  malformed: 4400,
  unauthorized: 4401,
  tooSlow: 4408,
  flooding: 4429,
  failed: 4500,
} as const
