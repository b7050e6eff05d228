import path from 'node:path'
import type { TranslationPairs } from '@hearleaf/contracts'
import type { EngineContext } from '../../engine-context'
import { type CompactModel, MEANING_CHECK, T5 } from '../../models/catalogue/translation'
import type { Task } from '../../pool/pool'
import { type Progress, selfPreparing, UPKEEP } from '../../preparation'
import type { TranslationEngine } from '../translation-engine'
import { CompactTranslator } from './compact-translator'
import type { Conversion } from './convert-translator.worker'
import type { T5Answer, T5Call } from './t5/t5'

const GRAPHS = 'int8-v1'

export function createCompactTranslator(
  { log, models, pool }: EngineContext,
  flanModel: CompactModel
): TranslationEngine {
  const threads = pool.budget.cores >= 4 ? 2 : 1
  const taskFor = <Input, Output>(model: CompactModel): Task<Input, Output> =>
    pool.task({
      entry: `translation/compact/${model.kind}/${model.kind}`,
      setup: { folder: path.join(models.folderOf(model), GRAPHS), threads },
      memoryMb: model.memoryMb,
      staysWarm: true,
      ...(model.kind === 'meaning'
        ? { maxCores: 0, maxProcesses: 1 }
        : { maxCores: threads, maxProcesses: Math.ceil(pool.budget.cores / 2) }),
    })
  const flan = taskFor<T5Call, T5Answer[]>(flanModel)
  const t5 = taskFor<T5Call, T5Answer[]>(T5)
  const meaning = taskFor<string[], Float32Array[]>(MEANING_CHECK)
  const converter = pool.task<null, Conversion, void>({
    entry: 'translation/compact/convert-translator',
    setup: null,
    memoryMb: 800,
    idleMs: 0,
  })

  async function getReady(progress: Progress): Promise<string> {
    for (const model of [MEANING_CHECK, T5, flanModel]) {
      await models.derive(model, GRAPHS, progress, (folders) =>
        converter.run({ ...folders, kind: model.kind }, { ...UPKEEP, signal: progress.signal })
      )
    }
    return `${flanModel.name} and ${T5.name}`
  }

  const life = selfPreparing('translation', log, getReady)
  const translator = new CompactTranslator({
    write: ({ to }, call, demand) => (T5.writes.includes(to) ? t5 : flan).run(call, demand),
    meaningsOf: meaning.run,
  })
  const offer: TranslationPairs = {
    from: [...flanModel.languages],
    to: [...flanModel.writes, ...T5.writes],
    quality: 'basic',
  }

  return {
    status: life.status,
    prepare: life.prepare,
    pairs: () => (life.status().state === 'ready' ? [offer] : []),
    translate: (request, demand) => translator.translate(request, demand),
    async close() {
      await life.close()
      await Promise.all([flan, t5, meaning, converter].map((task) => task.close()))
    },
  }
}
