import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { Tensor } from 'onnxruntime-node'
import { afterAll, expect, test } from 'vitest'
import { Graph } from './graph'
import { blockLinear, embedding, linear } from './layers'
import { Safetensors } from './safetensors'
import { openSession } from './session'
import { intTensor } from './tensors'

const folder = mkdtempSync(path.join(tmpdir(), 'hearleaf-graph-'))
afterAll(() => rmSync(folder, { recursive: true }))

function weightsOf(tensors) {
  let end = 0
  const index = Object.entries(tensors).map(([name, [dtype, shape, data]]) => [
    name,
    { dtype, shape, data_offsets: [end, (end += data.byteLength)] },
  ])
  const header = Buffer.from(JSON.stringify(Object.fromEntries(index)))
  const length = Buffer.from(BigUint64Array.of(BigInt(header.length)).buffer)
  const data = Object.values(tensors).map(([, , values]) => Buffer.from(values.buffer))
  const file = path.join(folder, 'model.safetensors')
  writeFileSync(file, Buffer.concat([length, header, ...data]))
  return new Safetensors(file)
}

const matrix = Float32Array.from({ length: 40 * 256 }, (_, i) => Math.sin(i * i) / 16)
const bias = Float32Array.from({ length: 40 }, (_, i) => i)
const row = (n) => matrix.subarray(256 * n, 256 * (n + 1))

async function run(layer, input) {
  const weights = weightsOf({
    'fc.weight': ['F32', [40, 256], matrix],
    'fc.bias': ['F32', [40], bias],
  })
  const file = path.join(folder, `${layer.name}.onnx`)
  Graph.write(file, weights, (graph) =>
    graph.output('y', layer(graph, graph.input('x', input.type), 'fc'))
  )
  return [...(await (await openSession(file)).run({ x: input })).y.data]
}

test('both kinds of half precision are read exactly', () => {
  const weights = weightsOf({
    half: ['F16', [5], Uint16Array.of(0x3c00, 0xc100, 0x7bff, 0x0001, 0)],
    brain: ['BF16', [2], Uint16Array.of(0x3f80, 0xc020)],
  })
  expect([...weights.read('half').values]).toEqual([1, -2.5, 65_504, 2 ** -24, 0])
  expect([...weights.read('brain').values]).toEqual([1, -2.5])
})

test.each([linear, blockLinear])('$name is close to the exact product', async (layer) => {
  const x = Float32Array.from({ length: 256 }, (_, i) => Math.cos(i))
  const exact = [...bias].map((start, n) => row(n).reduce((sum, w, i) => sum + w * x[i], start))
  expect(await run(layer, new Tensor(x, [1, 256]))).toEqual(exact.map((y) => expect.closeTo(y, 1)))
})

test('an embedding gives the row of its table', async () => {
  expect(await run(embedding, intTensor([7]))).toEqual([...row(7)].map((y) => expect.closeTo(y, 3)))
})
