import { copyFile } from 'node:fs/promises'
import path from 'node:path'
import { Graph } from '../../onnx/graph'
import { Safetensors } from '../../onnx/safetensors'
import { serve } from '../../pool/serve'
import { readConfig } from './config'
import { buildDecoder } from './decoder-graph'
import { buildEncoder } from './encoder-graph'

const SETTINGS = ['config', 'generation_config', 'tokenizer', 'tokenizer_config']

async function convert({ source, target }: { source: string; target: string }): Promise<void> {
  const config = readConfig(source)
  const weights = new Safetensors(path.join(source, 'model.safetensors'))
  Graph.write(path.join(target, 'encoder.onnx'), weights, (graph) => buildEncoder(graph, config))
  Graph.write(path.join(target, 'decoder.onnx'), weights, (graph) => buildDecoder(graph, config))
  for (const name of SETTINGS) {
    await copyFile(path.join(source, `${name}.json`), path.join(target, `${name}.json`))
  }
}

serve(async () => convert)
