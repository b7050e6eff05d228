import { exitOnSetupError } from '@hearleaf/backend/src/config/setup-error'
import { runEverything } from './run-everything'
import { createCannedEngines } from './server/canned/engines'

await runEverything(createCannedEngines).catch(exitOnSetupError)
