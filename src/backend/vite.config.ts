import { readdirSync } from 'node:fs'
import path from 'node:path'
import { defineConfig } from 'vite'

const source = path.join(import.meta.dirname, 'src')
const workers = readdirSync(source, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.worker.ts'))
  .map((file) => path.join(source, file))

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
