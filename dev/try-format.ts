import { randomUUID } from 'node:crypto'
import { createLog } from '@hearleaf/backend/src/config/log'
import { SetupError } from '@hearleaf/backend/src/config/setup-error'
import { createEngineContext } from '@hearleaf/backend/src/engines/engine-context'
import { createWordingEngine } from '@hearleaf/backend/src/engines/wording/create-wording-engine'
import { formatTranscript } from '@hearleaf/backend/src/features/formatting/pipeline'
import { toTranscript } from '@hearleaf/backend/src/features/formatting/transcript'
import { Refusal } from '@hearleaf/backend/src/http/refusal'
import { docTypeSchema, type FormattedDoc, formattedDocSchema } from '@hearleaf/contracts'
import { readRecording } from './server/read-recording'

const USAGE = `Usage: npm run -s try:format -- FILE ${docTypeSchema.options.join('|')}`

async function format(file?: string, type?: string): Promise<FormattedDoc> {
  const docType = docTypeSchema.safeParse(type?.toLowerCase()).data
  if (!file || !docType) throw new SetupError(USAGE)
  const recording = await readRecording(file)

  // Unlike the server, this downloads no model: it words only with one that the settings name.
  const isAsked = Boolean(process.env.WORDING_MODEL || process.env.WORDING_URL)
  const environment = isAsked ? process.env : { WORDING_MODEL: 'off' }
  const log = createLog('warn', process.stderr)
  const engine = createWordingEngine(createEngineContext(environment, log))
  try {
    await engine.prepare()
    return formattedDocSchema.parse({
      ...(await formatTranscript(toTranscript(recording), docType, engine)),
      noteId: randomUUID(),
      docType,
      lang: recording.lang,
      status: 'done',
      failure: null,
      isDraft: docType === 'medical',
      edition: 1,
      edited: false,
      version: 1,
    })
  } finally {
    await engine.close()
  }
}

try {
  console.log(JSON.stringify(await format(...process.argv.slice(2)), null, 2))
} catch (error) {
  if (!(error instanceof Refusal || error instanceof SetupError)) throw error
  console.error(error.message)
  process.exitCode = 1
}
