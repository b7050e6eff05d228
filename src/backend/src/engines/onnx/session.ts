import { readFileSync } from 'node:fs'
import path from 'node:path'
import { Tokenizer } from '@huggingface/tokenizers'
import { InferenceSession } from 'onnxruntime-node'

/** Running a session blocks the event loop, so only workers open one. */
export function openSession(
  model: string | Uint8Array,
  options: InferenceSession.SessionOptions = {}
): Promise<InferenceSession> {
  return InferenceSession.create(model as string, {
    intraOpNumThreads: 1,
    // A thread that spins while it waits would take a core from live text.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
    // Shapes change from call to call, and a plan would be kept in memory for each.
    enableMemPattern: false,
    logSeverityLevel: 3,
    ...options,
  })
}

export function readModelJson(folder: string, name: string): object {
  return JSON.parse(readFileSync(path.join(folder, `${name}.json`), 'utf8'))
}

export function openTokenizer(folder: string): Tokenizer {
  return new Tokenizer(
    readModelJson(folder, 'tokenizer'),
    readModelJson(folder, 'tokenizer_config')
  )
}
