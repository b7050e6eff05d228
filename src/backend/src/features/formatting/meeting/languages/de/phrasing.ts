import { wordList } from '@hearleaf/contracts'
import { anywhere, NAME, opening, pattern, type Phrasing } from '../language'
import { ERRAND } from './cues'

const ASKS = '(?:\\p{L}+st du|du \\p{L}+st|(?:können|könnten|würden) sie|bitte|\\p{L}+ bitte)'
const NOT_A_PERSON = '(?!(?:das|es|der|die|er|sie|man|dann|da|was|wer) )'

export const phrasing: Phrasing = {
  respellings: [],
  correction: pattern(',? (?:(?:nein|nee|quatsch|ich meine),? )+(?:am |bis )?'),
  leadIn:
    opening(`also(?=,| \\p{L}+ (?!wir|ich|es))(?! \\p{L}+ (?:wir|ich|es)\\b); gut; na gut; na; okay; ok; ja; nein(?=,); und; aber; sondern; ach; oh; so(?=,)
    alles klar; klar; prima; super; schön; genau; stimmt; übrigens(?=,); moment; abgemacht(?=,); in ordnung`),
  tail: pattern('(?:, (?:oder|ja|ne|okay|gell|einverstanden)|,? bitte)*[\\s.,!?…]*$'),
  clauseBreak: pattern(
    `(?:,? und |[,;] )(?=(?:ich (?:werde|${ERRAND}e)|${NOT_A_PERSON}\\p{L}+ (?:wird|${ERRAND}t)|\\p{L}+, ${ASKS}) )`
  ),
  decisionFrame:
    opening(`(?:ich würde|dann würde ich) sagen; ich (?:finde|denke|glaube|schlage vor)(?=,| wir)
    wir haben (?:beschlossen|entschieden)(?=,? wir)`),
  conclusion: opening('also; deshalb'),
  inPlaceOf: pattern(' (?:an)?statt \\S+(?: \\S+)?$'),
  taskFrame: anywhere(
    `(?:(?:kannst|könntest|würdest|magst) du|(?:können|könnten|würden) sie|du (?:müsstest|musst)|ich (?:werde|kann))(?: bitte| mal| vielleicht| noch)*`
  ),
  release: anywhere('du (?:brauchst|musst) (?:doch )?nicht mehr; hat sich erledigt'),
  aside: pattern(',? (?:weil|denn|sonst) |, (?:aber|das ist|da) '),
  pointer: anywhere(
    '^das(?= \\p{L}+ (?:wir|ich)); das$; (?:ich|du|wir) (?:das|es|da)(?! \\p{L}{5}); ihn; ihm; ihnen; da(?:rum|rüber|von|mit|für)'
  ),
  lightWords:
    wordList(`okay klar prima super passt einverstanden beschlossen abgemacht idee danke bitte problem
    kümmere kümmerst mach mache machst übernehme übernimmst erledigt bleibt offen nächste nächsten woche monat heute morgen
    abend mal sitzung besprechen reden vertagen besser frage ahnung weiß gern gerne nehmen verschieben lieber`),
  units: 'minute stunde tag woche monat jahr hälfte prozent euro punkt uhr',
  dropped: [
    pattern(
      '(?<!\\p{L})(?:statt|anstatt|(?:doch|also|dann) (?:nicht|keine?n?)|(?:^|, )nicht|vergesst|vergiss|vergessen wir|streichen wir) (?<dropped>[^,.;?]+?)(?=[,.;?]|$| (?:sondern|wir|dann) )'
    ),
    pattern(
      '(?<dropped>(?:\\p{L}+ )?\\p{L}+) (?:ist )?(?:gestrichen|vom tisch|hinfällig|gestorben|fällt (?:aus|flach|weg)|geht nicht)'
    ),
  ],
  addressed: [
    pattern(`(?:^|, )${NAME},? ${ASKS}(?!\\p{L})`),
    pattern(`(?:^|, )${NAME}, `),
    pattern(`, ${NAME}[.?!]*$`),
  ],
  doer: [
    pattern(`^(?:dann|also|morgen) ${ERRAND}t ${NAME}(?= )`),
    pattern(
      `(?:^das (?:übernimmt|macht|erledigt)|(?:darum|^um .+) kümmert sich) ${NAME}(?=[.,]| bis )`
    ),
    pattern(
      `(?:^|, | und )${NAME}(?: und (?<partner>\\p{L}+))? (?:wird|werden) (?!.*ge\\p{L}+t[.,])`
    ),
    pattern(
      `(?:^|, | und )${NAME}(?: und (?<partner>\\p{L}+))?(?= \\p{L}*${ERRAND}(?:t|e?n) (?!wir|es ))`
    ),
  ],
  thanked: pattern(`(?:danke(?: dir| schön)?|vielen dank|ein schatz),? ${NAME}(?=[,.!]|$)`),
  notNames: wordList(
    'achtung vorsicht sorry puh tja äh nee leute mensch chef schatz moment mist entschuldigung übrigens okay kinder jungs'
  ),
  purpose:
    anywhere(`(?:heute geht es|es geht heute) (?:\\S+ )?(?:um|darum); ziel (?:der sitzung|des treffens|heute) ist; wir sind (?:heute )?hier,? um
    wir (?:wollen|müssen) heute`),
  title: pattern(
    '^(?:kurze[sr]? )?(?<title>\\p{L}+(?:besprechung|sitzung|versammlung|treffen))[,.]'
  ),
  covered: 'Themen: %.',
}
