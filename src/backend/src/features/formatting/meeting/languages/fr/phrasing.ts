import { wordList } from '@hearleaf/contracts'
import { anywhere, NAME, opening, pattern, type Phrasing } from '../language'
import { CLITIC, ERRAND } from './cues'

const ASKS =
  '(?:tu|vous pouvez|(?:peux|pourrais)[- ]tu|(?:pouvez|pourriez)[- ]vous|est[- ]ce que (?:tu|vous)|il fau\\p{L}+ que tu)'
const WILL =
  "(?:va |vont |s'engage à |a promis (?:de |d')|s'est proposée? pour |(?:se charge|s'occupe)(?:ra|nt)? (?:de |d')(?=\\p{L}+(?:er|ir|re) ))"
const DOES = `${CLITIC}*(?:s'en (?:occupe|charge)|\\p{L}+(?:ra|ront)|${ERRAND}(?:e|t|ent)?)`

export const phrasing: Phrasing = {
  respellings: [],
  correction: pattern(',? (?:(?:non,|pardon,?|je veux dire,?) )+'),
  leadIn:
    opening(`bon; ben; bah; alors; donc; et(?! si); mais; oui; ouais; non(?=,); ok; d'accord; très bien; bien sûr; bien(?=,)
    parfait; super; allez; voilà; ah; oh; eh bien; du coup; en fait; dans ce cas; au fait; écoute[sz]?; par contre; c'est vrai; autre chose(?=,); finalement; moi(?=,? j)`),
  tail: pattern(
    "(?:, (?:non|hein|d'accord|ok|quoi|entendu|ça vous va|c'est décidé)|,? (?:s'il (?:te|vous) plaît|alors|du coup))*[\\s.,!?…]*$"
  ),
  clauseBreak: pattern(
    `(?:,? et |[,;] )(?=moi,? je |je vais |(?!on |ça |qui |il |elle |ce )\\p{L}+ (?:${WILL}|\\p{L}+ra )|\\p{L}+, ${ASKS} )`
  ),
  decisionFrame: pattern(
    "^(?:je (?:pense|crois|trouve|dirais) (?:que |qu')|je propose (?:de |d')|(?:nous avons|on a) (?:décidé|convenu) (?:que |qu'|de |d')|c'est décidé,? |il est proposé (?:de |d')|on (?:pourrait|n'a qu'à) |pourquoi ne pas )"
  ),
  conclusion: opening('donc; alors; du coup'),
  inPlaceOf: pattern(" (?:au lieu d[eu']|plutôt qu[e']|à la place d[eu'])[^,]+"),
  taskFrame: pattern(
    "(?<!\\p{L})(?:(?:tu (?:peux|pourrais|veux bien)|vous (?:pouvez|pourriez)|(?:peux|pourrais)[- ]tu|(?:pouvez|pourriez)[- ]vous|je (?:vais|peux|dois)) |(?:je me charge|je m'occupe|tu te charges|tu t'occupes|ça t'ennuie) (?:de |d')(?=\\p{L}+(?:er|ir|re) ))"
  ),
  release: anywhere('(?:plus|pas) la peine; plus besoin'),
  aside: pattern(",? (?:parce qu|puisqu|car )|, (?:comme ça|mais|sinon|c'est|ça) "),
  pointer: anywhere(
    "ça; cela; (?:je|tu|on) (?:le|la|les|lui|leur|en|y); (?:je|tu|on) l'\\p{L}+; [jmt]'en; ^(?:le|la|les|lui|leur) \\p{L}+(?:er|ir|re)"
  ),
  lightWords:
    wordList(`accord parfait super entendu décidé idée merci plaît problème souci occupe occupes charge
    charges fais faire laisse reste prochaine prochain semaine mois aujourd'hui demain matin soir réunion verra
    reparle marche mieux faut question noté fois sais décale passe disons finalement plutôt`),
  units: 'minute heure jour semaine mois an année moitié euro point',
  dropped: [
    pattern(
      "(?:au lieu d[eu']|plutôt qu[e']|à la place d[eu']|(?:^|, |et |donc |alors )pas |oublie[sz]? |on (?:annule|abandonne|laisse tomber) |tant pis pour )(?<dropped>[^,.;?]+)"
    ),
    pattern(
      "(?<dropped>(?:\\p{L}+ )?\\p{L}+),? (?:c'est (?:mort|fichu|annulé|non)|tombe à l'eau|ne marche pas)"
    ),
  ],
  addressed: [
    pattern(`(?:^|, )${NAME},? ${ASKS} `),
    pattern(`(?:^|, )${NAME}, `),
    pattern(`, ${NAME}[\\s.?!]*$`),
  ],
  doer: [
    pattern(`c'est ${NAME}(?= qui (?:va |${DOES}))`),
    pattern(`(?:^|, | et )${NAME}(?: et (?<partner>\\p{L}+))? ${WILL}`),
    pattern(`(?:^|, | et )${NAME}(?: et (?<partner>\\p{L}+))?(?= ${DOES}[ .])`),
  ],
  thanked: pattern(`(?:merci(?: beaucoup)?|tu es un ange),? ${NAME}(?=\\s?[,.!]|$)`),
  notNames: wordList(
    'attention mince pff euh zut bon ben écoute écoutez attends attendez tiens chef chéri chérie pardon désolé désolée sinon ensuite franchement'
  ),
  purpose:
    anywhere(`(?:le but|l'objectif|l'objet) (?:de (?:la|cette) réunion|aujourd'hui|du jour); (?:on est là|nous sommes réunis|on se réunit) pour
    aujourd'hui,? (?:on va|nous allons|on doit) (?:parler|décider|discuter|voir)`),
  title: pattern("^(?<title>(?:réunion|assemblée|point(?= d))(?: [\\p{L}']+){1,4})[,.]"),
  covered: 'Sujets abordés : %.',
  definite: pattern("^(?:les?|la|l')$"),
}
