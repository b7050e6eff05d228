import { serveRecognition } from '../serve-recognition'
import { Whisper } from './whisper'

serveRecognition((folder: string) => Whisper.open(folder))
