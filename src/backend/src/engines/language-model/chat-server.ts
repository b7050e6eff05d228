import * as z from 'zod'
import { Failure } from '@/config/failure'
import type { Complete } from './language-model'

const TIMEOUT_MS = 5 * 60_000

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish() }),
  finish_reason: z.string().nullish(),
})
const replySchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) })

export type ChatServer = { url: string; model?: string; apiKey?: string }

/** Completes prompts on the operator's own OpenAI-compatible server. */
export const completeOn =
  ({ url, model, apiKey }: ChatServer): Complete =>
  async ({ system, user, maxTokens }, { signal }) => {
    const timeout = AbortSignal.timeout(TIMEOUT_MS)
    const response = await fetch(`${url.replace(/\/+$/, '')}/chat/completions`, {
      method: 'POST',
      signal: signal ? AbortSignal.any([signal, timeout]) : timeout,
      headers: {
        'content-type': 'application/json',
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify({
        model,
        temperature: 0,
        max_tokens: maxTokens,
        messages: [
          ...(system ? [{ role: 'system', content: system }] : []),
          { role: 'user', content: user },
        ],
      }),
    })
    if (!response.ok) throw new Failure(`The language model's server answered ${response.status}`)
    const [choice] = replySchema.parse(await response.json()).choices
    const text = (choice.message.content ?? '').replace(/^\s*<think>[^]*?(<\/think>\s*|$)/, '')
    return { text, cutOff: choice.finish_reason === 'length' }
  }
