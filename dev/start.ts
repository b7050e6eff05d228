import { exitOnSetupError } from '@hearleaf/backend/src/config/setup-error'
import { createEngines } from '@hearleaf/backend/src/engines/create-engines'
import { runEverything } from './run-everything'

await runEverything(createEngines).catch(exitOnSetupError)
