import { utf8ToBytes } from '@noble/hashes/utils.js'
import { useCopy } from '@/components/useCopy'
import { useAccount } from '@/features/account/hooks/useAccount'
import { SERVER_AUDIO_TYPE } from '@/features/playback/store/note-audio'
import { usePageTitle } from '@/features/reading/hooks/usePageTitle'
import { useReading } from '@/features/reading/hooks/useReading'
import { type View, writePage } from '@/features/reading/utils/page'
import { toSubtitles } from '../utils/write-subtitles'
import { type Manuscript, toMarkdown, toPlainText } from '../utils/write-text'
import { useMedicalNotices } from './useMedicalNotices'

type Share = 'shareText' | 'shareMarkdown' | 'shareSubtitles' | 'shareAudio'
type Export = Record<Share, () => Promise<void>> & { copy(): void }

/** Takes the page on show out of the app, with its headings and dates in the text's own language. */
export function useExport(): Export {
  const copy = useCopy()
  const account = useAccount()
  const { exchange, files } = account.services
  const { note, source, player, textWording: wording } = useReading()
  const title = usePageTitle()
  const notices = useMedicalNotices().map(({ text }) => text)

  const manuscript = (view: View = source.view): Manuscript => ({
    title,
    byline: wording.format.facts(
      wording.t(`notes.type.${note.docType}`),
      wording.format.fullDate(note.createdAt),
      wording.format.duration(note.durationMs),
      view.isTranslated &&
        note.translationQuality === 'basic' &&
        wording.t('languages.remarks.basic')
    ),
    notices,
    passages: writePage({ ...source, view }, wording),
  })

  async function shareAsFile(text: string, extension: string, mimeType: string): Promise<void> {
    const folder = account.noteFolder(note.id)
    const path = `${folder}/export.${extension}`
    await files.makeFolder(folder)
    try {
      await files.write(path, utf8ToBytes(text))
      await exchange.shareFile({ path, name: `${title}.${extension}`, mimeType })
    } finally {
      await files.remove(path)
    }
  }

  return {
    copy: () => copy(toPlainText(manuscript())),
    shareText: () => exchange.shareText(toPlainText(manuscript()), title),
    shareMarkdown: () => shareAsFile(toMarkdown(manuscript()), 'md', 'text/markdown'),
    shareSubtitles() {
      const transcript = manuscript({ ...source.view, text: 'transcript' })
      return shareAsFile(toSubtitles(transcript), 'srt', 'application/x-subrip')
    },
    async shareAudio() {
      const path = await player.audio.serverFile()
      if (path)
        await exchange.shareFile({ path, name: `${title}.m4a`, mimeType: SERVER_AUDIO_TYPE })
    },
  }
}
