import { wordList } from '@hearleaf/contracts'
import { anywhere, NAME, opening, pattern, type Phrasing } from '../language'
import { CLITIC, ERRAND } from './cues'

const ASKS = `¿?(?:tú )?(?:${CLITIC}*puedes|podés|podrías|te (?:encargo|pido|encargas|ocupas|importa)|por favor|necesito que|${CLITIC}*${ERRAND}[ae]s)`
const WILL = `(?:van? a|se (?:encarga|ocupa)(?:rá)?n? de(?= \\p{L}+r(?:l[oae]s?)? )|se (?:comprometió|ofreció|ha (?:comprometido|ofrecido)) a|quedó en)`
const DOES = `${CLITIC}*(?:\\p{L}+rán?|${ERRAND}[ae]n?)`
const INFINITIVE = '(?= \\p{L}+[aeií]r(?:l[oae]s?|se)? )'

export const phrasing: Phrasing = {
  respellings: [],
  correction: pattern(',? (?:(?:no,|perdón,?|digo,?|mejor dicho,?) )+(?:el )?'),
  leadIn:
    opening(`bueno; pues; vale; venga; entonces; y(?! si); pero; sí; no(?=,); a ver; oye; oigan; órale; ándale; mira(?=,); ah; ay; uy; hala
    muy bien; bien; perfecto; genial; claro; de acuerdo; dale; listo; o sea; así que; en ese caso; por cierto; además; (?:otra cosa|por último|cambio de planes)(?=,)
    nada(?=,); es verdad; decidido(?=,); ya(?= \\p{L}+ (?:\\p{L}+ )?yo)`),
  tail: pattern(
    '(?:, ¿?(?:no|vale|eh|verdad|de acuerdo|os parece)|,? (?:por favor|entonces))*[\\s.,!?…]*$'
  ),
  clauseBreak: pattern(
    `(?:,? y |[,;] )(?=(?:yo ${CLITIC}*\\p{L}+(?:o|ré)|(?!que |se |no |lo )\\p{L}+ (?:${WILL}|\\p{L}+rá)|\\p{L}+, ${ASKS}) )`
  ),
  decisionFrame:
    opening(`(?:yo )?(?:creo|pienso|diría) que; (?:hemos|queda) (?:decidido|acordado)(?: que)?; decidido
    (?:decidimos|acordamos|quedamos en) que; la propuesta es; (?:yo )?propongo(?! que); y si; qué tal si; por qué no; podríamos; se podría`),
  conclusion: opening('así que; entonces; por tanto'),
  inPlaceOf: pattern(' en (?:vez|lugar) del? [^,]+'),
  taskFrame:
    anywhere(`(?:puedes|podrías|podéis|te importa|puedo|voy a|tengo que|tienes que)(?: tú)?${INFINITIVE}
    (?:me|te) (?:encarg|ocup)(?:o|as)(?: yo| tú)? de${INFINITIVE}`),
  release: anywhere('no hace falta que; ya no hace falta; no te molestes(?: en)?'),
  aside: pattern(',? (?:porque|ya que) |, (?:que|así|pero|es que) '),
  pointer: anywhere(
    'eso; esto; ello; ^(?:yo |ya |se )?(?:lo|le|les); \\p{L}+[aei]rl[oae]s?; (?:la|las|los) \\p{L}+o yo'
  ),
  lightWords:
    wordList(`vale venga bueno perfecto genial claro acuerdo decidido idea gracias favor problema
    encargo encargas ocupo ocupas hago hacerlo dejamos queda quedamos pendiente próxima próximo semana mes hoy
    mañana tarde noche reunión vemos hablamos parece mejor falta pregunta cambiamos pasamos sean final`),
  units: 'minuto hora día semana mes año mitad ciento euro peso punto',
  dropped: [
    pattern(
      '(?:en (?:vez|lugar) del?|nada del?|olvid\\p{L}+ (?:del?|el|la|lo de)|(?:,| y) no|descartamos) (?<dropped>[^,.;?]+)'
    ),
    pattern(
      '(?<dropped>(?:\\p{L}+ )?\\p{L}+) (?:no,|ya no|no puede ser|queda descartad[oa]|se cancela)'
    ),
  ],
  addressed: [
    pattern(`(?:^|, )${NAME},? ${ASKS}(?!\\p{L})`),
    pattern(`(?:^|, )${NAME}, `),
    pattern(`, ${NAME}[.?!]*$`),
    pattern(`le pido a ${NAME}`),
  ],
  doer: [
    pattern(`(?:se (?:encarga|ocupa)(?:rá)?|l[oa]s? ${ERRAND}[ae]) ${NAME}(?=[.,]| para | antes )`),
    pattern(`(?:^|, | y )${NAME}(?: y (?<partner>\\p{L}+))? ${WILL} `),
    pattern(`(?:^|, | y )${NAME}(?: y (?<partner>\\p{L}+))?(?= ${DOES} )`),
  ],
  thanked: pattern(`(?:gracias|eres un sol),? ${NAME}(?=[,.!]|$)`),
  notNames: wordList(
    'uh uf che ojo anda vaya híjole hombre mujer chicos chicas oye mira venga vale cariño hija hijo jefe perdona perdón espera sale'
  ),
  purpose:
    anywhere(`el objetivo de (?:hoy|esta reunión|la reunión) es; (?:estamos aquí|nos reunimos) para
    hoy (?:vamos a|tenemos que) (?:hablar|decidir|revisar|tratar)`),
  title: pattern('^(?<title>(?:reunión|junta|asamblea)(?: \\p{L}+){1,4})[,.]'),
  covered: 'Temas tratados: %.',
  definite: pattern('^(?:el|l[oa]s|la)$'),
}
