import path from 'node:path'
import { transformAsync } from '@babel/core'
import react from '@vitejs/plugin-react'
import type { InlineConfig, Plugin } from 'vite'

const APP_SOURCE = path.join(import.meta.dirname, '../../src/mobile/src')

/** The libraries keep their browser code in `.web` files. */
const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json']

/** Without this step, an animation or a gesture's callback silently does nothing. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: `${APP_SOURCE}/**`, code: /react-native-(reanimated|gesture-handler|worklets)/ },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      })
      return { code: result?.code ?? source, map: result?.map }
    },
  },
}

export function bundlingConfig(mode: 'development' | 'production'): InlineConfig {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' }
  return {
    configFile: false,
    root: import.meta.dirname,
    mode,
    define,
    plugins: [react(), worklets],
    resolve: {
      alias: { 'react-native': 'react-native-web', '@': APP_SOURCE },
      extensions: EXTENSIONS,
    },
    worker: { format: 'es' },
    optimizeDeps: {
      entries: ['index.html', 'storage/disk.worker.ts'],
      // It finds its WebAssembly file relative to itself.
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, transform: { define } },
    },
  }
}
