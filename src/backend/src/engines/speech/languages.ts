import type { Lang } from '@hearleaf/contracts'
import type { Heard } from './speech-engine'

const WHISPER_CODES: Partial<Record<Lang, string>> = { jv: 'jw', 'zh-Hans': 'zh', 'zh-Hant': 'zh' }

/** Whisper carries on in the script and punctuation of the text before, and has none of its own here. */
const STYLE_PROMPTS: Partial<Record<Lang, string>> = {
  'zh-Hans': '好的，我们现在继续。这个问题，大家听懂了吗？',
  'zh-Hant': '好的，我們現在繼續。這個問題，大家聽懂了嗎？',
  ja: 'はい、それでは続けます。',
}

const WIDE_MARKS: Record<string, string> = { ',': '，', '?': '？', '!': '！', ':': '：', ';': '；' }

export const whisperCodeOf = (lang: Lang): string => WHISPER_CODES[lang] ?? lang

export const stylePromptOf = (lang: Lang): string | undefined => STYLE_PROMPTS[lang]

type Rewrite = (text: string) => string

async function loadRewrite(lang: Lang): Promise<Rewrite> {
  if (lang !== 'zh-Hans' && lang !== 'zh-Hant') return (text) => text
  const { Converter } = await import('opencc-js')
  const convert = Converter(lang === 'zh-Hans' ? { from: 't', to: 'cn' } : { from: 'cn', to: 'tw' })
  return (text) =>
    convert(text).replace(/(?<=\p{sc=Han})([,?!:;]) ?/gu, (_, mark) => WIDE_MARKS[mark]!)
}

/** The model mixes the two Chinese scripts even after a prompt. This writes all in the user's. */
export class Scripts {
  private readonly rewrites: Partial<Record<Lang, Promise<Rewrite>>> = {}

  async settle(heard: Heard[], lang: Lang): Promise<Heard[]> {
    const rewrite = await (this.rewrites[lang] ??= loadRewrite(lang))
    return heard.map((sentence) => ({ ...sentence, text: rewrite(sentence.text) }))
  }
}
