import {
  type ChatHistoryItem,
  getLlama,
  LlamaChat,
  LlamaLogLevel,
  resolveChatWrapper,
} from 'node-llama-cpp'
import { Failure } from '@/config/failure'
import { serve } from '../pool/serve'
import type { Completion, Prompt } from './language-model'

export type LlamaSetup = { modelPath: string; contextTokens: number; maxCores: number }

serve<LlamaSetup, Prompt, Completion>(async ({ modelPath, contextTokens, maxCores }) => {
  const llama = await getLlama({
    gpu: false,
    build: 'never',
    skipDownload: true,
    logLevel: LlamaLogLevel.error,
    maxThreads: maxCores,
  })
  const model = await llama.loadModel({ modelPath })
  const context = await model.createContext({ contextSize: contextTokens })
  const chat = new LlamaChat({
    contextSequence: context.getSequence(),
    chatWrapper: resolveChatWrapper(model, {
      // Only the third generation of Qwen thinks, and an empty thought confuses the others.
      customWrapperSettings: model.fileInfo.metadata.general.architecture.startsWith('qwen3')
        ? { qwen: { thoughts: 'discourage' } }
        : {},
    }),
  })

  return async ({ system, user, maxTokens, grammar }, { signal, cores }) => {
    // The library would make room by dropping the start of the prompt, without a word.
    if (model.tokenize(`${system ?? ''}${user}`).length + maxTokens > contextTokens) {
      throw new Failure('The prompt is longer than the model can read')
    }
    llama.maxThreads = cores
    const history: ChatHistoryItem[] = [{ type: 'user', text: user }]
    if (system) history.unshift({ type: 'system', text: system })
    const { response, metadata } = await chat.generateResponse(history, {
      signal,
      maxTokens,
      // Notes and translations must be free to repeat the words that they rest on.
      repeatPenalty: false,
      budgets: { thoughtTokens: 0 },
      grammar: grammar ? await llama.createGrammar({ grammar }) : undefined,
    })
    return { text: response, cutOff: metadata.stopReason === 'maxTokens' }
  }
})
