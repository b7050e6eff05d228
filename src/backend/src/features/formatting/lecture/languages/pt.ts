import type { LectureLanguage } from '../cues'

const DISCUSS = '(vamos|vou|a gente vai) (falar (d[eoa]s?|sobre)|ver|estudar|tratar d[eoa]s?)'

export const pt: LectureLanguage = {
  nouns: 'afterArticle',
  overview: 'Temas: %.',
  leadIn: 'e | mas | então | (bom|bem|agora|ou seja|aliás|na verdade|além disso)(?=,)',
  tail: '(?<=, )(né|tá|certo|ok|beleza)',
  contrast: 'mas | porém',
  leaning: 'isso | isto | es[st][ea]s? | el[ea]s? | aqui | aí | porque | é | assim | nes[st][ea]',
  sequel: 'isso | isto | el[ea]s? | porque',
  pointing: 'aqui | ali | isso | isto | n?es[st][ea]s?',
  speaker: 'eu | meus? | minhas? | quero | vou',
  audience: 'vocês? | nós | noss[oa]s? | a gente',
  stagecraft: `vamos | veremos | vídeos? | slides? | aula | hoje | obrigad[oa] | olá |
    bom dia`,
  hedge: 'talvez | acho | sei lá',
  illustration: 'por exemplo | imagine | suponha | digamos',
  correction: 'não, (desculpa|espera|peraí) | quis dizer | minto(?=,)',
  apology: '(desculpa|desculpem|perdão)(?=,) | ou melhor',
  belief: '(muita gente|muitos|todo mundo)( \\p{L}+){0,2} (acham?|pensam?|acreditam?)',
  denial: `(isso )?(não é (verdade|bem assim)|é (falso|mentira|um mito)|está errado)(?! que) |
    (?<=^|[.?!] )(não (é|foi|era|são)|errado|nada disso)(?=[.!])`,
  definition:
    '(é|são) (uma?|os?|as?) | chamad[oa]s? | chamamos | significa | consiste | definid[oa]',
  reason: 'porque | pois | portanto | depende | devido | permite',
  emphasis: 'importante | fundamental | essencial | principal | em resumo',
  opener: 'agora | bom | por fim | outr[oa]',
  transition: DISCUSS,
  aim: DISCUSS,
  today: 'hoje | n?esta aula',
  digression: 'porque | que | mas | hoje | agora',
  asks: 'por que | como',
  defines: 'significa(?! que) | consiste em | é(?= quando )',
  copula: 'é | são | era | eram | foi | foram',
  remark:
    '(os?|as?|uma?) (maior|melhor|pior|primeir[oa]|últim[oa]|únic[oa]|mesm[oa]|pouco|\\p{L}+ mais)',
  names: `chamad[oa]s?( de)? | chamamos( isso)? de | conhecid[oa]s? como |
    se chama(m|vam?)? | chamam?-se | a gente chama( isso)? de`,
  article: 'o | a | os | as | um | uma | no | na | ao',
  link: 'de | do | da | dos | das',
  vague:
    '(exemplo|ideia|caso|maneira|forma|tipo|parte|ponto|pergunta|problema|coisa|aula|vídeo|número)s?',
  assignment: '(cai|cair|cairá|para) n?a prova | (dever|tarefa|lição) de casa | leiam o capítulo',
  coursework: 'prova | lista de exercícios | o trabalho',
  task: 'leiam | façam | tragam | estudem | escrevam',
  material: 'capítulos? | páginas? | exercícios? | texto',
  deadline: `entreg\\p{L}+ | prazo | \\p{L}+-feira | próxima semana | semana que vem |
    próxima aula | amanhã`,
  request: 'quero que vocês',
}
