import { copyFile } from 'node:fs/promises'
import path from 'node:path'
import { Graph } from '../../onnx/graph'
import { Safetensors } from '../../onnx/safetensors'
import { serve } from '../../pool/serve'
import { buildMeaning } from './meaning/graph'
import { readConfig } from './t5/config'
import { buildDecoder, buildEncoder } from './t5/graphs'

export type Conversion = { kind: 't5' | 'meaning'; source: string; target: string }

serve<null, Conversion, void>(async () => async ({ kind, source, target }) => {
  const weights = new Safetensors(path.join(source, 'model.safetensors'))
  const write = (name: string, build: (graph: Graph) => void): void =>
    Graph.write(path.join(target, `${name}.onnx`), weights, build)

  if (kind === 't5') {
    write('encoder', (graph) => buildEncoder(graph, readConfig(source)))
    write('decoder', (graph) => buildDecoder(graph, readConfig(source)))
  } else {
    write('meaning', buildMeaning)
  }
  for (const file of ['config.json', 'tokenizer.json']) {
    await copyFile(path.join(source, file), path.join(target, file))
  }
})
