import { phrasePattern } from '../phrases'
import { counting, type Vocabulary } from '../vocabulary'

export const pt: Vocabulary = {
  negation: phrasePattern(['não|nem|nunca|jamais|nada|ninguém|nenhuma?|sem']),
  numberWords: {
    ...counting(
      `dois três quatro cinco seis sete oito nove dez onze doze treze catorze quinze dezesseis
      dezessete dezoito dezenove`,
      2
    ),
    ...counting('vinte trinta quarenta cinquenta sessenta setenta oitenta noventa cem', 20, 10),
    ...counting(
      'cento duzentos trezentos quatrocentos quinhentos seiscentos setecentos oitocentos novecentos mil',
      100,
      100
    ),
    duas: 2,
    milhão: 1e6,
    milhões: 1e6,
  },
  numberJoiner: 'e',
}
