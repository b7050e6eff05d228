import { createContext, use } from 'react'
import type { Format } from './format'

export const FormatContext = createContext<Format | null>(null)

/** Dates, numbers and durations in the interface's language. */
export function useFormat(): Format {
  const format = use(FormatContext)
  if (!format) throw new Error('useFormat is used outside App')
  return format
}
