import type { LectureLanguage } from '../cues'

const DISCUSS = `(sprechen|reden) wir( \\p{L}+){0,2} über |
  wir (sprechen|reden)( \\p{L}+){0,2} über | geht es( \\p{L}+){0,2} um |
  (beschäftigen|befassen) wir uns( \\p{L}+){0,2} mit | (schauen|sehen) wir uns |
  (behandeln|besprechen) wir`

export const de: LectureLanguage = {
  nouns: 'capitalised',
  inflects: true,
  closingHeading: 'Zusammenfassung',
  overview: 'Themen: %.',

  // An adverb without a comma holds the place before the verb, so the sentence needs it.
  leadIn: `und(?! zwar) | aber | okay | also(?=,| (der|die|das|ein|eine|wir|man|wenn|es) ) |
    (so|gut|ja|nun|genau|übrigens|wie gesagt|mit anderen worten|kurz gesagt|zusammengefasst|merken
    sie sich)(?=[,:])`,
  tail: '(?<=, )(oder|ja|ne|okay|nicht wahr)(?=\\?)',
  padding: 'halt | quasi | sozusagen',
  looseJoint: 'und | aber',
  contrast: 'aber | jedoch | allerdings',
  condition: 'wenn | falls | obwohl | angenommen | während | dass | sagte | glaubte',

  leaning: `das(?= (ist|sind|war|heißt|bedeutet|nennt|kann|wird|hat|macht|führt|gilt|liegt|wäre) ) |
    dies(e[mnrs]?)? | es(?! gibt) | er | sie | hier |
    da(s heißt|bei|durch|für|her|mit|nach|nn|rum|von|zu)? | deshalb | weil | denn | oder | so |
    also | (in|mit|für|bei|auf) diese[mnrs]? | genau das`,
  sequel:
    'das(?= (ist|sind|heißt|bedeutet|nennt|kommt|wird) ) | dies | es | sie | er | weil | denn',
  counterpart: '(und )?(d(er|ie|as) (andere|zweite|dritte) (ist|war)|zweitens|drittens)',
  pronoun: 'es | er | sie | dies',
  subordinate: 'wenn | falls | obwohl',
  pointing: 'hier | dort | dies(e[mnrs]?)?',
  speaker: 'ich | mir | mich | mein(e[mnrs]?)?',
  audience: 'du | dir | dich | ihr | euch | wir | uns(er(e[mnrs]?)?)?',
  stagecraft: `wir werden | werden wir | ich (werde|möchte) | (werde|möchte) ich |
    (schauen|sehen|kommen) wir | videos? | folien? | vorlesung | heute | danke | hallo |
    willkommen | guten morgen | (letzte|nächste)s mal | noch fragen`,
  hedge:
    'vielleicht | wahrscheinlich | vermutlich | (glaube|denke) ich | ich (glaube|denke) | irgendwie',
  chatter: 'dinge? | sachen? | halt | mal | bisschen | ja | okay',
  illustration: `zum beispiel | beispielsweise | angenommen | stell(en sie sich|t euch| dir) |
    nehmen wir | in diesem fall`,
  correction:
    'nein, (moment|quatsch|entschuldigung) | ich meinte | ich habe mich versprochen | quatsch(?=,)',
  apology: `(entschuldigung|pardon|sorry|verzeihung)(?=,) | besser gesagt |
    (?<=^|[.!] )nein(?=,)`,
  belief: `(viele|die meisten|manche)( \\p{L}+){0,2} (glauben|denken|meinen) |
    (glauben|denken|meinen) (viele|die meisten) | man (könnte (meinen|denken)|dachte|glaubte) |
    (dachte|glaubte) man`,
  myth: '(ein|einen|der nächste)( \\p{L}+){0,2} (irrtum|mythos|denkfehler)(?![^.]* (dass|ist) )',
  denial: `(das )?stimmt( aber| so| leider| einfach){0,2} nicht |
    das ist( \\p{L}+){0,2} (falsch|ein (mythos|irrtum)|unsinn|quatsch|nicht (richtig|wahr|so|
    der fall))(?=[.!,]) | (?<=^|[.?!] )(falsch|von wegen|eben nicht)(?=[.!]) | im gegenteil | (es
    ist )?genau (umgekehrt|andersherum)`,
  asksAssent: 'stimmt das',

  definition: `(ist|sind) (eine?|der|die|das) | nennt | nennen | genannt | bezeichnet | definiert |
    bedeutet | versteht man | besteht aus | beschreibt | misst | besagt | gibt an`,
  reason: `weil | denn | deshalb | daher | aufgrund | hängt | führt zu | bewirkt | ermöglicht |
    während | im gegensatz`,
  emphasis: `wichtig\\p{L}* | entscheidend\\p{L}* | zentral\\p{L}* | grundlegend\\p{L}* | merken |
    zusammengefasst`,
  advice: 'muss | müssen | sollten? | darf | vorsicht',
  generality:
    'immer | nie | niemals | meist(ens)? | in der regel | jede[mnrs]? | gesetz | satz | prinzip',
  measure: `\\d+(?= ?%) | prozent | milli(onen|arden) | jahrhundert |
    \\d+ (grad|jahren?|stunden|minuten|\\p{L}*meter)`,

  opener: 'so | gut | jetzt | nun | als nächstes | schließlich | zweitens | eine? weitere[rs]?',
  transition: `${DISCUSS} | kommen wir( \\p{L}+){0,2} zu[mr]? | (bringt|führt) uns zu[mr]? |
    nächste[ns]? (thema|punkt) | (jetzt|nun|weiter) zu[mr]?( thema)? | (fangen|beginnen) wir mit |
    widmen wir uns`,
  aim: `${DISCUSS} | thema( heute)? ist | vorlesung (über|zu[mr]?)`,
  today: 'heute | heutigen?',
  asks: 'warum | wie | was',
  conclusion:
    'zusammenfassend | zusammengefasst | fazit | kurz gesagt | das wichtigste | kernaussage',

  defines: '(ist|sind) definiert als | bedeutet | bezeichnet(?! man) | besagt',
  copula: 'ist | sind | war | waren',
  remark:
    '(der|die|das|eine?) (\\p{L}+ste[nr]?|erste|letzte|einzige|gleiche|bisschen|sehr|gute[rs]?)',
  introduces: `unter | als |
    mit`,
  explains: `(versteht|bezeichnet) man | (verstehen|bezeichnen) wir |
    meint man | meinen wir`,
  asksMeaning: 'was (ist|sind|bedeutet|heißt)( eigentlich| denn| nun| also)?',
  givesMeaning: 'das (ist|sind)(?= (eine?|der|die|das) )',
  names: `(nennt man|nennen wir|man nennt|wir nennen)( (das|dies|sie|es|ihn))?( auch)? |
    (bezeichnet man|bezeichnen wir) als | spricht man von | sogenannte[mnrs]? | namens |
    als(?= (\\p{L}+ ){1,2}bezeichnet) | (?<=, )(heißt|heißen)`,
  glosses: 'also(?= (eine?|der|die|das) ) | das heißt',
  article: 'die | das | den | dem | ein | eine | einen | einem | einer | eines | im | zum | zur',
  link: 'der | des | von',
  vague: `(beispiel|idee|fall|fälle|art|weise|teil|punkt|moment|frage|antwort|problem|thema|
    vorlesung|video|tag|jahr|woche|seite|sinn|stelle|sache|schritt|zahl|anzahl|menge|ergebnis|ende|
    grund)(e|en|n|s)? | (neu|erst|zweit|letzt|nächst|bestimmt|verschieden|wichtig|groß|klein|
    möglich|ganz|gut|gleich|weiter)e[mnrs]? | leute | heute | machen | macht | sagen | sehen`,

  assignment: `als hausaufgabe | (klausur|prüfungs)relevant | (in der|für die) (klausur|prüfung) |
    (klausur|prüfungs)frage |
    (lesen sie|lest|bearbeiten sie|bearbeitet|wiederholen sie|rechnen sie)( \\p{L}+){0,5}
    (kapitel|seiten?|aufgaben?) | hausaufgaben? (ist|sind) |
    schreiben wir (einen test|eine (klausur|arbeit))`,
  coursework: `hausaufgaben? | übungsblatt | übungszettel | hausarbeit | klausur | prüfung |
    protokoll | essay | arbeitsblatt | klassenarbeit`,
  due: 'bis (montag|dienstag|mittwoch|donnerstag|freitag|morgen)',
  task: `lest | bearbeitet | bringt | schreibt | lernt | wiederholt |
    (lesen|bearbeiten|bringen|schreiben|lernen) sie`,
  material: 'kapitel | seiten? | aufgaben? | text | quelle | fragen',
  deadline: `abgabe | ab(zu)?geben | abgegeben | frist | fällig | montag | dienstag | mittwoch |
    donnerstag | freitag | nächsten? woche | morgen(?<!guten morgen) |
    nächste[ns]? (mal|stunde|sitzung)`,
  request: 'ich (möchte|will), dass (ihr|sie)',
  demand: `ihr (müsst|braucht) | müsst ihr | sie müssen | müssen sie |
    bitte | vergesst nicht`,
  examinedThing:
    '(das|dies) (kommt|ist)( \\p{L}+){0,3} (in der (klausur|prüfung)|(klausur|prüfungs)relevant)',
}
