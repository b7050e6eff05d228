import type { LectureLanguage } from '../cues'

const DISCUSS = `(vamos|voy|quiero|quería) (a )?(hablar( \\p{L}+)? (de|del|sobre)|ver|estudiar|
  tratar|explicar|empezar (con|por)) | hablaremos (de|del|sobre) | veremos | estudiaremos |
  trataremos | abordamos`

export const es: LectureLanguage = {
  nouns: 'afterArticle',
  closingHeading: 'Resumen',
  overview: 'Temas: %.',

  leadIn: `y | pero | entonces | bueno | pues( bien)? | vale(?=,) | bien(?=,) |
    ahora( bien)?(?! que) | así que | o sea( que)? | es decir | además(?! de) | de hecho |
    por cierto | por supuesto | básicamente | en realidad | sin embargo | en resumen |
    en otras palabras | por último | del mismo modo(?=,) |
    (recuerda|recordad|recuerden?|fíjate|fijaos|fíjense|observa|observen?|resulta)( en)?( que|
    (?=,)) | (a ver|venga|mirad|miren|primero|segundo|en (primer|segundo|tercer) lugar)(?=,) |
    ojo,? que`,
  tail: '(?<=, )¿?(vale|no|verdad|de acuerdo|sí)(?=\\?)',
  padding: 'básicamente',
  looseJoint: 'y | pero | así que',
  contrast: 'pero | sin embargo',
  condition: 'si | cuando | aunque | supongamos | imagina | digamos | mientras | dijo | creía',

  leaning: `esto | eso | [eé]st?[ea]s? | [eé]st?os | ell[oa]s? | él | sus? | aquí | ahí | porque |
    o | lo (cual|mismo) | así | luego | es(?! (importante|posible|necesario)) | son |
    por (eso|lo tanto|tanto) | (en|para|con|de) (est[eoa]|es[eoa]) | allí`,
  sequel: 'esto | eso | a (esto|eso) | porque | lo cual | es | son',
  counterpart:
    '(y )?(el otro|la otra|el segundo|la segunda|el tercero|la tercera) (es|fue) | en cambio',
  pronoun: 'esto | eso | ell[oa]s? | él',
  subordinate: 'si | cuando | aunque',
  pointing: 'aquí | ahí | esto | eso | est[ea]s? | estos | es[ea]s? | esos',
  speaker: 'yo | me | mis? | he | voy | quiero | tengo | estoy',
  audience: 'tú | te | tus? | ustede?s? | os | nuestr[oa]s? | tenemos | tienes',
  stagecraft: `vamos a | voy a | veremos | hablaremos | veamos | v[ií]deos? | diapositivas? |
    (esta|próxima|última) clase | hoy | gracias | hola | bienvenid[oa]s | buenos días |
    más adelante | en un momento | alguna (pregunta|duda)`,
  hedge: 'quizás? | tal vez | a lo mejor | creo | supongo | no sé',
  chatter: 'cosas? | bueno | vale | o sea | un poco | pues | digamos',
  illustration:
    'por ejemplo | supongamos | imagin(a|en?|emos|ad) | consider(a|en?|emos) | en este caso',
  correction: `no, (perdón|esperad?|esperen) | (quería|quise) decir | me he equivocado |
    me equivoqué | miento(?=,) | corrijo`,
  apology: `perdón(?! por) | perdonad | digo(?=,) | mejor dicho |
    (?<=^|[.!] )no(?=,)`,
  belief: `(mucha gente|muchos|la gente|todo el mundo)( \\p{L}+){0,2} (creen?|piensan?) |
    se (creía|pensaba|suele (creer|pensar|decir)) | (podríais|podrían|podríamos) pensar |
    (habréis|habrán|han|habéis) oído`,
  myth: '(hay|existe|otro|primer) (un )?(mito|error (muy )?(común|típico|frecuente))(?![^.]* que )',
  denial: `((eso|esto) )?(no es (verdad|cierto|así)|es( \\p{L}+mente)? (falso|mentira|
    un mito))(?! que) | (?<=^|[.?!,] )(pues no|falso|para nada|nada de eso)(?=[.!,]) | (es|justo)
    al revés | (todo lo|al) contrario | eso [^.]{0,50}y es (falso|mentira)`,
  asksAssent: 'de acuerdo | es (eso )?(verdad|cierto)',

  definition: `(es|son) (una?|el|la|los|las|lo que) | se (llama|denomina|define|conoce como)n? |
    llamamos | significa | consiste en | se refiere a | mide | representa |
    (dice|establece|afirma) que`,
  reason: `porque | ya que | debido a | por lo tanto | por eso | depende | provoca | permite |
    produce | mientras que | a diferencia de`,
  emphasis:
    'importante | clave | fundamental | esencial | principal | recordad | recuerd(a|en) | en resumen',
  advice: 'hay que | deben? | conviene | es mejor | cuidado',
  generality: `siempre | nunca | normalmente | en general | suelen? | cada | cualquier | ley |
    teorema | principio`,
  measure: `\\d+(?= ?%) | por ciento | millones | grados | siglo |
    \\d+ (años|veces|horas|minutos|\\p{L}*metros)`,

  opener: 'ahora | bueno | bien | a continuación | por último | otr[oa] | en segundo lugar',
  transition: `${DISCUSS} | pas(e|a)mos( ahora)? al? | hablemos (de|del|sobre) | veamos |
    nos lleva al? | (siguiente|segundo|último) (tema|punto) |
    (vamos|seguimos|empecemos|empezamos)( ahora)? (con|por)`,
  aim: `${DISCUSS} | tema de hoy es | clase (sobre|trata de) |
    hoy (toca|vemos|empezamos con|hablamos de) |
    hoy nos toca`,
  today: 'hoy | esta (clase|sesión|semana)',
  noTopic: '(nuevo|otro) (tema|capítulo)',
  digression: 'porque | que | pero | hoy | ahora | y (luego|después)',
  asks: 'qué | por qué | cómo',
  conclusion: `en resumen | en conclusión | resumiendo | para resumir | lo más importante |
    la idea (principal|clave)`,

  defines: 'se definen? como | significa(?! que) | consisten? en | se refieren? a | es(?= cuando )',
  copula: 'es | son | era | eran | fue | fueron | se (llama|denomina)n?',
  remark: `(el|la|los|las|una?) (mayor|mejor|peor|primer[oa]?|últim[oa]|únic[oa]|mism[oa]|poco|
    buen[oa]?|gran|\\p{L}+ más)`,
  introduces: '(se entiende|entendemos) por | llamamos | se (llama|denomina) | definimos',
  explains: 'al?( (la|los|las))? | como | el | la | una?',
  asksMeaning: 'qué (es|son|significa)',
  givesMeaning: '(es|son)(?= (una?|el|la|los|las) )',
  names: `(l[oae]s? )?llamamos | reciben? el nombre de | hablamos de(?<=, hablamos de) |
    se( les?)? (llama|denomina)n? | se( les?)? conocen? como | llamamos | (llamad|denominad)[oa]s? |
    conocid[oa]s? como`,
  identifies: '(es|son) (el|la|los|las|su)',
  glosses: 'que (es|son)(?= (una?|el|la|los|las) ) | es decir',
  article: 'el | la | los | las | un | una | unos | unas | al',
  link: 'de | del',
  vague: `(ejemplo|idea|caso|manera|forma|modo|tipo|parte|punto|momento|pregunta|respuesta|problema|
    tema|clase|v[ií]deo|día|año|semana|lugar|lado|hecho|sentido|persona|paso|número|cantidad|
    resultado|nuev[oa]|primer[oa]?|segund[oa]|últim[oa]|ciert[oa]|diferente|distint[oa]|importante|
    grande?|pequeñ[oa]|posible|siguiente)s? | gente | hoy | gran | cuenta | realidad | especie |
    par | hacer | hace | decir | ver | hablar`,

  assignment: `(de|como) (tarea|deberes) |
    (entra|cae|sale|saldrá|caerá|entrará|estará|entrar|caer|salir)n? en el (examen|parcial) |
    para el (examen|parcial) | pregunta de examen |
    (le(e|ed|an|er)|repas(a|ad|en|ar)|haced|hagan|hacer|resolved|resuelvan)
    (\\p{L}+ ){0,2}(capítulos?|páginas|ejercicios|temas?) (\\d+|del?|uno|dos|tres|cuatro|cinco|seis|
    siete|ocho|nueve|diez) | para la (próxima (clase|semana)|semana que viene),?
    (le\\p{L}+|haced|hagan|traed|traigan|quiero que|ten(éis|emos) que|tienen que) |
    (entra|cae|sale|caerá|entrará)n? (seguro|siempre|fijo) en el (examen|parcial) |
    en el (examen|parcial) (os|les|te) |
    (hacéis|leéis|estudiad|estudien) (\\p{L}+ ){0,2}(capítulos?|páginas|ejercicios|temas?)`,
  coursework: `tareas? | deberes | examen | parcial | hoja de (ejercicios|problemas) | ensayo |
    informe | el trabajo | control | prueba`,
  due: 'para (el (lunes|martes|miércoles|jueves|viernes)|mañana|la próxima \\p{L}+)',
  task: `leed | lean | haced | hagan | traed | traigan | repasad | repasen | escribid | escriban |
    preparad | preparen | terminad | terminen`,
  material: 'capítulos? | páginas? | ejercicios? | artículos? | lecturas? | pregunt\\p{L}+',
  deadline: `entreg\\p{L}+ | fecha límite | plazo | lunes | martes | miércoles | jueves | viernes |
    próxima semana | semana que viene | mañana | próxima clase`,
  request: '(quiero|necesito) que',
  demand: `(tenéis|tienen) que | no hace falta |
    me (traen|traéis|hacen|hacéis|leen|leéis|entregan) | voy a (preguntar|pedir) | por favor |
    no (olviden|olvidéis)`,
  examinedThing: '(esto|eso)( \\p{L}+){1,4} en el (examen|parcial)',
}
