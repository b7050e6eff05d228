import * as z from 'zod'
import { readModelJson } from '../../../onnx/session'

const configSchema = z.object({
  d_model: z.int(),
  d_kv: z.int(),
  num_heads: z.int(),
  num_layers: z.int(),
  decoder_start_token_id: z.int(),
  eos_token_id: z.int(),
  tie_word_embeddings: z.boolean().default(true),
})
export type T5Config = z.infer<typeof configSchema>

export const readConfig = (folder: string): T5Config =>
  configSchema.parse(readModelJson(folder, 'config'))
