import { expect, test } from 'vitest'
import { scrubCrash } from './scrub-crash'

const PHRASE = 'the biopsy came back on Tuesday'
const TOKEN = 'qXwErTyUiOpAsDfGhJkLzXcVbNmQwErT'
const LINK = `https://hearleaf.example/#${TOKEN}`

const frame = {
  filename: 'app:///index.android.bundle',
  function: 'saveSegments',
  lineno: 1,
  colno: 48211,
  in_app: true,
}

const crash = {
  event_id: 'c0ffee',
  level: 'fatal',
  release: 'app.hearleaf@1.0.0+1',
  dist: '1',
  message: PHRASE,
  logentry: { message: '%s', params: [PHRASE] },
  transaction: LINK,
  fingerprint: [PHRASE],
  user: { username: PHRASE },
  tags: { link: LINK },
  extra: { __serialized__: { text: PHRASE } },
  request: { url: LINK, headers: { Authorization: `Bearer ${TOKEN}` }, data: PHRASE },
  breadcrumbs: [{ message: PHRASE, data: { url: LINK } }],
  threads: { values: [{ name: PHRASE }] },
  fieldOfALaterSdk: PHRASE,
  contexts: {
    os: { name: 'Android', version: '16' },
    device: { model: 'Pixel 9', name: PHRASE },
    state: { token: TOKEN },
  },
  exception: {
    values: [
      { type: TOKEN, value: LINK },
      {
        type: 'TypeError',
        value: `Failed query: insert into segments\nparams: ${PHRASE}`,
        mechanism: { type: 'onerror', handled: false, data: { url: LINK } },
        stacktrace: {
          frames: [
            { filename: `app:///${TOKEN}`, function: PHRASE },
            { ...frame, vars: { text: PHRASE }, context_line: LINK },
          ],
        },
      },
    ],
  },
}

test('a transcript phrase and a token, planted all over a crash, are in no report', () => {
  const report = JSON.stringify(scrubCrash(crash))
  expect(report).not.toContain('biopsy')
  expect(report).not.toContain(TOKEN)
})

test('a report still says what failed, where, and in which release', () => {
  expect(scrubCrash(crash)).toMatchObject({
    level: 'fatal',
    release: 'app.hearleaf@1.0.0+1',
    dist: '1',
    contexts: { os: { name: 'Android', version: '16' }, device: { model: 'Pixel 9' } },
    exception: {
      values: [
        { type: 'Error' },
        { type: 'TypeError', mechanism: { handled: false }, stacktrace: { frames: [frame] } },
      ],
    },
  })
})
