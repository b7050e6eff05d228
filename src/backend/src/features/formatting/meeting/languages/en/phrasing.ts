import { wordList } from '@hearleaf/contracts'
import { anyOf, anywhere, NAME, opening, pattern, type Phrasing } from '../language'
import { ERRANDS } from './cues'

const VERB = `(?:${ERRANDS}|be|do|go|have|keep|need|see|say|use|try|start|stop|leave|move|come|hold|stick|add|just|also|all|only|decide|discuss|revisit|switch|change|close|open|meet|want)`
const ASKS =
  "(?:(?:can|could|would|will|do|are) you|please|i(?:'d| would)? (?:need|want|like) you|you(?:'ll|'re|'ve| okay| will| can| could| take| do)|any chance|mind)"
const WILL =
  "(?: will|'ll|(?: is|'s| are) going to| (?:has|have) (?:agreed|offered|volunteered) to|'s (?:agreed|offered|volunteered) to| is to| said (?:s?he|they)(?:'d|'ll| would| will))"
const ROLE =
  '(?<role>(?:the|our) (?:\\p{L}+ ){0,2}(?:\\p{L}+(?:ist|ant|ian|eer|ger|ner|per|rer|tor)|secretary|person|team|expert|executive|head|chair|lead|clerk|committee|department)s?|every(?:one|body)|marketing|finance|legal|engineering|purchasing|operations|facilities|hr|qa)'

const word = (source: string): RegExp => new RegExp(`(?<![\\p{L}'])${source}(?![\\p{L}'])`, 'giu')

export const phrasing: Phrasing = {
  respellings: [
    [word('gonna'), 'going to'],
    [word('wanna'), 'want to'],
    [word('gotta'), 'got to'],
    [word('(do|does|did|is|are|was|were|has|have|had|ca|wo|would|could|should)nt'), "$1n't"],
    [word('(that|there|what|who|where|how|he|she|everyone|someone|nobody)s'), "$1's"],
    [word('(you|they)(re|ll|ve|d)'), "$1'$2"],
    [word('(it|that)(ll|d)'), "$1'$2"],
    [word('i(m|ve)'), "I'$1"],
    [word('(we)(ve|d)'), "$1'$2"],
    [/(?<=^|\D )(?:th|wh) /g, ''],
    [word('(?<!(?:is|was|been|are|am|feel|fell|off|very) )i(ll)(?= \\p{L})'), "I'$1"],
    [word(`i(d)(?= (?:${VERB}|like|love|rather|better|prefer|hate) )`), "I'$1"],
    [word('(?<!(?:he|she|it|that|which) )(let)s'), "$1's"],
    [word(`(?<!(?:as|very) )(we|she|he)(ll)(?= ${VERB}\\b)`), "$1'$2"],
    [
      word('(?<!(?:we|they|you|there|\\p{L}s) )(we)(re)(?= (?:not |all |just )?\\p{L}+ing\\b)'),
      "$1'$2",
    ],
    [word('(it)s(?= (?:a|an|the|not|too|just|only|all|been|got|still|in|on|\\p{L}+ing) )'), "$1's"],
  ],
  leadIn:
    opening(`okay; ok; 'kay; all right; alright; righto; right(?! (?:away|now|after|you)); so(?! much| be| moved)
    well; and; but; then; now; oh; ah; yeah; yes; yep; aye; sure(?! thing); no(?=,); mm-hmm; mm; uh-huh; huh; look(?=,)
    (?:good|great|fine|cool|lovely|perfect|brilliant|grand|agreed|done|sold|true|beauty|excellent|sorry)(?=,)
    (?:good|great|fine|cool|lovely|perfect)(?= (?:so|then|yeah|we|i|let's|the|that's)\\b); cool; sweet(?=,); very well; ugh
    fair enough; good point; anyway; actually; basically; honestly; also; i mean; you know(?=,); hang on; wait(?=,)
    in that case; in the meantime; by the way; before i forget; one more thing; on second thoughts?; change of plan
    my god; on reflection; i've changed my mind; that's what we'll do; good catch; (?:next|last|first)(?: thing| item| up)?(?=,); to (?:recap|summari[sz]e|sum up); that means`),
  tail: pattern(
    `(?:(?:, ${anyOf(`right; okay; yeah; yes; mm; so; good; fine; done; sorted; agreed; though; really; honestly; maybe; i think
      i'd say; i guess; i suppose; i'm afraid; you know; love; mate; (?:will|would|can|could) you; (?:is|does|do)(?:n't)? (?:it|we)
      everyone happy; any objections?; no problem; i think that's settled; does anyone know`)}|,? (?:please|then(?<!(?:by|before|until|it) then)|as well|anyway|by the way|myself|itself|or something|(?<!think |say |do )so|and|but|or|yeah))){0,4}[\\s.,!?…]*$`
  ),
  shortReply: pattern(
    "^((?:(?:yes|yeah|yep|okay) )*(?:sure|i will|will do|no problem|of course|agreed|sounds good)) (?=(?:we|let's|next)\\b)"
  ),
  clauseBreak: pattern(
    `(?:,? and (?:then )?|[,;] (?:so |but )?)(?=(?:I'll|I will|I'm going to|(?!(?:it|that|this|they|we|you|he|she|which|there|who)\\b)\\p{L}+${WILL}|the (?:\\p{L}+ ){1,3}(?:will|is going to)|\\p{L}+,? (?:can|could) you) )| (?=\\p{L}+ (?:will|is going to) )(?<!(?:that|think|if|when|said|hope|and) )`
  ),
  decisionFrame:
    opening(`i (?:\\S+ )?(?:think|reckon|guess|suppose|suggest|propose|say|vote|move|feel)(?: that)?
    i(?:'d| would| should) (?:say|suggest|propose|like to propose)(?: that)?; i was thinking(?: that)?; maybe; perhaps
    we(?:'ve| have|'re| are)? (?:\\S+ )?(?:decided|agreed?)(?: that| to(?! be)|(?=,| we| the))
    (?:my|the|our) (?:final )?(?:decision|plan|proposal|recommendation|suggestion|consensus|answer) is(?: that| to)?
    (?:that's|it's) (?:settled|decided|agreed)(?: then)?; decision made; final answer; just(?= ${VERB})
    (?:what if|how about|why don't|suppose|shall|should|could|can|couldn't) we(?: not)?(?: just)?(?! \\p{L}+ed\\b)
    (?:i'd|i would)(?! (?:like|love|rather|prefer|hate|be|have|not|feel)\\b)(?: just)?; i(?:'d like| would like| want)(?: us)? to
    we should(?: just| probably| definitely)?(?! (?:be|have|not|all)\\b); what if(?! we)
    (?:is )?any(?:one|body) (?:got anything )?against; (?:is everyone|are we all) (?:happy with|agreed on); hands up for
    why not; how about; what about; we (?:could|might|may as well)(?: just| always)?; let's(?! not)(?: just)?`),
  conclusion: opening("so; let's; from now on; we(?:'re| are) \\p{L}+ing; we'll"),
  inPlaceOf: pattern(' (?:(?:instead of|rather than) [^,]+|instead|after all)(?=,|[.?!]*$)'),
  taskFrame: anywhere(`(?:would|do) you mind; (?:can|could|might) i ask you,? to
    (?:^you[^,]*, )?(?:can|could|would|will) (?:you|someone|somebody)(?: two| both| all)?(?: please| also| just| maybe| possibly| be able to| have time to| like to)*
    (?:do you want|are you able|(?:are )?you (?:okay|happy|all right)|(?:need|like|want|ask) you|don't forget) to
    (?:any chance|if|maybe|perhaps) you(?: could| can|'d)
    (?:i|we|you)(?:'ll| will| shall|(?:'m| am|'re| are)(?: also| just)? going to)(?: also| just| probably| have to| need to| try to| try and| go and| be(?= (?:just )?\\p{L}+ing))*
    i (?:can|could)(?: also| just)?(?!'); i'd better; let me; (?:i|you)(?: all)? (?:need|have) to; i'm happy to; action on me to
    we(?: also| still)? need (?:some(?:one|body) )?to; i need some(?:one|body) to; some(?:one|body) (?:should|needs to|has to|ought to)(?: probably)?
    ^who(?:(?:'s| is) going to| can| will| wants to); (?:please|kindly)(?= \\p{L})`),
  release: anywhere(
    "don't bother; no need (?:to|for); (?:you|we) (?:don't|no longer) need to; you needn't"
  ),
  aside: pattern(
    `,? (?:because|'cause|otherwise) |, (?:as|since|so|but|which|if that's|(?:it|that|he|she|they|there|we|you|i)(?:'\\p{L}+| (?:is|was|are|were|have|had|know|think|\\p{L}+e[sd]?))|nobody|everyone) `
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
    manage mind able chance straight move push change call switch favour favor objection course dunno`),
  units:
    'minute hour day week fortnight month quarter year term half percent pound dollar euro cent item love mate',
  dropped: [
    anywhere(
      "(?:not|instead of|rather than|scrap|scratch|forget(?: about)?|cancel|strike|no more|so much for|the end of|there goes|kills|rules out|never mind|can't (?:do|use|have|put|go)) (?<dropped>[^,.?]+?)(?=[,.?]|$| (?:it|we|they|let's|then|and|but|so|make|go)\\b)"
    ),
    pattern(
      "(?<dropped>(?:[\\p{L}-]+ ){0,2}[\\p{L}-]+)(?:'s| is| are)? (?:(?<='s | is | are )(?:off|out|dead|cut|gone|cancell?ed|no good|too \\p{L}+|not happening|not going to work)|won't work|doesn't work)(?=[,.]|$| then| so| we)"
    ),
  ],
  addressed: [
    pattern(`(?:^|, |\\b(?:so|and) )${NAME},? ${ASKS}\\b`),
    pattern(`(?:^|, (?:so |and )?)${NAME}, `),
    pattern(`(?:, |^(?=\\S+(?: then)?\\?))${NAME}(?: then)?[.?!]*$`),
    pattern(`(?<!\\b(?:to|with|for|from|at|in|the) )\\b${NAME} (?:can|could|would|will) you\\b`),
    pattern(
      `(?:^|\\bso )(?!will |mark |bill )${NAME} (?=(?:${ERRANDS}|you|the|that|where's|is that|i need)\\b)`
    ),
    pattern(
      `\\b(?:please|you|mind|it|them|that|one|\\p{L}+day|tomorrow|tonight|week) ${NAME}[.?!]*$`
    ),
  ],
  doer: [
    pattern(`^action(?: item)? (?:for|on) ${NAME}(?:[:,]| is to| to)? `),
    pattern(`^${ROLE} (?:needs?|has|have) to `),
    pattern(`(?:^|, )${ROLE}(?: \\p{L}+){0,2}?${WILL} (?!be \\p{L}+(?:ed|t)\\b)`),
    pattern(
      `(?:^|, |\\b(?:so|and|that) )${NAME}(?: and (?<partner>\\p{L}+)| (?<surname>\\p{L}+))??${WILL} (?!you\\b|be \\p{L}+(?:ed|t)\\b)`
    ),
    pattern(
      `^(?:action(?: item)?:? )?${NAME} (?:to|can|should|needs to|takes the action to|is (?:responsible for|in charge of)) (?!you |be |the )`
    ),
    pattern(
      `(?:^|, |\\band )${NAME}(?=(?:'s| is) (?:\\p{L}+ing|on|in charge|responsible)\\b| (?:takes|does|owns|handles|has the|(?:write|send|call|book|order|check|update|draft|set|get|bring|email|sort|ring|chase|prepare|tell)s) )`
    ),
  ],
  thanked: pattern(
    `\\b(?:thanks|thank you|cheers|ta|good on you|good (?:man|lad|woman)|brave man|nice one|bless you|a star|well volunteered|all yours|that's),? ${NAME}(?=[,.!]|$)`
  ),
  notNames: wordList(`love mate man guys folks boss chair dear darling darlings lads team people god
    second third finally meanwhile listen wait cheers fortunately unfortunately hopefully ideally
    apparently personally otherwise plus true correct excellent right action item hi hello hey
    welcome bye oops wow ooh aha ha whoa gosh shh damn nah congratulations christ jesus sir madam chef sister`),
  alsoNames:
    wordList(`amber art ash bill carol chip cliff daisy dawn dean dot drew faith frank grace
    hazel heather holly iris ivy jay josh joy lily mark max olive pat pearl penny ray rich rob
    robin rose ruby sandy sue will`),
  purpose:
    anywhere(`(?:purpose|aim|goal|point) of (?:today|tonight|this|the)(?:'s)?(?: meeting| call)? is
    we(?:'re| are) (?:here|meeting)(?: today)? to; (?:this|today's) (?:meeting|call) is (?:about|to|for)
    today,? we(?:'re| are| need| have|'ll| will| want)(?: going)?(?: to)? (?:discuss|decide|agree|plan|review|talk|look)
    (?:things|items|topics|points) (?:\\S+ ){0,3}(?:today|on the agenda)[:,]
    this is (?:our|the) (?:\\S+ ){1,4}meeting`),
}
