import { unzipSync } from 'fflate'
import { expect, test } from 'vitest'
import { ApiNote } from '../../dev/server/api-note'
import { serverWithEveryWayIn } from '../support/accounts'
import { inspect, openPhone } from '../support/app'
import { query, saying } from '../support/notes'

const server = await serverWithEveryWayIn()
const NEW_PASSWORD = 'a better password'

async function visitProvider(phone, button, email) {
  server.signInProviders.appLink = new URL('/signed-in.html', phone.page.url()).href
  const opening = phone.page.waitForEvent('popup')
  await phone.button(button).click()
  const popup = await opening
  await popup.getByLabel('Email').fill(email)
  await popup.getByRole('button').evaluate((button) => setTimeout(() => button.click()))
}

test('a forgotten password is reset with the mailed code', async () => {
  const { user } = await server.signUp()
  const phone = await openPhone(server)
  await phone.field('Email').fill(user.email)
  await phone.button('Forgot your password?').waitFor()
  await inspect(phone, 'sign-in')
  await phone.button('Forgot your password?').click()
  await inspect(phone, 'forgot-password')
  await phone.button('Send code').click()

  await phone.field('Code').fill('AAAAAAAA')
  await phone.field('New password').fill(NEW_PASSWORD)
  await phone.button('Save and sign in').click()
  await phone.text('This code is wrong or has expired.').waitFor()
  await inspect(phone, 'reset-password')
  await phone.field('Code').fill((await server.nextMailTo(user.email)).code.toLowerCase())
  await phone.button('Save and sign in').click()
  await phone.text('No notes yet').waitFor()
})

test('the password is changed, and the new one signs in after signing out', async () => {
  const account = await server.signUp()
  const phone = await openPhone(server, { account })
  await phone.button('Settings').click()
  await phone.button('Change password').click()
  await phone.field('Current password').fill('not the password')
  await phone.field('New password').fill(NEW_PASSWORD)
  await phone.button('Save').click()
  await phone.text('The password is wrong.').waitFor()
  await inspect(phone, 'change-password')
  await phone.button('Back').click()
  await phone.button('Keep editing').click()
  await phone.field('Current password').fill(account.password)
  await phone.button('Save').click()
  await phone.text('Password changed').waitFor()

  await phone.button('Sign out').click()
  await phone.field('Email').fill(account.user.email)
  await phone.field('Password').fill(NEW_PASSWORD)
  await phone.button('Sign in').click()
  await phone.text('No notes yet').waitFor()
})

test('an account is exported and then deleted, from the server and from the phone', async () => {
  const account = await server.signUp()
  const note = await ApiNote.create(account)
  await note.upload(saying(1))
  await note.stop()
  const phone = await openPhone(server, { account })
  await phone.button('Settings').click()
  await phone.button('Delete account').click()
  await phone.text('Cancel it in the store').waitFor()
  await inspect(phone, 'delete-account')

  await phone.button(/^Export my data/).click()
  await expect.poll(() => phone.outputs('shared')).toMatchObject([{ text: 'Hearleaf.zip' }])
  const [{ url }] = await phone.outputs('shared')
  const read = async (url) => new Uint8Array(await (await fetch(url)).arrayBuffer())
  const names = Object.keys(unzipSync(await phone.page.evaluate(read, url)))
  expect(names).toContainEqual(expect.stringContaining(`${note.id}/audio.m4a`))

  await phone.button('Delete my account').click()
  await phone.field('Password').fill('not the password')
  await phone.button('Delete').click()
  await phone.text('The password is wrong.').waitFor()
  await inspect(phone, 'delete-account-password')
  await phone.field('Password').fill(account.password)
  await phone.button('Delete').click()
  await phone.text('Your account has been deleted').waitFor()
  expect(await phone.field('Email').inputValue()).toBe('')
  expect((await account.get('/me')).status).toBe(401)
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    account.user.id
  )
})

test('someone signs in through a provider, and proves there who they are to delete', async () => {
  const email = 'campus@hearleaf.test'
  const phone = await openPhone(server)
  await visitProvider(phone, 'Continue with Test ID', (await server.signUp()).user.email)
  await phone.text('Sign in the way you did before').waitFor()
  await phone.page.context().clearCookies()
  await visitProvider(phone, 'Continue with Test ID', email)
  await phone.text('Choose your languages').waitFor()
  await phone.button('Continue').click()

  await phone.button('Settings').click()
  await phone.text(email).waitFor()
  expect(await phone.button('Change password').count()).toBe(0)
  await phone.button('Delete account').click()
  await visitProvider(phone, 'Confirm with Test ID', email)
  await phone.button('Delete').click()
  await phone.text('Your account has been deleted').waitFor()
  expect(await query(server, 'select from users where email = $1', [email])).toEqual([])
})
