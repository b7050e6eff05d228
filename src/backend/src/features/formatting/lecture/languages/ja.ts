import type { LectureLanguage } from '../cues'

export const ja: LectureLanguage = {
  unspaced: true,
  inflects: true,
  overview: '主な内容：%。',
  leadIn:
    'そして | それで | しかし | つまり | ちなみに | もちろん | (さて|では|で|はい|また|実際)(?=、)',
  contrast: 'しかし | でも | ただし',
  leaning: '[こそあ](れ|の|こ|う) | 彼 | なぜなら | したがって | だから',
  sequel: '[こそ]れ | なぜなら',
  pointing: '[こそ](れ|の|こ|ちら)',
  speaker: '私(?!たち) | 僕',
  audience: 'あなた | 皆さん | 私たち',
  stagecraft: '今日 | ビデオ | 動画 | スライド | 授業 | 講義 | ましょう | ありがとう | [次前]回',
  hedge: 'たぶん | おそらく | かもしれ | と思い',
  illustration: '例えば | たとえば | 想像 | 仮に',
  correction: '間違えました | 失礼(しました)?(?=、)',
  belief: 'と思われがち | と思っている人',
  denial: '(実は|でも)?、?(これ|それ)は(間違い|誤解|誤り|違います)',
  definition: 'とは | と呼[ばび] | といいます | 定義 | を意味 | を表し',
  reason: 'ため | によって | なぜなら | に依存 | に比例',
  emphasis: '重要 | 大事 | 大切 | ポイント | 要するに',
  opener: 'さて | では | 次に | 最後に | それでは',
  transition: '次(に|は)、?(?=.*(ましょう|ていきます))',
  aim: '(今日|今回|本日)は、?',
  today: '今日 | 本日 | 今回',
  defines: 'とは | というのは',
  vague:
    '場合 | 方法 | 問題 | 質問 | 必要 | 実際 | 意味 | 部分 | 可能性? | 同様 | 傾向 | 非常 | 特定 | 説明 | 理解 | 重要 | ビデオ | .\\p{sc=Hiragana}+',
  assignment: '(試験|テスト)に出 | 宿題(は|として) | 読んで(きて|おいて)',
  coursework: '宿題 | 課題 | レポート | 試験',
  deadline: '提出 | 締め?切 | 来週 | 曜日',
}
