import { v4 as uuid } from 'uuid'
import type { System } from './system'

export const newId = (system: System): string => uuid({ random: system.randomBytes(16) })
