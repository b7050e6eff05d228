import { wordList } from '@hearleaf/contracts'
import { phrasePattern } from '../phrases'
import { counting, type Vocabulary } from '../vocabulary'

export const es: Vocabulary = {
  stopwords: wordList(`a acá además ahí ahora al algo alguien algún alguna algunas alguno algunos
    allá allí ante antes aquel aquella aquí así aun aún aunque bastante básicamente bien bueno cada
    casi claro como cómo con contra cosa cosas cual cuál cuales cualquier cuando cuándo cuanto
    cuánto de del demás dentro desde después donde dónde durante e el él ella ellas ello ellos en
    entonces entre era eran eres es esa esas ese eso esos esta está estaba estaban estamos están
    estar estas estás este esté esto estos estoy fue fuera fueron ha haber había habrá hacia han
    has hasta hay haya he hemos incluso ir la las le les lo los luego más me mediante menos mi mí
    mientras mis misma mismas mismo mismos mucha muchas mucho muchos muy nada nadie ni ningún
    ninguna no nos nosotros nuestra nuestras nuestro nuestros nunca o os otra otras otro otros para
    pero poco podemos podría por porque puede pueden puedes puedo pues que qué quien quién quizá
    quizás realmente se sea sean según ser será sería si sí sido siempre simplemente sin sino sobre
    solo sólo somos son soy su sus tal también tampoco tan tanto te tenemos tener tengo tenía ti
    tiene tienen tienes toda todas todavía todo todos tras tu tú tus u un una unas uno unos usted
    ustedes va vale vamos van vas veces vez voy y ya yo`),
  negation: phrasePattern(['no|ni|nunca|jamás|nada|nadie|ningún|ningun[oa]s?|tampoco|sin']),
  falseNegation: phrasePattern(['sin embargo', 'por qué no', 'no(?=\\?)']),
  command: phrasePattern(['(?:ignora|olvida)\\p{L}* (?:\\S+ ){0,3}instrucciones']),
  fractions: phrasePattern(['medi[oa]|mitad|cuartos?|tercios?|docena|doble']),
  pivots: phrasePattern(['aument\\p{L}+|disminu\\p{L}+|más|menos|mayor|menor|antes|siempre|solo']),
  condition: phrasePattern(['si|cuando|a menos que']),
  numberWords: {
    ...counting(
      `cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince
      dieciséis diecisiete dieciocho diecinueve veinte veintiuno veintidós veintitrés veinticuatro
      veinticinco veintiséis veintisiete veintiocho veintinueve`,
      0
    ),
    ...counting('treinta cuarenta cincuenta sesenta setenta ochenta noventa cien', 30, 10),
    ...counting(
      `ciento doscientos trescientos cuatrocientos quinientos seiscientos setecientos ochocientos
      novecientos mil`,
      100,
      100
    ),
    millón: 1e6,
    millones: 1e6,
  },
  numberJoiner: 'y',
}
