import type { LectureLanguage } from '../cues'

const DISCUSS = `(on va|nous allons|je vais|je voudrais|j'aimerais)( \\p{L}+)? (parler( d[eu]s?)?|
  voir|étudier|aborder|expliquer|commencer par) | nous (parlerons( d[eu]s?)?|verrons|abordons|
  étudions)`

export const fr: LectureLanguage = {
  nouns: 'afterArticle',
  closingHeading: 'En résumé',
  overview: 'Sujets : %.',

  leadIn: `et( puis)? | mais | alors(?! qu) | donc | bon(?=,) | eh bien | voilà(?=,) |
    maintenant(?! qu) | en fait | du coup | d'ailleurs | de plus(?=,) | de même(?=,) | bien sûr |
    cependant | en gros | en résumé | autrement dit | enfin |
    (rappelez-vous|remarquez|notez|retenez|n'oubliez pas|il s'avère)( bien)?( que|(?=,)) |
    (attention|d'abord|ensuite|premièrement|deuxièmement)(?=,)`,
  tail: "(?<=, )(d'accord|n'est-ce pas|quoi|voilà|ok|hein)",
  padding: 'en fait | en gros | du coup',
  looseJoint: 'et | mais | donc',
  contrast: 'mais | cependant | pourtant',
  condition:
    "si | s'ils? | quand | lorsque | supposons | imaginez | disons | bien que | selon | croyait",

  leaning: `ça | cela | ceci | c'est | ce | cet | cette | ces | il(?! (faut|y a|existe)) | ils |
    elles? | son | sa | ses | leurs? | ici | là | celui | celle | ceux | parce | car | ou | ainsi |
    ensuite | (dans|pour|avec|de) (ce|cet|cette|ces|cela)`,
  sequel: "ça | cela | c'est | ils? | elles? | parce | car | ce qui | on (appelle|l'appelle)",
  counterpart: "(et )?(l'autre|l[ea] (deuxième|seconde?|troisième)),? (c')?est | en revanche",
  pronoun: 'ça | cela | ils? | elles?',
  subordinate: 'si | quand | lorsque',
  pointing: 'ici | là | ça | cela | ceci | cette | cet | ces | ci',
  speaker: "je | j(?=') | me | moi | mon | ma | mes",
  audience: 'vous | tu | votre | vos | nous | notre | nos',
  stagecraft: `on va | nous allons | je vais | verrons | voyons | vidéos? | diapo(sitive)?s? |
    (ce|prochain|dernier) cours | aujourd'hui | merci | bonjour | bienvenue | plus tard |
    tout à l'heure | des questions`,
  hedge: 'peut-être | probablement | je (pense|crois|suppose) | sais pas',
  chatter: 'trucs? | choses? | machin | genre | voilà | un peu | bon',
  illustration:
    'par exemple | supposons | imagin(ez|ons) | considér(ez|ons) | disons | dans ce cas',
  correction: `non, (pardon|attendez) | je voulais dire | je me suis trompée? |
    qu'est-ce que je (dis|raconte) | je rectifie`,
  apology: `pardon(?! pour) | excusez-moi(?=,) | ou plutôt |
    (?<=^|[.!] )non(?=,)`,
  belief: `(beaucoup|les gens|tout le monde|on)( \\p{L}+){0,2} (croi(en)?t|pensent|croyait|pensait|
    imagine souvent|pense souvent) | (pourriez|pourrait) (croire|penser)`,
  myth: '(une|autre|première) (idée reçue|erreur (classique|fréquente))(?![^.]* qu)',
  denial: `c'est( \\p{L}+ment| tout à fait)? (faux|un mythe|une légende|une idée reçue)(?! (de|
    que)) | (ce n'est|c'est) pas (vrai|le cas|du tout ça) | (?<=^|[.?!,] )((eh bien|eh ben|en
    fait),? non|faux|pas du tout)(?=[.!,]) | c'est (l'inverse|le contraire) | au contraire`,
  asksAssent: "vous êtes d'accord | c'est vrai",

  definition: `(est|sont) (une?|le|la|les|des|l(?=')|ce qu[ei]) | appelle | appelée?s? |
    définie?s? | signifie | désigne | consiste | mesure | représente | (dit|énonce|affirme) que`,
  reason: `parce | car | puisque | en raison | à cause | dépend | entraîne | provoque | permet |
    tandis | contrairement`,
  emphasis: `importante? | clé | fondamentale? | essentiel(le)? | principale? | retenez | retenir |
    en résumé`,
  advice: 'il faut | doit | doivent | vaut mieux | attention',
  generality:
    'toujours | jamais | souvent | généralement | en général | chaque | loi | théorème | principe',
  measure: `\\d+(?= ?%) | pour cent | milli(ons|ards) | degrés | siècle |
    \\d+ (ans|fois|heures|minutes|\\p{L}*mètres)`,

  opener: 'maintenant | bon | alors | ensuite | enfin | une? autre | deuxièmement',
  transition: `${DISCUSS} | passons( maintenant)? (à|aux?) | parlons( d[eu]s?)? | voyons |
    nous amène (à|aux?) | (deuxième|dernière|prochaine) partie |
    (commençons|terminons|finissons) (par|avec) | (venons-en|on passe)( maintenant)? (à|aux?) |
    (deuxième|troisième|dernier) point`,
  aim: `${DISCUSS} | cours (sur|porte sur) | sujet (du jour|d'aujourd'hui) est |
    aujourd'hui,? on (parle d[eu]s?|attaque|commence|aborde) |
    aujourd'hui est consacrée? (à|aux?)`,
  today: "aujourd'hui | ce (cours|matin) | cette séance | du jour",
  noTopic: 'chapitre | partie',
  digression: "parce | qui | mais | aujourd'hui | maintenant | et (puis|ensuite)",
  asks: 'pourquoi | comment',
  conclusion: `en résumé | en conclusion | pour (résumer|conclure) | à retenir | le plus important |
    l'idée (principale|clé)`,

  defines: "(est|sont) définie?s? comme | signifie(?! qu) | désigne | c'est(?= quand )",
  copula: "(c'|ce )?(est|sont|était|étaient)",
  remark:
    '(le|la|les|une?) (plus|moins|meilleure?|premi(er|ère)|derni(er|ère)|seule?|même|peu|bon(ne)?)',
  introduces: 'on (appelle|nomme|entend par|définit) | par',
  explains: 'on entend | comme | une? | le | la | les',
  asksMeaning: "qu'est-ce qu[e'] | c'est quoi",
  givesMeaning: "(c'est|ce sont)(?= (une?|le|la|les|des) | l')",
  names: `(c'est )?ce qu[e']( l')?on appelle | (?<=, )on parle( alors)? d[e'] |
    s'appellen?t? | (on|nous) (l')?appel(le|ons)( (ça|cela|ceci))? | appelée?s? | sous le nom d[e'] |
    (est|sont) dite?s? |
    que \\p{L}+ appelle`,
  identifies: "(?<=, )c'est (le|la|l')",
  glosses: "qui (est|sont)(?= (une?|le|la|les|des) ) | c'est-à-dire",
  article: "le | la | les | l' | un | une | au | aux",
  link: "de | d' | du | des",
  vague: `(exemple|idée|cas|manière|façon|type|partie|point|moment|question|réponse|problème|sujet|
    cours|vidéo|jour|année|semaine|côté|sens|personne|étape|nombre|quantité|résultat|nouvel(le)?|
    premi(er|ère)|deuxième|derni(er|ère)|différente?|importante?|grande?|petite?|possible|suivante?|
    bonne|donnée?)s? | gens | aujourd'hui | nouveau | plupart | dire | dit | voir | parler | agit |
    lieu | genre`,

  assignment: `(comme|en) devoirs? | (à|pour|dans) l'examen | (au|pour le) (partiel|contrôle) |
    question d'examen |
    (re)?(lisez|lire|faites|révisez|préparez) (\\p{L}+ ){0,2}(chapitres?|pages|exercices) |
    pour (la prochaine (fois|séance)|la semaine prochaine|le prochain cours),? (\\p{L}+ez|vous|il
    faut|je vous demande)`,
  coursework: `devoirs? | examen | partiel | dissertation | compte rendu |
    feuille (de td|d'exercices) | contrôle | interro`,
  due: 'pour (lundi|mardi|mercredi|jeudi|vendredi|demain)',
  task: `(vous (me )?)?((re)?lisez|faites|révisez|préparez|apportez|rédigez|terminez|apprenez) |
    vous apprenez`,
  material: 'chapitres? | pages? | exercices? | articles? | lectures? | questions',
  deadline: `rendre | rendez | date limite | lundi | mardi | mercredi | jeudi | vendredi |
    semaine prochaine | aura lieu | demain | prochaine? (fois|cours|séance)`,
  request: 'je vous demande | je (veux|voudrais) que vous',
  demand: `vous devez | il faudra | pas besoin |
    vous me \\p{L}+(ez|tes) | n'oubliez pas | par cœur`,
  examinedThing: "(ça|cela)( \\p{L}+){1,4} (à l'examen|au (partiel|contrôle))",
}
