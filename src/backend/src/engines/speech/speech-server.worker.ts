import { serveRecognition } from './serve-recognition'
import { listenOn, type SpeechServer } from './speech-server'

serveRecognition(async (server: SpeechServer) => ({
  listen: (samples, lang, _effort, { signal }) => listenOn(server, samples, lang, signal),
}))
