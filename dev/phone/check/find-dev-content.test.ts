import { expect, test } from 'vitest'
import logins from '../../logins.json'
import { findDevContent } from './find-dev-content'
import { ROOT } from './tools'

const shipped = [`${ROOT}/src/mobile/index.js`, `${ROOT}/node_modules/library/dev/index.js`]

test('finds a stand-in and a test login', () => {
  const standIn = `${ROOT}/dev/browser/microphone.ts`
  const { password } = logins[0]
  expect(findDevContent(`signIn("${password}")`, [...shipped, standIn])).toEqual([
    standIn,
    password,
  ])
})

test('passes a bundle of shipped code', () => {
  expect(findDevContent('signIn(password)', shipped)).toEqual([])
})
