import { anyOf, anywhere, type Cues } from '../language'

export const CLITIC = "(?:(?:le|la|les|lui|leur|me|te|se|vous|en|y) |[lmts]')"

/** Stems of the verbs of everyday tasks. */
export const ERRAND =
  anyOf(`r?appell?; env(?:oi|oy|err); écri[vr]?; prév(?:ien|en|iendr); command; ach[eè]t; regard
  vérifi; prépar; réserv; parl; demand; occup; charg; cherch; apport; met?t; f(?:ai|er); pass; confirm; chang
  répar; imprim; rédig; organis; contact; relanc; récup[eé]r; pren?d; dépos; téléphon`)

export const cues: Cues = {
  yes: anywhere('oui; ouais; bien sûr; tout à fait; absolument; exactement; carrément; évidemment'),
  okay: anywhere("d'accord; ok; okay; ^bon; ^bien; ^très bien; ^parfait; ^super; allez; voilà"),
  no: anywhere('^non; non$; ^pas'),
  so: anywhere('donc; alors; du coup; dans ce cas'),
  but: anywhere('^mais; par contre; sauf que; pourtant; le problème'),
  wait: anywhere(
    'attend(?:s|ez); pardon; excuse[sz]?; mince; (?:viens|vient) de; en fait; je reviens sur; en y repensant'
  ),
  backTo: anywhere('^(?:pour (?:en )?revenir|je reviens) (?:à|au|aux|sur)'),
  thanks: anywhere("merci; tu es un ange; c'est gentil"),
  praise:
    anywhere(`ça (?:me va|marche|roule|se tient|me convient|me paraît \\S+); bonne idée; suis (?:d'accord|pour); moi aussi
    c'est (?:bien |beaucoup )?(?:mieux|bien|parfait|logique|raisonnable); pareil; pourquoi pas$; ^(?:parfait|super|très bien)$`),
  ratify:
    anywhere(`adoptée?; validée?; décidé$; entendu; acté; vendu; unanimité; conclu; on fait (?:comme )?ça; banco
    c'est (?:décidé|réglé|parti|voté); allons y`),
  adopt: anywhere(
    'allons y; vas y; bonne idée; on fait (?:comme )?ça; adoptée?; banco; on (?:essaie|tente)'
  ),
  concede: anywhere("c'est (?:vrai|juste); (?:as|avez) raison; pas faux; effectivement"),
  defeated: anywhere("rejetée?; n'est pas adoptée?"),
  poll: anywhere(
    "qui est (?:pour|contre); quelqu'un est contre; objections?; tout le monde est d'accord; ça vous va; on vote"
  ),
  settled:
    anywhere(`(?:avons|on a|c'est) (?:décidé|convenu); on (?:part|reste) sur; on (?:retient|valide|garde|prend); va pour
    la décision; ce sera`),
  declared: anywhere(
    '(?:avons|(?:on|conseil|bureau|comité|assemblée) a|il a été) (?:décidé|convenu|choisi|approuvé|adopté|voté(?! contre)) \\S+'
  ),
  recalled: anywhere('derni(?:er|ère) .*(?:décidé|convenu)(?!.* mais )'),
  plan: anywhere(
    `on va; nous allons; on (?:ne |n')?${CLITIC}*(?!a |est |avait|était|peut|pourrait|devrait|sait)\\S+; nous \\S+ons; sera`
  ),
  rule: anywhere(
    'à partir d\\S+; dès; désormais; dorénavant; uniquement; maximum; plus de; chaque; fini'
  ),
  change: anywhere(
    'rest(?:e|ent); (?:gard|chang|supprim|arrêt|décal|pass|mont|baiss|ferm|maint|avanc|repouss|augment)\\S+'
  ),
  keep: anywhere('rest(?:e|ent); on (?:garde|maintient|ne touche pas); comme (?:avant|prévu)'),
  suggest:
    anywhere(`propos(?:e|é|ition); suggère; et si; ^si on; pourquoi (?:ne )?pas \\S+; on (?:pourrait|devrait|peut); qu'à
    (?:pourrions|devrions); autant; (?:vaut|vaudrait) mieux; le mieux`),
  opinion: anywhere("je (?:pense|crois|trouve|préfère); (?:je |j')(?:\\S+ )?\\S+rais; à mon avis"),
  hedge: anywhere('peut être; éventuellement; un jour; sans doute; à la limite'),
  filler: anywhere('enfin; genre; tu vois; je veux dire; quoi$; un truc; disons que; en gros'),
  reject:
    anywhere(`(?:pas|hors de) question; surtout pas; jamais de la vie; laisse tomber; oublie$; rien dit; c'est non; suis contre
    pas (?:pour|d'accord|la peine|convaincue?|une bonne); mauvaise idée; idiot; rejetée?; je retire; (?:donc|alors) non; certainement pas`),
  drawback: anywhere(
    'trop; chère?; hors de prix; pas (?:les moyens|le budget|la place|assez); mille; personne; jamais; \\S+rai(?:t|ent)'
  ),
  instead: anywhere(
    'au lieu d\\S+; plutôt; finalement; à la place; changement de; on (?:décale|passe|change|repousse|avance); disons; ^pas \\S+; tout compte fait'
  ),
  cancel: anywhere(
    "on (?:oublie|annule|abandonne|laisse tomber); oubliez; tant pis pour; c'est (?:mort|fichu|annulé); tombe à l'eau; ne (?:marche|va|tient) (?:pas|plus)"
  ),
  you: anywhere('tu; toi; vous; ton; tes'),
  request:
    anywhere(`(?:tu peux|peux tu|pourrais tu|tu pourrais|pouvez vous|vous pouvez|pourriez vous|tu veux bien); s'il (?:te|vous) plaît
    que (?:tu|vous); tu ${CLITIC}*${ERRAND}(?:e?r?ai|e)?s; ça t'ennuie; je te laisse; à toi`),
  need: anywhere('faut; faudra(?:it)?; besoin; doit; doivent; il manque'),
  someone: anywhere("quelqu'un; volontaires?; qui (?:s'|se |peut|veut)\\S*"),
  promise: anywhere(
    `je vais; (?:je |j')${CLITIC}*(?:${ERRAND}[es]?|\\S+rai); je peux; moi je; pour moi`
  ),
  future: anywhere(
    "(?<!on |ça )(?:va|vont) \\S+(?:er|ir|re); \\S+(?:ra|ront); (?:se charge|s'occupe|s'en occupe|s'en charge|s'engage|a promis|s'est proposée?)"
  ),
  errand: anywhere(`(?:\\S')?${ERRAND}(?:e?s?|e[rz]|ir|re|e?rai?|a)`),
  arrival: anywhere('(?:viendr|arriver|livrer)(?:a|ont); (?:va|vont) (?:venir|arriver|livrer)'),
  willing:
    anywhere(`m'en (?:occupe|charge); pas de (?:problème|souci); c'est noté; ce sera fait; comptez? sur moi; tout de suite
    je (?:le )?fais; volontiers; avec plaisir; sans faute; je (?:le )?prends; je veux bien`),
  unable: anywhere(
    'je (?:ne )?(?:peux|pourrai|serai) pas; impossible; pas le temps; je suis (?:en|de|absente?|prise?|débordée?); je pars; désolée?'
  ),
  question: anywhere(
    "est ce qu\\S+; ^qui; quoi; quand$; ^où; comment; combien; pourquoi; quel(?:le)?s?; ou pas; ^que; quelqu'un sait; savoir si"
  ),
  unknown:
    anywhere(`(?:sais|sait|savons|saura) (?:toujours |encore )?(?:pas|rien); aucune idée; personne ne sait; ça dépend; va savoir; en suspens
    pas (?:encore|clair|sûre?|tranché|confirmé|répondu); toujours pas; bonne question; à (?:vérifier|voir|confirmer); mystère
    (?:pas de|sans|aucune) (?:nouvelles?|réponse); rien dit; reste ouverte?`),
  postpone:
    anywhere(`on (?:en )?(?:reparle|rediscute|(?:re)?parlera|verra|décidera|tranchera|y reviendra|y revient|voit ça); report\\S+; remet\\S* (?:ça )?à
    (?:laisse|garde) ça pour; de côté; en attente; ordre du jour de; pas aujourd'hui; attendra; ajourn\\S+`),
  later: anywhere(
    "prochaine?; une autre fois; plus tard; quand on; pour l'instant; pour le moment; encore; après; au retour"
  ),
  recap: anywhere('résum\\S+; récap\\S*; en bref'),
  topic: anywhere(
    'suivant; point; autre chose; ensuite; dernière chose; passons; au fait; questions diverses'
  ),
  chairing: anywhere(
    "m'entendez; écran; diapo\\S*; on commence$; bonjour; bonsoir; la séance; au revoir; café; la porte; je vous raconte"
  ),
  agenda: anywhere(
    'on (?:passe au|commence par|va (?:voir|parler)); (?:la|cette) (?:réunion|séance)'
  ),
  inTheRoom: anywhere(
    "m'entend(?:s|ez); nous (?:dire|expliquer|raconter); partager (?:mon|ton) écran; répéter"
  ),
  condition: anywhere("^si; ^s'ils?; à moins qu\\S+; sinon; aurait; serait"),
  proviso: anywhere("^si; ^s'ils?"),
  hearsay: anywhere("(?:a|ont) dit; (?:il|elle) dit; disent; paraît; d'après; selon; annoncent"),
  past: anywhere(
    "derni(?:er|ère); hier; il y a \\S+ (?:jours|mois|ans); déjà; (?:j'ai|a|ai|ont) \\S+(?:é|ées?|is|it|u); était; avait"
  ),
}
