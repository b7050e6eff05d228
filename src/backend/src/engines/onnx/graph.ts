import { appendFileSync, closeSync, fsyncSync, openSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { create, type MessageInitShape, toBinary } from '@bufbuild/protobuf'
import {
  AttributeProto_AttributeType as AttributeType,
  type AttributeProtoSchema,
  ModelProtoSchema,
  type NodeProtoSchema,
  TensorProto_DataLocation as DataLocation,
  TensorProto_DataType as DataType,
  type TensorProtoSchema,
  type ValueInfoProtoSchema,
} from 'onnx-buf'
import type { Weights } from './safetensors'

/** The name of a tensor in a graph. An empty one leaves an optional input out. */
export type Value = string

/** A bare number is an integer. */
export type Attributes = Record<string, number | number[] | string | { float: number }>

export const ELEMENT_TYPES = {
  float32: DataType.FLOAT,
  int8: DataType.INT8,
  uint8: DataType.UINT8,
  int32: DataType.INT32,
  int64: DataType.INT64,
}
type ElementType = keyof typeof ELEMENT_TYPES
type TensorData = Float32Array | Int8Array | Uint8Array | Int32Array | BigInt64Array

/** ONNX Runtime maps aligned weights into memory, where processes share them. */
const PAGE_BYTES = 4096

function dataTypeOf(data: TensorData): DataType {
  if (data instanceof Float32Array) return DataType.FLOAT
  if (data instanceof Int8Array) return DataType.INT8
  if (data instanceof Uint8Array) return DataType.UINT8
  return data instanceof Int32Array ? DataType.INT32 : DataType.INT64
}

function describeAttributes(
  attributes: Attributes
): MessageInitShape<typeof AttributeProtoSchema>[] {
  return Object.entries(attributes).map(([name, value]) => {
    if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value.map(BigInt) }
    if (typeof value === 'number') return { name, type: AttributeType.INT, i: BigInt(value) }
    if (typeof value === 'string')
      return { name, type: AttributeType.STRING, s: Buffer.from(value) }
    return { name, type: AttributeType.FLOAT, f: value.float }
  })
}

function describePort(
  name: string,
  type: ElementType
): MessageInitShape<typeof ValueInfoProtoSchema> {
  return { name, type: { value: { case: 'tensorType', value: { elemType: ELEMENT_TYPES[type] } } } }
}

type Store = { name: string; handle: number }

/** An ONNX graph in the making. Where it has a store, large constants go straight to that file. */
export class Graph {
  private readonly nodes: MessageInitShape<typeof NodeProtoSchema>[] = []
  private readonly constants = new Map<Value, MessageInitShape<typeof TensorProtoSchema>>()
  private readonly inputs: MessageInitShape<typeof ValueInfoProtoSchema>[] = []
  private readonly outputs: MessageInitShape<typeof ValueInfoProtoSchema>[] = []
  private storedBytes = 0

  private constructor(
    readonly weights: Weights,
    private readonly store?: Store
  ) {}

  /** Writes `file`, and `file.data` beside it. This blocks for seconds, so call it in a worker. */
  static write(file: string, weights: Weights, build: (graph: Graph) => void): void {
    const handle = openSync(`${file}.data`, 'w')
    try {
      const graph = new Graph(weights, { name: `${path.basename(file)}.data`, handle })
      build(graph)
      fsyncSync(handle)
      writeFileSync(file, graph.encode(path.parse(file).name), { flush: true })
    } finally {
      closeSync(handle)
    }
  }

  /** For a model that is small enough to be built each time it is loaded. */
  static inMemory(weights: Weights, build: (graph: Graph) => void): Uint8Array {
    const graph = new Graph(weights)
    build(graph)
    return graph.encode('graph')
  }

  input(name: string, type: ElementType = 'float32'): Value {
    this.inputs.push(describePort(name, type))
    return name
  }

  output(name: string, value: Value, type: ElementType = 'float32'): void {
    this.nodes.push({ name, opType: 'Identity', input: [value], output: [name] })
    this.outputs.push(describePort(name, type))
  }

  /** A second constant of the same name is the first one. */
  constant(name: string, data: TensorData, shape: number[] = [data.length]): Value {
    if (this.constants.has(name)) return name
    const bytes = new Uint8Array(data.buffer, data.byteOffset, data.byteLength)
    const store = bytes.length >= PAGE_BYTES && this.store
    const content = store ? this.storeAside(bytes, store) : { rawData: bytes.slice() }
    const dims = shape.map(BigInt)
    this.constants.set(name, { name, dims, dataType: dataTypeOf(data), ...content })
    return name
  }

  /** One of the model's weights, in full precision. */
  weight(name: string): Value {
    const { values, shape } = this.weights.read(name)
    return this.constant(name, values, shape)
  }

  scalar(value: number): Value {
    return this.constant(`float(${value})`, Float32Array.of(value), [])
  }

  /** A list of 64-bit integers, as shapes and axes are given. */
  ints(...values: number[]): Value {
    return this.constant(`ints(${values})`, BigInt64Array.from(values.map(BigInt)))
  }

  /** ONNX Runtime's own operators go by their full names, such as `com.microsoft.Gelu`. */
  op(type: string, inputs: Value[], attributes: Attributes = {}): Value {
    return this.multiOp(type, inputs, attributes, ['result']).result
  }

  /** An operator with several outputs, which `labels` names in order. */
  multiOp<const Label extends string>(
    type: string,
    inputs: Value[],
    attributes: Attributes,
    labels: Label[]
  ): Record<Label, Value> {
    const opType = type.slice(type.lastIndexOf('.') + 1)
    const weight = inputs.find((input) => this.weights.has(input))
    const name = [weight, `${opType}#${this.nodes.length}`].filter(Boolean).join('/')
    const results = labels.map((label) => [label, `${name}:${label}`] as const)
    this.nodes.push({
      name,
      opType,
      domain: type.slice(0, -opType.length - 1),
      input: inputs,
      output: results.map(([, value]) => value),
      attribute: describeAttributes(attributes),
    })
    return Object.fromEntries(results) as Record<Label, Value>
  }

  private storeAside(bytes: Uint8Array, store: Store): object {
    const place = { location: store.name, offset: this.storedBytes, length: bytes.length }
    const padding = new Uint8Array(-bytes.length & (PAGE_BYTES - 1))
    appendFileSync(store.handle, bytes)
    appendFileSync(store.handle, padding)
    this.storedBytes += bytes.length + padding.length
    return {
      dataLocation: DataLocation.EXTERNAL,
      externalData: Object.entries(place).map(([key, value]) => ({ key, value: String(value) })),
    }
  }

  private encode(name: string): Uint8Array {
    const model = create(ModelProtoSchema, {
      irVersion: 8n,
      opsetImport: [{ version: 17n }, { domain: 'com.microsoft', version: 1n }],
      graph: {
        name,
        node: this.nodes,
        initializer: [...this.constants.values()],
        input: this.inputs,
        output: this.outputs,
      },
    })
    return toBinary(ModelProtoSchema, model)
  }
}
