import { createLog } from '@hearleaf/backend/src/config/log'
import { startFinder } from '@hearleaf/backend/src/features/formatting/finder'
import { expect, onTestFinished, test } from 'vitest'

const memo = (text) => ({
  recording: { lang: 'en', segments: [{ index: 0, startMs: 0, endMs: 3000, text }] },
  docType: 'general',
  hasModel: true,
})

test("the finder's process finds, checks the model's lines, and refuses with a code", async () => {
  const finder = startFinder(createLog('silent'))
  onTestFinished(() => finder.onApplicationShutdown())
  const subject = memo('I think the fence needs 12 posts.')
  const { body, passages } = await finder.find('ana', subject)
  const place = passages.findLastIndex((request) => request?.quote)
  const pointAfter = async (line) =>
    (await finder.revise('ana', subject, { place, answer: { line: [line] }, body })).points[0].text

  expect(await pointAfter('The fence needs 12 posts.')).toBe('The fence needs 12 posts.')
  expect(await pointAfter('The fence needs 20 posts.')).toBe(body.points[0].text)
  await expect(finder.find('ana', memo('Hello.'))).rejects.toMatchObject({
    code: 'not_enough_speech',
  })
})
