import { readFileSync } from 'node:fs'
import path from 'node:path'
import { Tokenizer } from '@huggingface/tokenizers'
import { InferenceSession, Tensor } from 'onnxruntime-node'

/** Running a session blocks the event loop, so only workers open one. */
export function openSession(
  file: string,
  options: InferenceSession.SessionOptions = {}
): Promise<InferenceSession> {
  return InferenceSession.create(file, { intraOpNumThreads: 1, logSeverityLevel: 3, ...options })
}

export const intTensor = (values: readonly number[], shape = [values.length]): Tensor =>
  new Tensor(Int32Array.from(values), shape)

export function readModelJson(folder: string, name: string): object {
  return JSON.parse(readFileSync(path.join(folder, `${name}.json`), 'utf8'))
}

export function openTokenizer(folder: string): Tokenizer {
  return new Tokenizer(
    readModelJson(folder, 'tokenizer'),
    readModelJson(folder, 'tokenizer_config')
  )
}
