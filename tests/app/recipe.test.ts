import { expect, test } from 'vitest'
import { inspect } from '../support/app'
import { WITHOUT_SPEECH } from '../support/notes'
import { documentOf, openNote, outputOf, positionOf, scrollTo, share } from '../support/reading'
import { scriptOf } from '../support/scripts'
import { serverForFile } from '../support/server'

const server = await serverForFile(WITHOUT_SPEECH)

const RECIPE = { title: 'From Nana', docType: 'recipe', formatted: true }
const CAKE = [
  'Today we are making lemon cake, the way that my mother made it every Sunday.',
  'You need one and a half cups of flour, three eggs and some sugar.',
  'Whisk two eggs with the sugar.',
  'Fold in the flour.',
  'Bake it for twenty minutes.',
]

test('a card scales its amounts, keeps its ticks, and is cooked from step by step', async () => {
  const { note, phone } = await openNote(server, scriptOf('recipe'), RECIPE)
  await phone.button('250 g red lentils').click()
  await expect.poll(() => positionOf(phone)).toBeGreaterThan(8000)
  await phone.role('checkbox', 'red lentils').click()
  await expect.poll(async () => (await documentOf(note)).body.ingredients[0].done).toBe(true)
  await phone.button('Make more').click()
  await phone.button('Make more').click()
  await phone.button('375 g red lentils').waitFor()
  expect(await phone.page.getByText('Serves 6').count()).toBe(1)
  await inspect(phone, 'recipe')

  const { text } = await share(phone, 'Share as text')
  expect(text).toMatch(/^Red lentil soup\n.*\n\nServes 6.*\n\nIngredients\n• 375 g red lentils\n/)
  expect(text).toMatch(/\nSteps\n1\. Rinse the lentils/)

  const start = await scrollTo(phone, phone.button('Start cooking'))
  await inspect(phone, 'recipe-steps')
  await start.click()
  await phone.text(/^Step 1 of \d+$/).waitFor()
  const first = await outputOf(phone, 'spoken', () =>
    phone.role('switch', 'Read each step aloud').click()
  )
  expect(first.text).toMatch(/^Step 1\. Rinse the lentils/)
  const second = await outputOf(phone, 'spoken', () => phone.button('Next step').click())
  expect(second.text).toMatch(/^Step 2\. Chop the onion/)
  await phone.button('375 g red lentils').waitFor()
  await inspect(phone, 'cooking')
})

test('an edit answers a question to the cook, and the translated card doubles all but its times', async () => {
  const { phone } = await openNote(server, CAKE, { ...RECIPE, translate: true, targetLang: 'nl' })
  await scrollTo(phone, phone.text(/^How hot is the oven/))
  await phone.text('How many does it serve?').waitFor()
  await inspect(phone, 'recipe-questions')

  await phone.button('Edit').click()
  await inspect(phone, 'recipe-editing')
  await phone.button('Add to Servings and times').click()
  await phone.button('Servings').click()
  await phone.field('Value').fill('1')
  await phone.button('Save').click()
  await phone.button(/^(some )?sugar$/).click()
  await phone.field('Amount').fill('200g')
  await inspect(phone, 'ingredient-form')
  await phone.button('Save').click()
  await phone.button('Done').click()
  await phone.button('Make more').click()

  await phone.role('tab', 'Translated').click()
  await phone.button(/^400 ?g \[nl\] sugar$/).waitFor()
  await phone.text('Translated from English').waitFor()
  const { text } = await share(phone, 'Share as text')
  expect(text).toMatch(/3 cups \[nl\] flour/)
  expect(text).toContain('[nl] Whisk 4 eggs with the sugar.')
  expect(text).toContain('for 20 minutes.')
  expect(text).toContain('How hot is the oven')
  expect(text).not.toContain('How many does it serve?')
})
