import { Database } from '@hearleaf/backend/src/database/database'
import { expect, test } from 'vitest'
import { inspect, openPhone, screenshot } from '../support/app'
import { serverForFile } from '../support/server'

const server = await serverForFile()
const NO_NOTES = 'No notes yet — tap Transcribe'

async function signIn(phone, email, password) {
  await phone.field('Email').fill(email)
  await phone.field('Password').fill(password)
  await phone.button('Sign in').click()
}

test('a newcomer signs up, picks their languages and reaches Home', async () => {
  const taken = await server.signUp()
  const phone = await openPhone(server)
  await inspect(phone, 'sign-in')

  await phone.field('Email').fill('ana@')
  await phone.role('tab', 'Create account').click()
  await phone.field('Password').fill('short')
  await phone.button('Create account').click()
  await phone.text('Enter an email address').waitFor()
  await phone.text('Use at least 8 characters.').waitFor()
  await inspect(phone, 'sign-up-errors')

  await phone.field('Email').fill(' Ana@Hearleaf.test ')
  await phone.page.keyboard.press('Enter')
  await phone.page.keyboard.type(taken.user.username)
  await phone.field('Password').fill('a long password')
  await phone.page.keyboard.press('Enter')
  await phone.text('This username is taken.').waitFor()
  await phone.field('Username').fill('@Ana')
  await phone.button('Create account').click()
  await phone.text('Choose your languages').waitFor()

  await phone.restart()
  await phone.button('Your language: English').click()
  await phone.field('Search languages').fill('espanol')
  await inspect(phone, 'languages')
  await phone.role('radio', /^Español/).click()
  await phone.button('Your language: Español').waitFor()
  await inspect(phone, 'welcome')
  await phone.button('Continue').click()
  await phone.text(NO_NOTES).waitFor()

  const login = { email: 'ana@hearleaf.test', password: 'a long password' }
  await expect
    .poll(async () => (await server.stranger.post('/auth/sign-in', login)).body.user)
    .toMatchObject({ username: 'ana', nativeLang: 'es', uiLang: 'en' })
})

test('a wrong password and a missing connection are told apart, and the text stays', async () => {
  const { user, password } = await server.signUp()
  const phone = await openPhone(server)
  await signIn(phone, user.email, 'not the password')
  await phone.text('The email or the password is wrong.').waitFor()

  await phone.set({ airplane: true })
  await signIn(phone, user.email, password)
  await phone.text('Hearleaf can’t be reached.').waitFor()
  await screenshot(phone.page, 'sign-in-offline')
  expect(await phone.field('Password').inputValue()).toBe(password)

  await phone.set({ airplane: false })
  await phone.button('Sign in').click()
  await phone.text(NO_NOTES).waitFor()
})

test('a refused token leads to Sign-in, and the next account sees nothing of the last', async () => {
  const account = await server.signUp({ plan: 'plus' })
  const next = await server.signUp()
  const phone = await openPhone(server, { account })
  await phone.text('1,200 min left').waitFor()

  await server.app
    .get(Database)
    .pool.query('delete from sessions where user_id = $1', [account.user.id])
  await phone.restart()
  await phone.text('You were signed out.').waitFor()
  expect(await phone.field('Email').inputValue()).toBe(account.user.email)
  expect(await phone.page.evaluate(() => localStorage.getItem('1/secrets/session'))).toBeNull()
  await screenshot(phone.page, 'sign-in-expired')

  await signIn(phone, next.user.email, next.password)
  await phone.text(NO_NOTES).waitFor()
  expect(await phone.text('1,200 min left').count()).toBe(0)
  await phone.text('30 min left').waitFor()
})
