import type { Engine } from '@hearleaf/backend/src/engines/engine'

export const alwaysReady: Engine = {
  status: () => ({ state: 'ready', detail: 'canned' }),
  prepare: async () => {},
  close: async () => {},
}
