import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { MOBILE, reactNative } from './tools'

const MODULES = ['AudioSession', 'System']

function readUnder(folder: string, name: string): string {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
  const file = files.find((candidate) => path.basename(candidate) === name)
  assert(file, `There is no ${name} under ${folder}`)
  return readFileSync(path.join(folder, file), 'utf8').replace(/\s+/g, ' ')
}

function kotlinSignatures(java: string): string[] {
  const methods = [...java.matchAll(/abstract (\w+) (\w+)\((.*?)\);/g)]
  return methods.map(([, result, name, parameters = '']) => {
    const typed = parameters
      .replace(/(\w+) (\w+)/g, '$2: $1')
      .replaceAll('double', 'Double')
      .replaceAll('boolean', 'Boolean')
    return `override fun ${name}(${typed})${result === 'void' ? '' : `: ${result}`}`
  })
}

function objectiveCSignatures(header: string, module: string): string[] {
  const protocol = new RegExp(`@protocol Native${module}Spec .*?@end`).exec(header)?.[0] ?? ''
  return protocol.match(/- \([^;]+/g) ?? []
}

function assertImplements(folder: string, name: string, signatures: string[]): void {
  const source = readUnder(path.join(MOBILE, folder), name)
  assert(signatures.length > 0, `Codegen made no methods for ${name}`)
  for (const signature of signatures)
    assert(source.includes(signature), `${name} lacks ${signature}`)
}

/** Without a compiler, compares our native classes with what codegen expects of them. */
export function checkCodegen(scratch: string): void {
  const output = path.join(scratch, 'codegen')
  // Codegen leaves folders behind in the temporary directory.
  reactNative(['codegen', '--platform=all', `--outputPath=${output}`], { TMPDIR: scratch })
  const header = readUnder(path.join(output, 'build/generated/ios'), 'HearleafSpecs.h')

  for (const module of MODULES) {
    const java = readUnder(path.join(output, 'android'), `Native${module}Spec.java`)
    assertImplements('android/app/src', `${module}Module.kt`, kotlinSignatures(java))
    assertImplements('ios/Hearleaf', `${module}Module.mm`, objectiveCSignatures(header, module))
  }
}
