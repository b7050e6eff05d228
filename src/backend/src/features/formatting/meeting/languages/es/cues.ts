import { anyOf, anywhere, type Cues } from '../language'

export const CLITIC = '(?:(?:se|me|te|os|nos|lo|la|los|las|le|les) )'

/** Stems of the verbs of everyday tasks. */
export const ERRAND =
  anyOf(`llam; mand; env[ií]; escrib; avis; p[ie]d; compr; mir; revis; prepar; reserv
  habl; pregunt; encarg; ocup; busc; llev; tra(?:ig|e)?; pon(?:g|dr)?; ha[gcr]; pas; confirm; actualiz; cambi
  arregl; imprim; redact; organiz; contact; compr(?:ue|o)b; reco[gj]; pag; sac; c(?:ue|o)lg`)

export const cues: Cues = {
  yes: anywhere('sí; claro; por supuesto; desde luego; exacto; eso es; totalmente; efectivamente'),
  okay: anywhere(
    'vale; venga; ^bueno; ^bien; ^muy bien; ^perfecto; ^genial; ok; dale; ^sale; ándale; órale; ^listo; hala'
  ),
  no: anywhere('^no; no$; qué va; ^ni'),
  so: anywhere('^pues; entonces; así que; en ese caso; por tanto; o sea'),
  but: anywhere('^pero; aunque; sin embargo; ^es que; el problema'),
  wait: anywhere(`esper(?:a|ad|en); un momento; perdon(?:a|ad|en); perdón; oye; acab(?:o|an|a) de; volviendo
    pensándolo`),
  backTo: anywhere('^volviendo (?:a|al)'),
  thanks: anywhere('gracias; eres un sol; te lo agradezco'),
  praise:
    anywhere(`me parece (?:muy )?(?:bien|perfecto|genial|justo); buena idea; de acuerdo; por mí; me gusta
    me vale; tiene sentido; (?:mucho )?mejor$; así sí; yo también; lo mismo; estupendo; ^(?:perfecto|genial)$`),
  ratify:
    anywhere(`aprobad[oa]; se aprueba; decidido; acordado; hecho$; unanimidad; mayoría; adelante; hagámoslo
    (?:lo hacemos|queda|quedamos) así; no se hable más; cerrado`),
  adopt: anywhere(
    'adelante; hagámoslo; buena idea; lo hacemos así; aprobad[oa]; se aprueba; probemos'
  ),
  concede: anywhere('es verdad; (?:tienes|tenés|tiene|llevas) razón; ^cierto; eso sí$; ^ya$'),
  defeated: anywhere('(?:queda|es) rechazad[oa]; se rechaza; no (?:se aprueba|sale adelante)'),
  poll: anywhere(
    'a favor; en contra; estamos (?:todos|de acuerdo); alguna objeción; os parece; les parece; votamos'
  ),
  settled:
    anywhere(`(?:hemos|queda|está) (?:decidido|acordado); decidimos; acordamos; quedamos en; nos quedamos con
    vamos con; la decisión; optamos por; tiramos`),
  declared: anywhere(
    '(?<!no )(?<!no se )(?:(?:hemos|se ha|junta ha|comité ha|consejo ha) (?:decidido|acordado|aprobado)|decidimos|acordamos|(?:se|junta|comité|consejo) (?:decidió|acordó|aprobó)) (?!cuando)\\S+'
  ),
  recalled: anywhere('(?:pasad[oa]|última|anterior) .*(?:decidimos|acordamos)(?!.* pero )'),
  plan: anywhere(
    `vamos a; (?!ten|est|hem|pod|som|sab)\\S+(?<!í|áb)(?:amos|emos|imos); ^se \\S+[ae]n?; será`
  ),
  rule: anywhere(
    'a partir de; desde (?:hoy|mañana|el|ahora); en adelante; solo; máximo; se acab\\S+; nada de; cada'
  ),
  change: anywhere(
    `se (?:queda|mantiene)n?; (?:cambi|quit|dej|sub|baj|pas|cerr|manten|elimin|retras|adelant)\\S+; fuera`
  ),
  keep: anywhere(
    'se (?:queda|mantiene)n?; s(?:iguen?|eguimos); mantenemos; como (?:está|estaba|siempre)'
  ),
  suggest:
    anywhere(`propongo; propuesta; sugiero; y si; qué tal si; por qué no; podríamos; deberíamos; se podría
    podemos; \\S+ríamos; lo mejor (?:es|sería); convendría`),
  opinion: anywhere('creo que; yo (?:\\S+ ){0,2}\\S+ría; pienso; para mí; me gustaría; prefiero'),
  hedge: anywhere('quizás?; a lo mejor; tal vez; igual; algún día; puede que'),
  filler: anywhere('o sea; en plan; digamos; no sé qué; o algo; como que; sabes'),
  reject:
    anywhere(`ni (?:hablar|de broma|loco|loca|pensarlo); mejor no; no lo veo; de ninguna manera; qué va; descart\\S+
    olvídalo; déjalo; no he dicho nada; tontería; en contra; no me (?:convence|gusta|parece); rechaz\\S+; que no$
    no (?:merece|vale) la pena; lo retiro; era (?:solo )?una idea; pues (?:no|nada)$`),
  drawback: anywhere(
    'demasiad\\S+; car[oa]s?; carísim\\S+; no (?:hay|tenemos|podemos|da|cabe|llega); mil; nadie; nunca; \\S+ría(?:mos|n)?'
  ),
  instead:
    anywhere(`en (?:vez|lugar) de; mejor \\S+; al final; que sean?; cambio de planes; lo (?:cambiamos|pasamos|dejamos en)
    nada de; rectifico; pensándolo`),
  cancel: anywhere(
    'olvid\\S+; nada de; se (?:cancela|anula|cae); ya no; no (?:puede ser|sirve|va a poder); descartad[oa]; marcha atrás'
  ),
  you: anywhere('tú; vos; usted; te; tus?'),
  request:
    anywhere(`puedes; podrías; podéis; puede usted; por favor; te (?:encargo|pido|encargas|ocupas|importa|toca); necesito que
    ${ERRAND}[ae]s; tú; encárgate; ocúpate; le pido`),
  need: anywhere(
    '(?:hay|habrá|habría) que; hace falta; necesit\\S+; (?:tenemos|tiene|tienen) que; falta'
  ),
  someone: anywhere('alguien; voluntarios?; quién (?:se|puede|lo|la|va)'),
  promise: anywhere(
    `voy a; me (?:encargo|ocupo|pongo|comprometo); ${ERRAND}o; \\S+ré; yo ${CLITIC}*\\S+o; \\S+o yo; puedo`
  ),
  future: anywhere(
    'van? a \\S+r; \\S+rán?; se (?:encarga|ocupa)n?; se (?:ha )?(?:comprometi|ofreci)\\S+ a; quedó en'
  ),
  errand: anywhere(`${ERRAND}(?:o|[ae]s?|[aei]r\\S*|é|án?)`),
  arrival: anywhere('(?:vendr|llegar|entregar)án?; van? a (?:venir|llegar|entregar)'),
  willing:
    anywhere(`me (?:encargo|ocupo); sin problema; cuenta con; ahora mismo; lo hago; déjamelo; sin falta; ^hecho
    hacerlo yo; encantad[oa]; con gusto; apuntado`),
  unable: anywhere(
    'no (?:puedo|podré|llego|me da|tengo|voy a); imposible; es que; estoy (?:de|fuera|liad[oa]); me voy; prefiero no'
  ),
  question: anywhere(
    'qué; quién(?:es)?; cuándo; dónde; cómo; cuánt\\S+; cuál; o no; alguien sabe; la duda'
  ),
  unknown:
    anywhere(`no (?:lo |se )?(?:sé|sabe|sabemos|sabría|sabremos); ni idea; nadie (?:lo )?sabe; depende; a saber; en el aire
    no está (?:claro|decidido|confirmado); (?:todavía|aún) no; no (?:me |nos )?han? (?:dicho|contestado|respondido|confirmado)
    buena pregunta; ya veremos; está por ver; sin (?:resolver|confirmar|respuesta|saber); abiert[oa]`),
  postpone:
    anywhere(`pendiente; aplaz\\S+; pospon\\S+; aparc(?:amos|ado); (?:dejamos|dejémoslo|dejarlo|queda) (?:\\S+ )?para; retom\\S+
    lo (?:vemos|veremos|hablamos|hablaremos|tratamos|decidimos|decidiremos|pensamos|miramos); volve(?:mos|remos) a; hoy no`),
  later: anywhere(
    'próxim[oa]; que viene; otro (?:día|momento); más adelante; hasta; cuando; de momento; por ahora; todavía; después de'
  ),
  recap: anywhere('resum\\S+; recapitul\\S+; repas\\S+; total'),
  topic: anywhere('siguiente; punto; otra cosa; por último; pasamos a; algo más; por cierto'),
  chairing:
    anywhere(`me (?:oís|oyen|escuchan|veis); pantalla; diapositiva; empez(?:amos|ando); buenos días; buenas; orden del día
    la sesión; hasta luego; adiós; café; la puerta; os cuento`),
  agenda: anywhere('pasamos al?; vamos a (?:ver|hablar|repasar); (?:la|esta) (?:reunión|sesión)'),
  inTheRoom: anywhere(
    'me (?:oís|oyes|oyen|escuchas|escuchan); (?:contarnos|nos cuentas|explicarnos); compartir (?:la )?pantalla; repetir'
  ),
  condition: anywhere(
    '^si; \\S+(?:ara|iera|áramos|iéramos)n?(?<!para|cara); a menos que; ojalá; habr(?:ía|íamos) \\S+do'
  ),
  proviso: anywhere('^si'),
  hearsay: anywhere('dijo; dijeron; dicen?; según; ha dicho; por lo visto'),
  past: anywhere(
    'pasad[oa]; ayer; hace \\S+ (?:días|meses|años); ya (?:está|he); (?:he|ha|han) \\S+do; \\S+(?:ó|aron|ieron|aba); fue; era'
  ),
}
