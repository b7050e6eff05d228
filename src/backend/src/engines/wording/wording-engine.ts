import type { Engine } from '../engine'

export type WordingEngine = Engine
