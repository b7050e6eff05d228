import { serveRecognition } from '../serve-recognition'
import { Whisper } from './whisper'

serveRecognition(Whisper.open)
