import type { LectureLanguage } from '../cues'

const DISCUSS = '(parliamo|parleremo)( d(i|el|ella|ei|elle))? | vediamo | vedremo | passiamo al?'

export const it: LectureLanguage = {
  nouns: 'afterArticle',
  overview: 'Argomenti: %.',
  leadIn: 'ed? | ma | allora | quindi | dunque | (bene|ora|cioè|infatti|inoltre|insomma)(?=,)',
  contrast: 'ma | però | tuttavia',
  leaning: 'quest[oaie] | ciò | ess[oaie] | qui | perché | è | così | in quest[oa]',
  sequel: 'quest[oa] | ciò | perché',
  pointing: 'qui | qua | quest[oaie] | quel(l[oaie])?',
  speaker: 'io | mi | mi[oa] | voglio | ho',
  audience: 'tu | voi | noi | nostr[oaie] | abbiamo',
  stagecraft:
    'vediamo | vedremo | parleremo | video | slide | lezione | oggi | grazie | buongiorno',
  hedge: 'forse | magari | credo | penso',
  illustration: '(per|ad) esempio | immagin(a|ate|iamo) | supponiamo',
  correction: 'no, (scusate|aspettate) | volevo dire | ho sbagliato',
  apology: '(scusate|pardon|anzi)(?=,) | o meglio',
  belief: `(molti|tanti|tutti|la gente)( \\p{L}+){0,2} (pensano|credono|pensa|crede) |
    si (pensava|credeva)`,
  denial: `non è (vero|così)(?! che) | è (falso|un mito)(?! che) |
    (?<=^|[.?!] )((e )?invece no|sbagliato|falso)(?=[.!,])`,
  definition:
    '(è|sono) (una?|il|la|lo|le|i) | si chiama | chiamat[oaie] | significa | consiste | definit[oa]',
  reason: 'perché | poiché | perciò | dipende | a causa | permette',
  emphasis: 'importante | fondamentale | essenziale | principale | in sintesi',
  opener: 'ora | adesso | bene | infine | un altro',
  transition: DISCUSS,
  aim: DISCUSS,
  today: 'oggi | questa lezione',
  digression: 'perché | che | ma | oggi | adesso',
  asks: 'perché | come',
  defines: 'significa(?! che) | consiste in',
  copula: 'è | sono | era | erano | fu',
  remark: '(il|la|i|le|una?) (più(?! piccol)|migliore|prim[oa]|stess[oa]|po|\\p{L}+ più)',
  names: `si chiama(no)? | chiamiamo | (chiamat|dett)[oaie] | not[oa] come |
    prende il nome di | si parla di(?<=, si parla di)`,
  article: "il | lo | la | i | gli | le | l' | un | uno | una | un' | nel | nella | al | alla",
  link: "di | del | della | dei | delle | dell'",
  vague: `esempio? | idea | cas[oi] | mod[oi] | tip[oi] | part[ei] | punt[oi] | domanda | problema |
    cos[ae] | lezione | video | numer[oi]`,
  assignment: "(all|per l|nell)'esame | (compiti|esercizi) per casa | leggete il capitolo",
  coursework: `esame | compito | relazione |
    verifica | interrogazione`,
  task: 'leggete | fate | portate | studiate | scrivete',
  material: 'capitol[oi] | pagin[ae] | eserciz(io?)',
  deadline: `consegn\\p{L}+ | scadenza | lunedì | martedì | mercoledì | giovedì | venerdì |
    prossima settimana | prossima (volta|lezione) | domani`,
  request: '(voglio|vorrei) che',
}
