import * as z from 'zod'
import { readModelJson } from '../../onnx/session'

export const HEAD_SIZE = 64
/** The encoder gives one frame for this much audio. */
export const ENCODER_FRAME_MS = 20
/** How many rival texts of one window are read side by side. */
export const MOST_BRANCHES = 3
/** How many windows are read side by side. */
export const MOST_WINDOWS = 3

const configSchema = z.object({
  d_model: z.int(),
  num_mel_bins: z.int(),
  encoder_layers: z.int(),
  decoder_layers: z.int(),
  max_target_positions: z.int(),
  /** The layer and number of each attention head that follows the speech through time. */
  alignment_heads: z.array(z.tuple([z.int(), z.int()])),
  decoder_start_token_id: z.int(),
  eos_token_id: z.int(),
  no_timestamps_token_id: z.int(),
  prev_sot_token_id: z.int(),
  suppress_tokens: z.array(z.int()),
  lang_to_id: z.record(z.string(), z.int()),
  task_to_id: z.object({ transcribe: z.int() }),
})
export type WhisperConfig = z.infer<typeof configSchema>

export function readConfig(folder: string): WhisperConfig {
  return configSchema.parse({
    ...readModelJson(folder, 'config'),
    ...readModelJson(folder, 'generation_config'),
  })
}
