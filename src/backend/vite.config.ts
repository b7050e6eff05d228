import { readdirSync } from 'node:fs'
import path from 'node:path'
import { defineConfig } from 'vite'

const engines = path.join(import.meta.dirname, 'src/engines')
const workers = readdirSync(engines, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.worker.ts'))
  .map((file) => path.join(engines, file))

export default defineConfig({
  resolve: { tsconfigPaths: true },
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    rolldownOptions: {
      input: ['src/main.ts', ...workers],
      // The pool looks for the workers beside its own code.
      output: { chunkFileNames: '[name]-[hash].js' },
    },
  },
})
