import { anyOf, anywhere, type Cues } from '../language'

/** Stems of the verbs of everyday tasks. */
export const ERRAND =
  anyOf(`ruf; schick; send; schreib; bestell; kauf; besorg; schau; prüf; bereite?; buch; reservier
  rede?; spr[ei]ch; frag; kümmer; such; bring; hol; mach; übern(?:ehm|imm); n(?:ehm|imm); klär; sag; melde?; informier
  organisier; erstell; druck; häng; hak; erledig; stell; tr[aä]g; setz; g[ei]b; f[aä]hr; leg; richte?`)

export const cues: Cues = {
  yes: anywhere(
    '^ja; ja$; jawohl; klar; genau; natürlich; sicher; auf jeden fall; stimmt; unbedingt'
  ),
  okay: anywhere(
    'okay; ok; ^gut; na gut; alles klar; in ordnung; ^prima; ^super; ^schön; ^perfekt'
  ),
  no: anywhere('nein; nee; ^nicht; ^keine?; nicht$'),
  so: anywhere('^also; ^dann; ^damit; in dem fall; das heißt'),
  but: anywhere('aber; allerdings; wobei; das problem'),
  wait: anywhere(
    'moment; warte[t]?; halt$; stopp; entschuldig\\S+; mist; gerade; noch ?mal zu\\S*; zurück zu\\S*'
  ),
  backTo: anywhere('^(?:noch ?mal )?zurück zu[mr]?; ^noch ?mal zu[mr]?'),
  thanks: anywhere('danke; dank; ein schatz'),
  praise:
    anywhere(`passt; gute idee; einverstanden; (?:klingt|finde ich|find ich) (?:\\S+ )?(?:gut|vernünftig|richtig); auch so; ich auch
    von mir aus; meinetwegen; (?:bin|ich) dafür; (?:viel )?besser$; sinnvoll; macht sinn; ^(?:prima|super|perfekt)$`),
  ratify:
    anywhere(`beschlossen; abgemacht; angenommen; einstimmig; entschieden$; genehmigt; (?:so )?machen wir (?:das|es|so)
    dabei bleibt es; steht$; gebongt`),
  adopt: anywhere(
    'gute idee; (?:so )?machen wir (?:das|es|so); angenommen; genehmigt; probieren wir'
  ),
  concede: anywhere(
    'stimmt(?: auch)?$; (?:hast|haben|hat) (?:\\S+ )?recht; auch wieder wahr; schon gut'
  ),
  defeated: anywhere('abgelehnt; keine mehrheit; nicht angenommen'),
  poll: anywhere(
    'wer ist dafür; jemand (?:\\S+ )?dagegen; einwände; gegenstimmen; alle (?:einverstanden|dafür); handzeichen'
  ),
  settled:
    anywhere(`haben (?:\\S+ ){0,2}(?:beschlossen|entschieden|geeinigt|vereinbart); (?:bleibt es|es bleibt|bleiben wir|wir bleiben) bei\\S*
    wir nehmen; nehmen wir; die entscheidung; steht fest; halten wir fest`),
  declared: anywhere(
    '(?:wir haben|haben wir|es wurde|(?:vorstand|rat|versammlung) hat)(?!.* noch nicht) .*(?:beschlossen|entschieden|geeinigt|vereinbart|genehmigt)'
  ),
  recalled: anywhere('letzte[nsr]? .*(?:beschlossen|entschieden|vereinbart)(?!.* aber )'),
  plan: anywhere(`wir (?!haben|hatten|könnten|sollten|waren|müssen|können)\\S+en; (?!haben|hatten|könnten|sollten|waren|können)\\S+en wir
    lasst? uns; (?:wird|werden) (?:\\S+ ){0,5}\\S*ge\\S+`),
  rule: anywhere(
    'ab (?:sofort|jetzt|heute|morgen|\\S+tag|mittwoch|nächste\\S*|dem); künftig; in zukunft; nur noch; höchstens; maximal; mehr$; jede[rs]?'
  ),
  change: anywhere(
    'bleib(?:t|en); (?:behalt|verschieb|streich|erhöh|senk|wechsel|schließ|änder|verleg|tausch)\\S+; weg; raus; gestrichen'
  ),
  keep: anywhere('bleib(?:t|en); behalten; wie (?:bisher|gehabt|immer); beim alten'),
  suggest:
    anywhere(`schlage? (?:\\S+ )?vor; vorschlag; antrag; beantrage; wie wäre?; was wäre wenn; warum (?:\\S+ ){0,2}nicht; was haltet ihr
    (?:wir|man) (?:könnten?|sollten?); (?:könnten?|sollten?|sollen|können|wollen) (?:wir|man); am besten; könnten`),
  opinion: anywhere(
    'ich (?:finde|denke|glaube|meine|würde|wäre); (?:würde|wäre|finde|denke) ich; meiner meinung'
  ),
  hedge: anywhere('vielleicht; eventuell; irgendwann; womöglich; wahrscheinlich'),
  filler: anywhere('irgendwie; sozusagen; quasi; oder so; ich meine; weißt du; halt so'),
  reject:
    anywhere(`auf keinen fall; bloß nicht; lieber nicht; nicht in ?frage; vergiss es; (?:lassen wir|wir lassen) das; das lassen wir
    abgelehnt; halte ich nichts; (?:bin|ich) dagegen; (?:blöde|schlechte|nur eine|nur so eine) idee; ohne mich; also nein; lohnt (?:sich )?nicht
    quatsch; ziehe (?:\\S+ ){0,2}zurück; dann (?:eben |halt )?nicht$`),
  drawback: anywhere(
    'zu (?:teuer|viel|riskant|spät|klein|groß|weit|wenig|lang); kein(?:e|en)? (?:geld|platz|zeit|budget); \\S*tausend; nie; niemand; keiner; würden?'
  ),
  instead: anywhere(
    'statt(?= \\S); stattdessen; anstatt; doch (?:lieber|nicht|\\S+); lieber; eben; sondern; planänderung; verschieben wir; ^nicht \\S+'
  ),
  cancel: anywhere(
    'verge?[i]?ss\\S*; doch (?:nicht|kein\\S*); gestrichen; vom tisch; hinfällig; fällt (?:\\S+ )?(?:aus|flach|weg); geht (?:\\S+ )?nicht; kommando zurück; gestorben'
  ),
  you: anywhere('du; dich; dir; dein\\S*'),
  request:
    anywhere(`(?:kannst|könntest|würdest|magst|willst) du; (?:können|könnten|würden) sie; könnt ihr; bitte; \\S+st du
    du (?:müsstest|musst|${ERRAND}st)`),
  need: anywhere('muss; müssen; müssten?; brauch(?:en|t); fehlt; fehlen'),
  someone: anywhere('jemand; einer; freiwillige; wer (?:kümmert|macht|kann|übernimmt)'),
  promise: anywhere(`ich (?:werde|kann|${ERRAND}e?); (?:werde|kann|${ERRAND}e?) ich`),
  future: anywhere(
    `wird; kümmert sich; übernimmt; hat (?:angeboten|zugesagt); ^\\S+ ${ERRAND}t; zuständig`
  ),
  errand: anywhere(`\\S*${ERRAND}(?:e|st|t|e?n)`),
  arrival: anywhere('liefer[tn]; kommt (?:am|morgen)'),
  willing:
    anywhere(`mache? ich; ich mache? (?:das|es); wird (?:erledigt|gemacht); geht klar; kein (?:problem|thema|ding); gerne?; übernehme?
    kümmere? (?:ich )?mich; kann ich (?:machen|übernehmen); kriege? ich hin; notiert`),
  unable: anywhere(
    '(?:schaffe?|kann) ich (?:\\S+ ){0,2}nicht; ich (?:kann|schaffe?) (?:\\S+ ){0,3}nicht; keine zeit; im urlaub; leider; (?:bin ich|ich bin) (?:\\S+ ){0,3}(?:weg|unterwegs|nicht da); lieber nicht'
  ),
  question: anywhere(
    '^(?:wer|was|wann|wo|wie|warum|wieso|welche\\S*|woher|wohin); ob; oder nicht; weiß jemand; die frage; eigentlich; ^(?:ist|sind|haben|hat|gibt|dürfen|brauchen|kommt|kommen)'
  ),
  unknown:
    anywhere(`(?:weiß|wissen) (?:\\S+ ){0,3}(?:nicht|keiner|niemand|erst); keine ahnung; wer weiß; unklar; offen; hängt (?:\\S+ ){1,4}ab; kommt (?:\\S+ ){1,4}an
    noch (?:nicht|keine?|nichts); gute frage; mal sehen; in den sternen; schwer zu sagen; (?:keiner|niemand|nicht) sagen; rätsel`),
  postpone:
    anywhere(`vertag\\S+; zurückgestellt; stellen wir (?:\\S+ ){0,3}zurück; (?:besprechen|klären|entscheiden|reden|sprechen|schauen|sehen) wir
    andermal; (?:darauf|drauf) zurück; heute nicht; tagesordnung; (?:kann|muss) warten; (?:drüber|darüber) (?:schlafen|reden); schieben wir; abwarten`),
  later: anywhere(
    'nächste[nrs]?; später; erst ?mal; vorerst; bis; wenn wir; sobald; immer noch; nach de[mrn]'
  ),
  recap: anywhere('zusammengefasst; fasse (?:\\S+ ){0,2}zusammen; zusammenfassung; noch ?mal kurz'),
  topic: anywhere(
    'nächster punkt; punkt; noch (?:was|etwas|eine sache); zuletzt; kommen wir zu\\S*; übrigens; sonstiges'
  ),
  chairing: anywhere(
    '(?:hört|seht) ihr; mich hören; bildschirm; folie; fangen wir (?:\\S+ )?an; legen wir (?:\\S+ )?los; guten (?:morgen|abend|tag); die sitzung; tschüss; kaffee; die tür; ich erzähle'
  ),
  agenda: anywhere('kommen wir zu\\S*; (?:die|der|diese[r]?) (?:sitzung|besprechung); durchgehen'),
  inTheRoom: anywhere(
    'mich hören; uns (?:kurz )?(?:sagen|erzählen|erklären); bildschirm teilen; wiederholen'
  ),
  condition: anywhere('^wenn; ^falls; hätten?; wären?; sonst'),
  proviso: anywhere('^wenn; ^falls'),
  hearsay: anywhere('gesagt; sagt; meinte?; laut; angeblich'),
  past: anywhere(
    'letzte[nsm]?; gestern; schon; war(?:en)?; hatten?; (?:habe?|hat|haben|ist) (?:\\S+ ){0,6}\\S*ge\\S+(?:t|en)'
  ),
}
