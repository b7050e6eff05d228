import { Tokenizer } from '@huggingface/tokenizers'
import { readModelJson } from '../../../onnx/session'
import { beamSearch } from './beam-search'
import { readConfig } from './config'
import { Network } from './network'

export type T5Call = { prompt: string; beams: number }

/** `<unk>` stands in the text wherever the model wanted a letter that its vocabulary lacks. */
export type T5Answer = { text: string; confidence: number }

/** The tokens from here on are blanks that only its training used. */
const VOCABULARY_SIZE = 32_000
const MAX_PROMPT_TOKENS = 256

export async function openT5({
  folder,
  threads,
}: {
  folder: string
  threads: number
}): Promise<(call: T5Call, context: { signal: AbortSignal }) => Promise<T5Answer[]>> {
  const config = readConfig(folder)
  const tokenizer = new Tokenizer(readModelJson(folder, 'tokenizer'), {})
  const network = await Network.open(folder, config, threads)

  return async ({ prompt, beams }, { signal }) => {
    const { ids } = tokenizer.encode(prompt)
    if (ids.length > MAX_PROMPT_TOKENS) return []
    const written = await beamSearch(await network.read(ids), {
      width: beams,
      maxLength: Math.round(2.5 * ids.length),
      startToken: config.decoder_start_token_id,
      endToken: config.eos_token_id,
      isAllowed: (token) => token < VOCABULARY_SIZE && token !== config.decoder_start_token_id,
      signal,
    })
    return written
      .filter(({ tokens }) => tokens.length > 0)
      .map(({ tokens, confidence }) => ({
        text: tokenizer.decode(tokens, { clean_up_tokenization_spaces: false }).trim(),
        confidence,
      }))
  }
}
