import type { Graph, Value } from '../../onnx/graph'

const FOURIER_SIZE = 400
const HOP = 160
const BINS = FOURIER_SIZE / 2 + 1
const HIGHEST_HZ = 8000

/** Slaney's mel scale: linear up to 1 kHz, which is mel 15, and logarithmic above. */
const LOG_STEP = Math.log(6.4) / 27
const melToHz = (mel: number): number =>
  mel < 15 ? (1000 * mel) / 15 : 1000 * Math.exp((mel - 15) * LOG_STEP)
const HIGHEST_MEL = 15 + Math.log(HIGHEST_HZ / 1000) / LOG_STEP

function matrix(
  rows: number,
  columns: number,
  cell: (row: number, column: number) => number
): Float32Array {
  return new Float32Array(rows * columns).map((_, i) => cell(Math.floor(i / columns), i % columns))
}

/** A cosine for each bin and then a sine for each, under a Hann window. */
function fourierWaves(): Float32Array {
  return matrix(2 * BINS, FOURIER_SIZE, (row, sample) => {
    const angle = (2 * Math.PI * sample) / FOURIER_SIZE
    const wave = row < BINS ? Math.cos : Math.sin
    return Math.sin(angle / 2) ** 2 * wave(angle * (row % BINS))
  })
}

/** Triangles of equal area, laid over both the cosine and the sine rows. */
function melFilters(count: number): Float32Array {
  const edge = (i: number): number => melToHz((HIGHEST_MEL * i) / (count + 1))
  return matrix(count, 2 * BINS, (mel, row) => {
    const hz = (HIGHEST_HZ * (row % BINS)) / (BINS - 1)
    const [low, peak, high] = [edge(mel), edge(mel + 1), edge(mel + 2)]
    const height = Math.min((hz - low) / (peak - low), (high - hz) / (high - peak))
    return (2 * Math.max(0, height)) / (high - low)
  })
}

/** Whisper's input features, with the Fourier transform written as a strided convolution. */
export function logMel(graph: Graph, samples: Value, melCount: number): Value {
  const waves = graph.constant('fourier_waves', fourierWaves(), [2 * BINS, 1, FOURIER_SIZE])
  const filters = graph.constant('mel_filters', melFilters(melCount), [melCount, 2 * BINS])
  const pads = [FOURIER_SIZE / 2, FOURIER_SIZE / 2 - 1]
  const spectrum = graph.op('Conv', [samples, waves], { pads, strides: [HOP] })
  const power = graph.op('MatMul', [filters, graph.op('Mul', [spectrum, spectrum])])
  const log = graph.op('Log', [graph.op('Max', [power, graph.scalar(1e-10)])])
  const level = graph.op('Mul', [log, graph.scalar(Math.LOG10E / 4)])
  const floor = graph.op('Sub', [graph.op('ReduceMax', [level]), graph.scalar(2)])
  return graph.op('Add', [graph.op('Max', [level, floor]), graph.scalar(1)])
}
