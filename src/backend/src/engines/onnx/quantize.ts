export type Quantized = { steps: Int8Array; scales: Float32Array }

/** Rounds each run of `groupSize` values to whole steps within ±`maxStep`, on a scale of its own. */
export function quantize(values: Float32Array, groupSize: number, maxStep: number): Quantized {
  const steps = new Int8Array(values.length)
  const scales = new Float32Array(values.length / groupSize)
  for (let start = 0; start < values.length; start += groupSize) {
    const end = start + groupSize
    let peak = 1e-9
    for (let i = start; i < end; i++) peak = Math.max(peak, Math.abs(values[i]!))
    const scale = peak / maxStep
    for (let i = start; i < end; i++) steps[i] = Math.floor(values[i]! / scale + 0.5)
    scales[start / groupSize] = scale
  }
  return { steps, scales }
}

export function transpose(matrix: Int8Array, rows: number, columns: number): Int8Array {
  const turned = new Int8Array(matrix.length)
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      turned[column * rows + row] = matrix[row * columns + column]!
    }
  }
  return turned
}
