import { build, createServer, preview, type ProxyOptions } from 'vite'
import { AIRPLANE_COOKIE, apiPathOf } from './api-path'
import { bundlingConfig } from './bundling'

export type BrowserApp = { url: string; close(): Promise<void> }

const API_PATH = `^${apiPathOf('\\d+')}`

function apiProxy(apiUrl: string): Record<string, ProxyOptions> {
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

/** The production build, for tests and benchmarks. Vite takes React's own build from NODE_ENV. */
export async function buildBrowserApp(outDir: string): Promise<void> {
  await build({
    ...bundlingConfig('production'),
    logLevel: 'error',
    build: { outDir, minify: false, reportCompressedSize: false },
  })
}

export async function serveBuiltApp(outDir: string, apiUrl: string): Promise<BrowserApp> {
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0, proxy: apiProxy(apiUrl) },
  })
  return { url: server.resolvedUrls!.local[0]!, close: () => server.close() }
}
