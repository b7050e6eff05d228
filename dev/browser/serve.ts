import { createServer, type ProxyOptions } from 'vite'
import { AIRPLANE_COOKIE, apiPathOf } from './api-path'
import { bundlingConfig } from './bundling'

export type BrowserApp = { url: string; close(): Promise<void> }

const API_PATH = `^${apiPathOf('\\d+')}`

export function apiProxy(apiUrl: string): Record<string, ProxyOptions> {
  return {
    [API_PATH]: {
      target: apiUrl,
      ws: true,
      rewrite: (path) => path.replace(new RegExp(API_PATH), ''),
      bypass(request) {
        if (!request.headers.cookie?.includes(AIRPLANE_COOKIE)) return undefined
        request.socket.destroy()
        return false
      },
    },
  }
}

/** Serves the app with hot reloading, and passes its requests and sockets on to the API. */
export async function serveBrowserApp({
  apiUrl,
  port,
}: {
  apiUrl: string
  port: number
}): Promise<BrowserApp> {
  const server = await createServer({
    ...bundlingConfig('development'),
    logLevel: 'warn',
    clearScreen: false,
    // Another port would be another origin, and so a phone without its notes.
    server: { port, strictPort: true, proxy: apiProxy(apiUrl) },
  })
  await server.listen()
  return { url: `http://localhost:${port}`, close: () => server.close() }
}
