import { Tensor } from 'onnxruntime-node'

export const intTensor = (values: readonly number[], shape = [values.length]): Tensor =>
  new Tensor(Int32Array.from(values), shape)

export const longTensor = (values: readonly number[]): Tensor =>
  new Tensor(BigInt64Array.from(values.map(BigInt)))

/** One run along the last axis. */
export function rowOf(tensor: Tensor, row: number): Float32Array {
  const length = tensor.dims.at(-1)!
  return (tensor.data as Float32Array).subarray(row * length, (row + 1) * length)
}

/** Joins tensors along their first axis. They may differ along one other, which `filler` evens out. */
export function stack(tensors: Tensor[], filler: number): Tensor {
  const largest = tensors.reduce((a, b) => (b.size > a.size ? b : a))
  if (tensors.length === 1) return largest
  const Values = largest.type === 'int8' ? Int8Array : Float32Array
  const values = new Values(tensors.length * largest.size).fill(filler)
  tensors.forEach(({ data, dims, size }, i) => {
    const unevenAxis = dims.findIndex((length, axis) => length !== largest.dims[axis])
    const runs = dims.slice(0, Math.max(0, unevenAxis)).reduce((a, b) => a * b, 1)
    const [length, room] = [size / runs, largest.size / runs]
    for (let run = 0; run < runs; run++) {
      const part = (data as typeof values).subarray(run * length, (run + 1) * length)
      values.set(part, i * largest.size + run * room)
    }
  })
  return new Tensor(largest.type, values, [tensors.length, ...largest.dims.slice(1)])
}
