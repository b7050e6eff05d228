import account from './account.json'
import auth from './auth.json'
import chat from './chat.json'
import common from './common.json'
import detail from './detail.json'
import documents from './documents.json'
import errors from './errors.json'
import home from './home.json'
import languages from './languages.json'
import meeting from './meeting.json'
import messages from './messages.json'
import notes from './notes.json'
import plans from './plans.json'
import recipe from './recipe.json'
import recording from './recording.json'
import rooms from './rooms.json'
import search from './search.json'
import settings from './settings.json'
import sharing from './sharing.json'
import talk from './talk.json'
import translate from './translate.json'
import voice from './voice.json'

export const en = {
  account,
  auth,
  chat,
  common,
  detail,
  documents,
  errors,
  home,
  languages,
  meeting,
  messages,
  notes,
  plans,
  recipe,
  recording,
  rooms,
  search,
  settings,
  sharing,
  talk,
  translate,
  voice,
}
