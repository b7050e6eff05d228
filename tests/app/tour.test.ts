import { describe, onTestFinished, test } from 'vitest'
import { ApiSeat } from '../../dev/server/api-room'
import { cannedSentence, createCannedSpeech } from '../../dev/server/canned/speech'
import { createCannedTranslation } from '../../dev/server/canned/translation'
import { serverWithEveryWayIn } from '../support/accounts'
import { saying, wavOf, WITHOUT_SPEECH } from '../support/notes'
import { format, scrollTo } from '../support/reading'
import { say } from '../support/recording'
import { addNote, scriptOf } from '../support/scripts'
import { befriend, write } from '../support/talk'
import { startTour, TOURED_LOOKS } from '../support/tour'

const QUESTION = {
  en: 'Which train goes to the old town?',
  es: '¿Qué tren va al casco antiguo?',
  de: 'Welcher Zug fährt in die Altstadt?',
  ar: 'أي قطار يذهب إلى البلدة القديمة؟',
}
const ANSWER = {
  en: 'Take the next one from platform 4.',
  es: 'Tome el próximo desde el andén 4.',
  de: 'Nehmen Sie den nächsten von Gleis 4.',
  ar: 'اركب القطار التالي من الرصيف 4.',
}
const inLanguage = (phrase, lang) => phrase[lang] ?? phrase.en

const speech = createCannedSpeech()
const translation = {
  ...createCannedTranslation(),
  async translate({ text, to }) {
    const phrase = [QUESTION, ANSWER].find((known) => Object.values(known).includes(text))
    return phrase ? inLanguage(phrase, to) : `[${to}] ${text}`
  },
}
const server = await serverWithEveryWayIn({
  engines: { speech, translation },
  environment: {
    TERMS_URL: 'https://hearleaf.test/terms',
    PRIVACY_URL: 'https://hearleaf.test/privacy',
  },
})

/** The speech engine rests meanwhile, so that the notes hold the samples' scripts. */
async function addSampleNotes(account) {
  const { status } = speech
  speech.status = WITHOUT_SPEECH.engines.speech.status
  onTestFinished(() => void (speech.status = status))
  const titles = { recipe: 'Lentil soup', meeting: 'Science fair', lecture: 'The water cycle' }
  for (const [docType, title] of Object.entries(titles)) {
    const note = await addNote(server, account, scriptOf(docType), {
      title,
      docType,
      targetLang: 'es',
    })
    if (docType !== 'lecture') await format(note)
  }
}

describe.each(TOURED_LOOKS)(
  'in the look "%s", axe finds no fault and no text is cut off',
  (look) => {
    const start = async (plan) => startTour(server, look, await server.signUp({ plan }))

    test('Home, Search and the notes', async () => {
      const account = await server.signUp({ plan: 'plus' })
      await addSampleNotes(account)
      const phone = await startTour(server, look, account)
      const { t, tap, type, named, see, seeAndClose, back } = phone
      const reach = async (name) => (await scrollTo(phone, named('button', name))).click()
      await named('button', t('voice.read')).waitFor()
      await see('home')
      await phone.listenFor('The water cycle')

      await tap('home.search')
      await type('search.label', 'water')
      await see('search', scriptOf('lecture')[1])
      await phone.listenFor(scriptOf('lecture')[1])
      await back()

      await reach('The water cycle')
      await see('raw', scriptOf('lecture')[0])
      await tap('detail.tabs.formatted', 'tab')
      await see('format-offer', t('documents.format.action'))
      await tap('documents.format.action')
      await see('lecture', t('documents.ownWords'))
      await tap('common.edit')
      await see('editing', t('documents.editingHint'))
      await reach(t('documents.addTo', { heading: t('documents.lists.summary') }))
      await seeAndClose('line-form')
      await tap('common.done')
      await tap('common.more')
      await seeAndClose('note-menu')
      await tap('common.share')
      await seeAndClose('share-menu')
      await tap('detail.tabs.translated', 'tab')
      await see('translation-offer', t('detail.translation.offer.title'))
      await reach(t('detail.translation.into', { language: 'Español' }))
      await see('translated', t('detail.translation.from', { language: 'English' }))
      await tap('search.find.label')
      await type('search.find.label', 'water')
      await see('find')
      await back()

      await reach('Science fair')
      await see('minutes', t('documents.ownWords'))
      await reach(t('meeting.date.title'))
      await seeAndClose('due-date')
      await see('actions')
      await back()

      await reach('Lentil soup')
      await see('recipe', t('documents.ownWords'))
      await reach(t('recipe.cooking.start'))
      await see('cooking', t('recipe.cooking.hear'))
    })

    test('recording and importing', async () => {
      const phone = await start('free')
      const { t, tap, type, named, see, seeAndClose, back } = phone
      await see('home-empty', t('home.noNotes'))
      const chooser = phone.page.waitForEvent('filechooser')
      await tap('detail.import.title')
      const file = { name: 'Guest lecture.wav', mimeType: 'audio/wav' }
      await (await chooser).setFiles({ ...file, buffer: Buffer.from(wavOf(saying(0))) })
      await seeAndClose('import')

      const chooseType = (type) => named('button', t('recording.typeLabel', { type })).click()
      await tap('home.newRecording')
      await tap('recording.translation.label', 'switch')
      await see('languages', 'Afrikaans')
      await type('languages.search', t('languages.names.nl'))
      await named('radio', 'Nederlands').click()
      await see('transcribe-ready')
      await tap('languages.title')
      await seeAndClose('language-pair')
      await chooseType(t('notes.type.lecture'))
      await see('types', t('notes.typeHint.general'))
      await tap('notes.type.medical', 'radio')
      await see('consent', t('recording.consent.heading'))
      await phone.listenFor(t('notes.medical.draft'))
      await back()
      await see('transcribe-no-consent')
      await chooseType(t('notes.type.medical'))
      await tap('notes.type.meeting', 'radio')

      await say(phone, [0, 1, 2])
      await phone.button(t('recording.record')).click()
      await see('first-recording', t('recording.firstNotice.title'))
      await tap('recording.firstNotice.confirm')
      await see('transcribe', cannedSentence(2))
      await phone.set({ call: true })
      await see('transcribe-call', t('recording.interruption.call'))
      await tap('sharing.title')
      await see('connect-laptop', t('sharing.code.title'))
      await back()
      await tap('recording.pause')
      await phone.listenFor(cannedSentence(0))
      await see('transcribe-paused')
      await tap('common.delete')
      await seeAndClose('delete-note')
    })

    test('Translate, Live Chat, messages and rooms', async () => {
      const phone = await start('plus')
      const { t, tap, type, named, see, seeAndClose, back, account } = phone
      const [question, answer] = [QUESTION, ANSWER].map((phrase) =>
        inLanguage(phrase, phone.uiLang)
      )
      async function send(text) {
        await phone.page.getByRole('textbox').last().fill(text)
        await tap('talk.send')
      }

      await tap('home.modes.translate')
      await type('translate.input', question)
      await tap('translate.action')
      await phone.page.getByTestId('translation').waitFor()
      await see('translate')
      await back()

      await tap('home.modes.liveChat')
      await send(question)
      await named('button', t('voice.play')).waitFor()
      await see('live-chat')
      await back()

      const friend = await server.signUp({ username: `lucia.${look}`, nativeLang: 'es' })
      const stranger = await server.signUp({ username: `mateo.${look}` })
      await befriend(account, friend)
      await stranger.post('/contacts', { username: account.user.username })
      await write(friend, account, QUESTION.es)
      await tap('home.modes.messages')
      await see('contacts', t('messages.unread', { count: 1 }))
      await phone.listenFor(t('messages.sections.incoming'))
      await tap('messages.add.title')
      await seeAndClose('add-friend')
      await named('button', 'lucia').click()
      await send(answer)
      await see('conversation', answer)
      await back()
      await back()

      await tap('home.modes.party')
      await type('rooms.host.name', 'Old town walk')
      await see('room-host')
      await tap('rooms.host.create')
      const code = await phone.page.getByTestId('room-code').innerText()
      const guest = await ApiSeat.join(friend, { code, displayName: 'Lucía', listenLang: 'es' })
      await see('lobby', t('rooms.host.joined', { count: 1 }))
      await phone.listenFor(t('rooms.host.share'))
      await tap('rooms.host.start')
      await send(question)
      await guest.type(ANSWER.es)
      await see('room-live', 'Lucía')
      await back()
      await seeAndClose('step-out')
    })

    test('Settings, Plans and signing in', async () => {
      const phone = await start('voicepro')
      const { t, tap, type, named, see, seeAndClose, listenFor, back, account } = phone
      async function visit(name, key, awaited, role) {
        await tap(key, role)
        await see(name, t(awaited))
        await back()
      }

      await tap('settings.title')
      await see('settings', t('settings.textSize'))
      await listenFor(t('settings.textSize'))
      await visit('my-voice', 'settings.voice.names.myvoice', 'voice.mine.heading', 'radio')
      await tap('settings.plan')
      await see('plans', t('plans.packsHint'))
      await listenFor(t('plans.current', { plan: 'Voice Pro' }))
      await named('link', t('settings.privacy')).scrollIntoViewIfNeeded()
      await see('packs')
      await back()
      await visit('change-password', 'settings.password.title', 'settings.password.current')
      await see('settings-account')
      await tap('settings.delete.title')
      await see('delete-account', t('settings.delete.explanation'))
      await tap('settings.delete.action')
      await seeAndClose('delete-account-password')
      await back()

      await tap('account.signOut.confirm')
      await see('sign-in', t('auth.reset.link'))
      await visit('join-room', 'home.joinRoom', 'rooms.join.codeHint')
      await type('auth.email', account.user.email)
      await tap('auth.reset.link')
      await see('forgot-password', t('auth.reset.explanation'))
      await visit('reset-password', 'auth.reset.send', 'auth.reset.codeHint')
      await back()

      await tap('auth.signUp', 'tab')
      await tap('auth.signUp')
      await see('sign-up', t('errors.issues.required'))
      await type('auth.email', `newcomer.${look}@hearleaf.test`)
      await type('auth.username', `newcomer.${look}`)
      await type('auth.password', account.password)
      await tap('auth.signUp')
      await see('welcome', t('auth.welcome.title'))
    })
  }
)
