import { capitalise, wordList } from '@hearleaf/contracts'
import { everydayUses, usesInAnyCase } from '../../../text/english-words'
import { anyOf, anywhere, opening, pattern, type Phrasing } from '../language'
import { DID, ERRANDS } from './cues'
import { MONTH, WEEKDAY } from './deadlines'
import { naming, WILL } from './naming'

const VERB = `(?:${ERRANDS}|be|do|go|have|keep|need|see|say|use|try|start|stop|leave|move|come|hold|stick|add|just|also|all|only|decide|discuss|revisit|switch|change|close|open|meet|want)`

/** Never "don't" or "never": a frame is cut off, and the line would then say the opposite. */
const ADVERB = '(?:(?:(?!hard)\\S+ly|also|all|both|just|still|do|now|then|already|therefore) )?'

const word = (source: string): RegExp => new RegExp(`(?<![\\p{L}'])${source}(?![\\p{L}'])`, 'giu')

function respell(source: string, right: string): (text: string) => string {
  const wrong = word(source)
  return (text) => text.replace(wrong, right)
}

const CALENDAR_NAME = word(
  `(?:${WEEKDAY}s?|(?!may|march)${MONTH}|(?<=\\b(?:in|of|by|until|till|from|before) )(?:may|march))`
)

const NAME_WITH_VERB = word(
  `(\\p{L}{3,}(?<![su]))(s(?= \\p{L}+ing (?:the|an?|to|it|them|up) | on the )|ll(?= ${VERB} ))`
)

/** "Anas going to" is "Ana's going to". */
const withNameApostrophes = (text: string): string =>
  text.replace(NAME_WITH_VERB, (said: string, name: string, verb: string) => {
    const isEveryday = [said, name].some((part) => everydayUses(part.toLowerCase()) > 0)
    const isWholeName = verb === 'll' && usesInAnyCase(said.toLowerCase()) > 0
    return isEveryday || isWholeName ? said : `${name}'${verb}`
  })

const withCalendarCapitals = (text: string): string =>
  text.replace(CALENDAR_NAME, (name) => capitalise(name, 'en'))

export const phrasing: Phrasing = {
  respellings: [
    respell('gonna', 'going to'),
    respell('wanna', 'want to'),
    respell('gotta', 'got to'),
    respell('(do|does|did|is|are|was|were|has|have|had|ca|wo|would|could|should)nt', "$1n't"),
    respell('(that|there|what|who|where|how|he|she|everyone|someone|nobody|that one)s', "$1's"),
    respell('(you|they)(re|ll|ve|d)', "$1'$2"),
    respell('(it|that|who|there)(ll|d)', "$1'$2"),
    respell('i(m|ve)', "I'$1"),
    respell('(we|he)(ve|d)', "$1'$2"),
    respell('(?<!(?:is|was|been|are|am|feel|fell|off|very) )i(ll)(?= \\p{L})', "I'$1"),
    respell(`i(d)(?= (?:${VERB}|like|love|rather|better|prefer|hate|suggest) )`, "I'$1"),
    respell('(?<!\\b(?:he|she|which) )(let)s(?! (?:us|you|me|them|people) )', "$1's"),
    respell(`(?<!(?:as|very) )(we|she|he)(ll)(?= ${VERB}\\b)`, "$1'$2"),
    respell(
      '(?<!(?:we|they|you|there|\\p{L}s) )(we)(re)(?= (?:not |all |just )?\\p{L}+ing\\b)',
      "$1'$2"
    ),
    respell(
      '(it)s(?= (?:an?|the|not|too|just|only|all|been|got|still|like|in|on|\\p{L}+ing) )',
      "$1's"
    ),
    withNameApostrophes,
    withCalendarCapitals,
  ],
  restart: new RegExp(
    `(?<=[\\p{L},]) (?=${anyOf(`Yeah; Yes; Yep; No; Okay; So; And; But; Or; Well; Mm; Oh; Right; Alright
      That; The; This; These; There; It; We; You; They; Then; If; Because; '?Cause; What; How; Which
      Maybe; Do; Is; Just; Like; Not; Sure; Exactly; Let`)}\\b(?!\\.? (?!I\\b)[\\p{Lu}\\d]))`,
    'u'
  ),
  correction: pattern(
    ',? (?:(?:no|wait|sorry|i mean|or rather|make that|actually),? )+(?:(?:on|by|the) )*'
  ),
  leadIn:
    opening(`okay; ok; (?:understood|sir|madam|chair|nah|awesome|good (?:heavens|lord|grief))(?=,); (?:second|third|lastly|finally|item \\S+|next steps?)(?=,); i don't know(?=,)
    'kay; all right; alright; righto; right(?! (?:away|now|after|you)); so(?! much| be| moved)
    well; and; but; then; now; oh; ah; yeah; yea; yes; yep; aye; sure(?! thing); no(?=,| wait); mm-hmm; mm; uh-huh; huh; look(?=,)
    (?:good|great|fine|cool|lovely|perfect|brilliant|grand|agreed|done|sold|true|beauty|excellent)(?=,); sorry(?=,| going| can| before)
    (?:good|great|fine|cool|lovely|perfect)(?= (?:so|then|yeah|we|i|let's|the|that's)\\b); cool; sweet(?=,); very well; ugh
    fair enough; good point; anyway; actually; basically; honestly; also; i mean; you know(?=,); hang on; wait(?=,| \\p{L}+day)
    in that case; in the meantime; by the way; before i forget; one more thing; on second thoughts?; change of plan
    my god; what i(?:'ll| will) do is(?= i); i take (?:it|that) back; that's that; before we (?:finish|go)(?=,); '?cause; cuz; or(?! else); on reflection; i've changed my mind; that's what we'll do; good catch; (?:next|last|first)(?: thing| item| up)?(?=,); to (?:recap|summari[sz]e|sum up)(?: \\S+ (?:meeting|call))?; (?:action items|follow[- ]ups?|decisions|to[- ]dos?)(?=[:,]); that means`),
  tail: pattern(
    `(?:(?:, ${anyOf(`right; okay; yeah; yes; mm; so; good; fine; done; sorted; agreed; though; really; honestly; maybe; i think
      (?:i )?promise; i'd say; i guess; i suppose; i'm afraid; you know; if you would; sir; frankly; period; full stop; don't you think; love; mate; (?:will|would|can|could) you; (?:is|does|do)(?:n't)? (?:it|we)
      everyone happy; any objections?; no problem; (?:i think )?that's (?:settled|decided|final); does anyone know`)}|,? (?:please|then(?<!(?:by|before|until|it) then)|as well|anyway|by the way|myself|itself|or something|(?<!think |say |do )so|and(?: yes)?|but|or|yeah|'cause|because|huh))){0,4}[\\s.,!?…]*$`
  ),
  padding: new RegExp(
    anyOf(`, (?:okay|yeah|right|you know|i mean|like|i think|i guess|i suppose|say|well|of course),(?= )
      ,? (?<!\\b(?:do|if|as|let|did|what|that) )(?:you know|i mean)\\b(?! (?:what|how|that|if|who)\\b),?
      (?<=\\b(?:is|are|be|it's|just|to|we|and|they|can|could)) (?:kind|sort) of(?: like)?\\b
      \\s(?:basically|actually|literally)\\b; (?<=\\b(?:a|an|the|of|with|for|in|have|use)) like\\b`),
    'giu'
  ),
  brokenOff: new RegExp(
    anyOf(`^(?:'|(?:because|do is|or|like|that (?:it|we|they)|from|if(?!.*,))\\b)
      \\b(?:the|an?|of|per|and|because|'cause|if|that's|we|i|it's|is|be|can|should|will|very|which)[.?)]*$
      \\b(?:i|we|you|it)(?:'\\p{L}+)? (?:i|we|it's|that's|you're)\\b; \\b(?:the|an?|of|for) (?:i|we|there's|is|so|if|although)\\b
      \\b(?:okay|yeah|mm|oh|huh|dunno|sorry)\\b`),
    'giu'
  ),
  looseJoint:
    /,? (?=(?:and then|and so|so|but|and|because|'cause) (?:we|I|you|let's|maybe|it|that's|then|the|there)\b)/g,
  clauseBreak: pattern(
    `, so (?=we \\p{L}+ (?:on )?${WEEKDAY})|(?:,? and (?:then )?|[,;] (?:so |but )?)(?=(?:I'll|I will|I'm going to|(?!(?:it|that|this|they|we|you|he|she|which|there|who)\\b)\\p{L}+${WILL}|the (?:\\p{L}+ ){1,3}(?:will|is going to)|\\p{L}+,? (?:can|could) you|\\p{L}+, (?:please|you (?:need|have) to)|(?<=(?:agreed|decided) .*)we (?:also )?(?:agreed|decided)|(?!then|also|not|just|how|try|need|want|have|ask|remember)\\p{L}+ to ${ERRANDS}) )| (?=\\p{L}+ (?:will|is going to) )(?<!\\b(?:that|think|if|when|said|says|hope|and|in|of|at|from|with|for|to|the) )`
  ),
  decisionFrame:
    opening(`i ${ADVERB}(?:think|reckon|guess|suppose|suggest|propose|say|vote for|vote|move|feel)(?: that)?
    i(?:'d| would| should) (?:say|suggest|propose|like to propose)(?: that)?; i was thinking(?: that)?; maybe; perhaps
    we(?:'ve| have|'re| are)? ${ADVERB}(?:decided|agreed?)(?: that| to(?! be)|(?=,| we| the))
    (?:my|the|our) (?:final )?(?:decision|plan|proposal|recommendation|suggestion|consensus|answer|idea|alternative|feeling|instinct) is(?: that| to)?
    what (?:i|we)(?:'d| would| can| could|'ll| will| need to| should) (?:suggest|propose|do) is(?: perhaps)?(?: that| to)?; (?:move|motion) to(?= approve| accept| adopt); i(?:'ll|'d like to)? make a motion (?:to|that); the (?:other|better|best|simplest) \\S+ (?:is|would be) to
    (?:i'm|we're) (?:proposing|suggesting)(?: that)?; (?:i|we)(?:'d| would)? recommend(?: that)?
    (?:that's|it's) (?:settled|decided|agreed)(?: then)?; decision made; final (?:answer|decision); decision(?=[:,]); just(?= ${VERB})
    (?:what if|how about|why don't|suppose|shall|should|could|can|couldn't) we(?: not)?(?: just)?(?! (?:just )?(?:\\p{L}+ed|had|did|${DID})\\b)
    (?:i'd|i would)(?! (?:like|love|rather|prefer|hate|be|have|not|feel)\\b)(?: just)?; i(?:'d like| would like| want)(?: us)? to
    we should(?: just| probably| definitely)?(?! (?:be|have|not|all)\\b); what if(?! we)
    (?:is )?any(?:one|body) (?:got anything )?against; (?:is everyone|are we all) (?:(?:happy|content|okay|comfortable) with|agreed on); (?:hands up|show of hands) for; all (?:those )?in favou?r of
    why not; how about; what about; we (?:could|might|may as well)(?: just| always)?; let(?:'s| us)(?! not)(?: just)?`),
  conclusion: opening("so; let's; from now on; we(?:'re| are) \\p{L}+ing; we'll"),
  inPlaceOf: pattern(' (?:(?:instead of|rather than) [^,]+|instead|after all)(?=,|[.?!]*$)'),
  taskFrame:
    anywhere(`(?:(?:would|could|can) you |please |kindly )?(?:be an? (?:angel|dear|star|love)|do (?:me|us) a favou?r|do the needful) and
    (?:would|do) you mind; (?:can|could|might) i ask you,? to
    (?:^you[^,]*, )?(?:can|could|would|will|might) (?:your \\p{L}+|you|someone|somebody)(?: two| both| all)?(?: please| also| just| maybe| possibly| be able to| have time to| like to)*
    (?:do you want|are you able|(?:are )?you (?:okay|happy|(?:all )?right|good)|(?:need|like|want|ask) you|don't forget) to
    (?:any chance|if|maybe|perhaps) you(?: could| can|'d)
    (?:i|we|you)(?:'ll| will| shall|(?:'m| am|'re| are)(?: also| just)? going to)(?! need (?!to))(?: also| just| probably| have to| need to| try to| try and| go and| be(?= (?:just )?\\p{L}+ing))*
    i (?:can|could)(?: also| just)?(?!'); i(?:'d| had) better(?: go and)?; let me; (?:i|you)(?: all)? (?:need|have) to; i'm happy to; action on me to
    we(?: also| still)? need (?:some(?:one|body) )?to; i need some(?:one|body) to; some(?:one|body) (?:should|needs to|has to|ought to)(?: probably)?
    ^you(?= ${ERRANDS} ); ^who(?:(?:'s| is)(?: going to|(?= \\p{L}+ing))| can| will| wants to); (?:please|kindly)(?= \\p{L}); ^go ahead and; remind me to`),
  release: anywhere(
    `don't (?:bother|worry about); (?<=^|, )don't(?= ${ERRANDS} the); no need (?:to|for); (?:you|we) (?:don't|no longer) need to; you needn't; ^(?:it's |that's |i(?:'ve)? )?(?:done (?:it |that )?already|already (?:done|did)); (?<=^|, |can )(?:forget|never mind)(?= the| about)`
  ),
  aside: pattern(
    `,? (?:because|'cause|otherwise) |, (?:as|since|so|but|which|sorry,?|if that's|(?:it|that|he|she|they|there|we|you|i)(?:'\\p{L}+| (?:is|was|are|were|have|had|know|think|\\p{L}+(?:e[sd]?|s)))|nobody|everyone) `
  ),
  pointer:
    anywhere(`(?<!(?:make|call) )it(?! is(?:,? then)?$); them; him; he; she; they; both; there$; her(?= (?:a|the|to|that|and|if|about|know)\\b|$)
    (?:that|this|those|these)(?= (?:is|to|in|on|up|out|off|over|with|for|by|until|when|at|and|after|before|next|once|open|again|aside|later|offline|\\p{L}+ly)\\b|'s|$); (?:a|the|that|this) (?:\\S+ )?ones?; one$`),
  lightWords:
    wordList(`agree agreed decide decided decision settled think thought reckon guess suppose
    say said mean know want need make take put give look see come try use keep leave sort handle pick
    done good great fine cool lovely perfect brilliant grand nice better best fair happy sorry thanks
    thank idea sense sounds seems problem worries bother question answer point way time people
    next last first later today tomorrow tonight morning afternoon evening meeting
    talk discuss aye nope gladly certainly absolutely totally honestly afraid revisit
    manage mind able chance straight move push change call switch favour favor objection course dunno touch`),
  lightNoun: pattern(
    '(?<=\\b(?:the|a|our) (?:\\p{L}+ )?)(?:fair|call|move|talk|course|questions)(?= (?:on|in|is|to|at|for|will|with)\\b|[,.?]|$)'
  ),
  units:
    'minute hour day week fortnight month quarter year term half hundred thousand percent pound dollar euro cent item love mate business step sake motion request man lady',
  dropped: [
    anywhere(
      "(?:not|instead of|rather than|scrap|scratch|forget(?: about)?|cancel|strike|no more|so much for|the end of|there goes|kills|rules out|never mind|don't need|can't (?:do|use|have|put|go)) (?<dropped>[^,.?]+?)(?=[,.?]|$| (?:it|we|they|let's|then|and|but|so|make|go)\\b)"
    ),
    pattern(
      "(?<dropped>(?:[\\p{L}-]+ ){0,2}[\\p{L}-]+)(?:'s| is| are)? (?:(?<='s | is | are )(?:off|out|dead|cut|gone|cancell?ed|no good|too \\p{L}+|not happening|not going to work)|won't work|doesn't work)(?=[,.]|$| then| so| we| after all| now| for| any ?more)"
    ),
  ],
  ...naming,
  purpose:
    anywhere(`(?:purpose|aim|goal|point|objective) (?:of |for )?(?:today|tonight|(?:this|the|today's) (?:meeting|call)) is(?: to)?
    we(?:'re| are) (?:here|meeting)(?: today)? to(?: discuss| talk about| go (?:over|through)| look at)?; (?:this|today's) (?:meeting|call) is (?:about|to|for)
    today,? we(?:'re| are| need| have|'ll| will| want)(?: going)?(?: to)? (?:discuss|decide(?: on)?|agree(?: on)?|plan|review|talk(?: about)?|look(?: at)?)
    (?:things|items|topics|points) (?:\\S+ ){0,3}(?:today|on the agenda)[:,]
    this is (?:our|the)(?= (?:\\S+ ){0,4}(?:meeting|review|debrief|postmortem|retro|kick-?off))
    today is about; we(?:'re| are) here about; the only (?:thing on the agenda|item|business) is`),
  title: pattern(
    "^(?:(?:welcome to|this is|(?:quick )?notes from) (?:the |our )?)?(?<title>(?!(?:let's|i|we|it's|a|the|next|last|this|thanks|good|quick)\\b)(?:[\\p{L}'-]+ ){0,3}?(?:meeting|sync|stand-?up|debrief|review|retro|planning|club|call(?= with))(?: (?:for|with|about)(?: [\\p{L}\\d-]+){1,3})?)[,.]"
  ),
  covered: 'Discussed %.',
  definite: pattern('^(?:the|an?)$'),
}
