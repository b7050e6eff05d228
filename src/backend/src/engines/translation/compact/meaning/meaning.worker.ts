import path from 'node:path'
import { Tokenizer } from '@huggingface/tokenizers'
import { openSession, readModelJson } from '../../../onnx/session'
import { intTensor } from '../../../onnx/tensors'
import { serve } from '../../../pool/serve'

const MAX_TOKENS = 256

/** Gives each text a vector. Those of texts that mean the same point the same way, in any language. */
serve<{ folder: string }, string[], Float32Array[]>(async ({ folder }) => {
  const tokenizer = new Tokenizer(readModelJson(folder, 'tokenizer'), {})
  const session = await openSession(path.join(folder, 'meaning.onnx'))

  async function meaningOf(text: string): Promise<Float32Array> {
    const tokens: number[] = tokenizer.encode(text).ids.slice(0, MAX_TOKENS)
    const { meaning } = await session.run({
      tokens: intTensor(tokens, [1, tokens.length]),
      positions: intTensor([...tokens.keys()]),
    })
    return meaning!.data as Float32Array
  }

  return (texts) => Promise.all(texts.map(meaningOf))
})
