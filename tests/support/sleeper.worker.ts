import { setTimeout as sleep } from 'node:timers/promises'
import { serve } from '../../src/backend/src/engines/pool/serve'

serve(async () => async ({ ms = 0, crash = false, fail = false }, { signal, ...allowance }) => {
  if (crash) process.exit(3)
  if (fail) JSON.parse('my private words')
  await sleep(ms, undefined, { signal })
  return { pid: process.pid, ...allowance }
})
