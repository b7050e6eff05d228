import { expect, test } from 'vitest'
import { heardWords } from './heard-words'

const parse = (line) =>
  line.split(' ').map((word) => {
    const [text, atMs] = word.split('@')
    return { text: ` ${text}`, startMs: Number(atMs), endMs: Number(atMs) }
  })

test.each([
  ['a real repeat stays', 'No,@100 no,@400 no,@700 no.@1000', 'No,@100 no,@400 no,@700 no.@1000'],
  ['words after the audio go', 'Go.@4900 Thank@5800 you.@5800', 'Go.@4900'],
  [
    'a pile goes',
    'Go@100 on.@400 Go@900 on.@900 Go@900 on.@920 Yes.@1500',
    'Go@100 on.@400 Yes.@1500',
  ],
  ['a stray joins its sentence', 'Go.@100 The@600 end.@4000', 'Go.@100 The@4000 end.@4000'],
])('%s', (_, written, heard) => {
  expect(heardWords(parse(written), 5000)).toEqual(parse(heard))
})
