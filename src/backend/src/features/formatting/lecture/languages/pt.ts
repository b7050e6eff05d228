import type { LectureLanguage } from '../cues'

const DISCUSS = '(vamos|vou) (falar (d[eoa]s?|sobre)|ver|estudar|tratar d[eoa]s?)'

export const pt: LectureLanguage = {
  nouns: 'afterArticle',
  overview: 'Temas: %.',
  leadIn: 'e | mas | então | (bom|bem|agora|ou seja|aliás|na verdade|além disso)(?=,)',
  contrast: 'mas | porém',
  leaning: 'isso | isto | es[st][ea]s? | el[ea]s? | aqui | aí | porque | é | assim | nes[st][ea]',
  sequel: 'isso | isto | el[ea]s? | porque',
  pointing: 'aqui | ali | isso | isto | n?es[st][ea]s?',
  speaker: 'eu | meus? | minhas? | quero | vou',
  audience: 'vocês? | nós | noss[oa]s? | a gente',
  stagecraft: 'vamos | veremos | vídeos? | slides? | aula | hoje | obrigad[oa] | olá',
  hedge: 'talvez | acho | sei lá',
  illustration: 'por exemplo | imagine | suponha | digamos',
  definition:
    '(é|são) (uma?|os?|as?) | chamad[oa]s? | chamamos | significa | consiste | definid[oa]',
  reason: 'porque | pois | portanto | depende | devido | permite',
  emphasis: 'importante | fundamental | essencial | principal | em resumo',
  opener: 'agora | bom | por fim | outr[oa]',
  transition: DISCUSS,
  aim: DISCUSS,
  defines: 'significa | (é|são)(?= (uma?|os?|as?) )',
  names: 'chamad[oa]s?( de)? | chamamos( isso)? de | conhecid[oa]s? como',
  article: 'o | a | os | as | um | uma | no | na | ao',
  link: 'de | do | da | dos | das',
  vague:
    '(exemplo|ideia|caso|maneira|forma|tipo|parte|ponto|pergunta|problema|coisa|aula|vídeo|número)s?',
  assignment: '(cai|cair|cairá|para) n?a prova | (dever|tarefa|lição) de casa | leiam o capítulo',
  coursework: 'prova | lista de exercícios | o trabalho',
  deadline: 'entreg\\p{L}+ | prazo | \\p{L}+-feira | próxima semana | semana que vem',
}
