import { expect, test } from 'vitest'
import { createI18n } from '../../../i18n/create-i18n'
import { createFormat } from '../../../i18n/format'
import { segmentPassage } from '../../reading/utils/spoken-passages'
import { toSubtitles } from './write-subtitles'
import { toMarkdown, toPlainText } from './write-text'

const { t } = createI18n('en')
const wording = { t, lang: 'en', format: createFormat('en', t, () => new Date()) }

const manuscriptOf = (title, segments) => ({
  title,
  byline: 'Lecture',
  notices: [],
  passages: segments.map((segment, index) =>
    segmentPassage({ kind: 'speech', final: true, index, ...segment }, 'en', wording)
  ),
})

const LECTURE = manuscriptOf('Лекция 3/4: 熱力学', [
  { startMs: 400, endMs: 2000, text: 'First line.' },
  { startMs: 2500, endMs: 2500, kind: 'gap', cause: 'call', lengthMs: 42_000 },
  { startMs: 3000, endMs: 4000, kind: 'unclear' },
  { startMs: 36_061_000, endMs: 36_062_050, text: 'Last line.' },
  { startMs: 36_063_000, endMs: 36_064_000, text: 'A draft', final: false },
])

test('a transcript is written whole, with its times and gaps and without drafts', () => {
  expect(toPlainText(LECTURE).split('\n\n')).toEqual([
    'Лекция 3/4: 熱力学\nLecture',
    '[0:00] First line.',
    '[0:02] Phone call · 42 s not recorded',
    '[0:03] [Unclear speech]',
    '[10:01:01] Last line.',
  ])
  expect(toSubtitles(LECTURE).trimEnd().split('\n\n')).toEqual([
    '1\n00:00:00,400 --> 00:00:02,000\nFirst line.',
    '2\n00:00:02,500 --> 00:00:03,500\nPhone call · 42 s not recorded',
    '3\n00:00:03,000 --> 00:00:04,000\n[Unclear speech]',
    '4\n10:01:01,000 --> 10:01:02,050\nLast line.',
  ])
})

test('in Markdown, what was said or typed never becomes markup', () => {
  const line = (role, text) => ({ role, text, number: 1 })
  const passages = [
    line('heading', '2. C# ##'),
    line('prose', '1984. A year\n# later'),
    line('bullet', '- 2*3*4 <b>&amp;</b>'),
    line('task', '![x](y) `z` a_b_'),
  ]
  expect(toMarkdown({ ...manuscriptOf('*Draft*', []), passages }).split(/\n+/)).toEqual([
    '# \\*Draft\\*',
    'Lecture',
    '## 2. C\\# \\#\\#',
    '1984\\. A year \\# later',
    '- \\- 2\\*3\\*4 \\<b\\>\\&amp;\\</b\\>',
    '- [ ] !\\[x\\](y) \\`z\\` a\\_b\\_',
    '',
  ])
})

test('in subtitles, it never becomes a cue, a time or a tag', () => {
  const text = 'a < b\n\n2\n00:00:01,000 --> 00:00:09,000 <i>{\\an8}'
  expect(toSubtitles(manuscriptOf('', [{ startMs: 0, endMs: 900, text }]))).toBe(
    '1\n00:00:00,000 --> 00:00:00,900\na < b 2 00:00:01,000 → 00:00:09,000 ＜i>｛＼an8｝\n\n'
  )
})
