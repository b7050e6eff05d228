import * as fs from '@dr.pogodin/react-native-fs'
import Clipboard from '@react-native-clipboard/clipboard'
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker'
import Share from 'react-native-share'
import type { Exchange, PickedFile } from '@/services/system'
import { safeFileName } from './safe-file-name'
import NativeSystem from './specs/NativeSystem'

/** Android lets other apps read from our cache folder only. */
const SHARE_FOLDER = `${fs.CachesDirectoryPath}/shared`
/** Android fails on an intent near a megabyte, so longer text is shared as a file. */
const MAX_MESSAGE_LENGTH = 100_000

// The other app may read its copy late, so a copy stays until the next share or the next launch.
async function removeSharedCopy(): Promise<void> {
  if (await fs.exists(SHARE_FOLDER)) await fs.unlink(SHARE_FOLDER)
}

async function shareCopy(
  name: string,
  type: string,
  write: (to: string) => Promise<void>
): Promise<void> {
  const fileName = safeFileName(name)
  await removeSharedCopy()
  await fs.mkdir(SHARE_FOLDER)
  await write(`${SHARE_FOLDER}/${fileName}`)
  const url = `file://${SHARE_FOLDER}/${encodeURIComponent(fileName)}`
  await Share.open({ url, type, failOnCancel: false })
}

async function shareText(text: string, title: string): Promise<void> {
  if (text.length > MAX_MESSAGE_LENGTH) {
    await shareCopy(`${title}.txt`, 'text/plain', (to) => fs.writeFile(to, text, 'utf8'))
  } else {
    await Share.open({ message: text, title, subject: title, failOnCancel: false })
  }
}

async function copyPicked(uri: string, to: string): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked.media' }],
    destination: 'cachesDirectory',
  })
  if (copy.status === 'error') throw new Error('The picked file could not be copied')
  await fs.moveFile(decodeURI(copy.localUri), to)
}

async function pickRecording(root: string): Promise<PickedFile | null> {
  try {
    const [{ uri, name, size }] = await pick({ type: [types.audio, types.video] })
    return { name: name ?? '', bytes: size, copyTo: (path) => copyPicked(uri, `${root}/${path}`) }
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null
    throw error
  }
}

export function createExchange(root: string): Exchange {
  void removeSharedCopy()

  return {
    copyText: async (text) => Clipboard.setString(text),
    shareText,
    shareFile: ({ path, name, mimeType }) =>
      shareCopy(name, mimeType, (to) => fs.copyFile(`${root}/${path}`, to)),
    pickRecording: () => pickRecording(root),
    openSignInPage: (url) => NativeSystem.openSignInPage(url),
  }
}
