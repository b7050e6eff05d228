import type { CuePhrases } from '../../cues'
import { COUNT, SESSION, WE_WILL } from './shared'

export const quotes: Partial<CuePhrases> = {
  leadIn: `so(?! (far|long|much|many|that (we|you|it|the))) | and( then)? | then(?= there) |
    though(?=,) | but | now(?! that) | okay | ok | al(l )?right | well(?=,) | right(?=,) | yeah |
    yes | oh | anyway | basically | essentially | actually | really | of course | obviously |
    again | also | indeed | in fact | after all | i mean(?! that) |
    like(?=,| (you|we|if|it|there|when)) | you know(?=,) | you see(?=,) | by the way |
    however(?=,) | similarly(?=,) | likewise | additionally | in addition(?=,) | furthermore |
    moreover | finally | lastly |
    (as|like) (i|we) (said|mentioned|saw|discussed|talked)( \\w+){0,2}(?=,) |
    ((quite |more |most )?importantly|specifically|interestingly|unfortunately|clearly|overall|
    great|as a result|in particular|in addition to that|either way|long story short)(?=,) |
    (what )?(this|that) (means|tells us|shows)( is)? that |
    we (know|see|saw|can see|learned) that(?! (is|was|from|because|by|for|already) )(?![,.]) |
    as a (quick )?reminder | as you (can see|know)(?=,) | in other words | that is(?=,) |
    to be (clear|honest|fair) | (in|to) (summary|short|conclusion|sum up|summari[sz]e|recap)(?=,) |
    on the (flip side|other hand) |
    (you (can|should|might) )?(remember|notice|note|recall|keep in mind)( that(?! (is|
    was) )(?! \\w+([,.]| (for|because|from) ))|(?=,)) | here's (a|the|one)( \\w+){1,4}(?=[:,]) | it
    turns out( that|(?=,)) | (a |as a )?(quick )?side note(?=,) |
    (it's|it is) (important|worth) (to (note|remember)|noting|mentioning) that |
    (the|my|one) (\\w+ )?(point|thing|idea|takeaway|upshot)( here| to remember)? is( that|(?=,)) |
    ((first|second|third|fourth)(ly| thing| of all)?|number (one|two|three|four|five)|next|look|
    listen|guys|folks|before we (start|begin)|incidentally|honestly)(?=,) | the (first|second|third|last|other)( \\w+)? is
    that | whereas(?=[^,]*(,[^,]*,[^,]*)?$) | put simply | simply put | in a (word|nutshell)(?=,) |
    as said(?=,)`,
  tail: `(?<=, )(right|okay|ok|yeah|you know|so to speak|as i said|as we saw)| basically |
    or something( like that)? | or whatever | and (that|this) (sort|kind) of (things?|stuff) |
    and (stuff|things) like that |
    (?<=, )(by the way|incidentally|honestly|believe it or not|which is (\\w+ ){0,2}(cool|nice|neat|
    fun|great|amazing|interesting))`,
  padding: `basically | (?<![.?!] )actually | literally |
    (?<=\\b(is|are|it's|just|to|you|we|and|they) )(kind|sort) of(?! like) |
    (?<=\\b(a|an|the|these|of|on|contains?|provides?|there's|with|for|in|because|but|as|use|have|
    has|get|take) )like(?! \\d)`,
  looseJoint: 'and(?! then| so on) | so(?! that) | but',
  contrast: 'but | however | on the other hand',
  subordinate: 'if | when | whenever | although | because(?! of) | which | who | where | unless',
  condition: `if | when | whenever | unless | suppose | imagine | say | says | said | assume |
    assuming | although | though | while | since | once | thought | believed | claim(s|ed)? | told`,

  leaning: `it(?!('s| is) (\\w+ ){1,4}to )('s|'ll)? | its | they('re|'ll|'ve)? | their | this |
    these | that('s)? | those | he('s)? | she('s)? | his | her | which | such | both(?! \\w+ and) |
    either | then | like | namely | yet | otherwise | instead(?! of) | because | or | as in |
    here('s)? | the (other|same|latter|former|rest|ones?) |
    the (first|second|third|last)( one)? (is|was) | others | therefore | thus | hence | rather |
    (in|for|with|from|by|after|to do|at|because of) (this|that|these|those|both)`,
  sequel: `it('s)? | they('re)? |
    (this|that|these|those)('s|(?= (is|are|was|were|\\w+s|can|will) )) | he | she | because |
    which`,
  counterpart: `(and )?(the (other|second|third|fourth)( \\w+)? (is|was|says) | (second|third|fourth)(ly)?(?=,)) |
    whereas | (more recent|newer|later) (work|research|studies)`,
  pronoun: "it | it's | its | they | they're | them | their | he | she | his | that's",
  pointing: `this | these | those | here | over there | (that|which) one |
    (in|of|to|at|for|with|by|on|from|do|if|than|about|like|use|uses|add|beyond) that |
    (left|right)-hand | the (red|green|blue|yellow|purple) (?!light|blood)\\w+ | click |
    on the (left|right|screen|board|slide) | (you|we)( can|'ll)? see | shown | axis |
    the (first|second|former|latter)(?= (in|is|until|one) |[,.]) |
    (that|those) (\\w+) (is|was|has) | the same thing | the following |
    (graph|figure|table|plot|picture|diagram) (\\w+ ){0,3}shows | is the (opposite|reverse) |
    the same way | like (that|so) | this guy`,
  question: `(is|are|does|do|did|can|could|should|would|was|isn't|wouldn't) (it|you|we|i|there|that|
    this|the) | (how|what|why|where) (do|does|did|can|should|are|is (the|an?|this|that|it)|about|
    if)`,
  speaker: `(?<!\\b(war|type|\\w*phase|stage|class|part|photosystem|meiosis|charles|elizabeth|james|
    lambda|minus|plus|current) )i | i'm | i've | i'll | i'd | me | my | myself`,
  audience: "you | your | you're | you'll | we | we're | we've | our | us",
  stagecraft: `${WE_WILL} | let's | let me | let us | (lecture|lesson|video)s? |
    (this|last|next|previous|our|today's) (${SESSION}) | in class | the (session|talk|episode) |
    slides? | (the|this) course | (a|the|lunch) break | the (notes|chat|exercises?) |
    (any|good|some|your|more|other) questions? | thanks? | sorry | welcome | hello | bye | today |
    tomorrow | yesterday | (last|next) (time|week) | in a (moment|minute|second|bit) | later on |
    earlier | so far | right now | mention(ed)? | (talk|talked|talking) about | discuss(ed)? |
    we (saw|just) | viewers? | (of|for) you | office hours | moodle | canvas | blackboard |
    handouts? | hands up | (this|one) semester | any(one|body)(?=.*\\?)`,
  stumble: `(the|an|a|of|to|and|or|but|if|when|is|it's|your|in|with|can|you|we)(?=, (?!for (example|
    instance)|in (fact|general|practice)|of course|say))|(the|an|your|our)
    (the|a|it|we|you|i|that|this|is|and|so|in)(?!-) |
    (the|and|or|but|because|if|your|so|although|which)(?=\\W*$) |
    (two|three|four|five|six) (\\w+ )?(principle|type|kind|stage|step|reason|rule|
    component)s(( of( \\w+){1,6})? (are|were)|(?=,))(?![^.]* (and|or) )(?!([^.,]*,){2})`,
  hedge: `maybe | perhaps | probably | hopefully |
    i (think|guess|suppose|believe|(?<!which i )mean|hope) | (don't|not) (know|sure) | somehow |
    or something`,
  chatter: `yeah | yes | okay | ok | oh | like(?! \\w+ing) | stuff | (?<!(${COUNT}) )things? |
    really | mess | well(?=,) | something | whatever | you know | (kind|sort) of | a bit | bunch |
    gonna | guys? | pretty | just(?! (${COUNT}|means)) | nice | fun | cool | et cetera | etc |
    and so on`,
  illustration: `for (example|instance) | (an|this|our|one) example | suppose | imagine | let's say |
    consider | notice (what|how) | in (this|our|that) case | would |
    might | could | going to`,
  future: "will | \\w+'ll",

  definition: `(is|are)( \\w+ly| just| like)? (an?|the|what|when|called|known|defined) | called |
    known as | we call | refers? to | means | stands for | definition | consists? of | states that |
    says that | measures | tells (you|us) | describes | represents | if and only if | exactly when |
    (two|three|four|five|six) (\\w+ ){0,4}\\w+[,:] [\\w -]+(,| and)`,
  reason: `because | since | therefore | so that | (is|that's) why | the reason | leads? to |
    led to | results? in | causes? | caused | depends? on | determines? | due to | in order to |
    allows? | makes it | proportional | whereas | rather than | instead of | unlike |
    difference between | than`,
  emphasis: `important(ly)? | key | crucial(ly)? | essential | fundamental | main | remember |
    keep in mind | the point is | takeaway | upshot | rule of thumb | in other words |
    in short(?![- ]) | in summary | to (sum up|summari[sz]e) | bottom line | it turns out |
    the goal`,
  advice: `should(n't)? | must | recommend | good idea | better to | best (to|way|practice) |
    make sure | be careful | avoid | mistake | (need|needs|have|has) to | cannot | requires?`,
  generality: `always | never | usually | typically | generally | in general | in practice | often |
    commonly | every | any | each | whenever | tends? to | law | theorem | principle | rule |
    if and only if | exactly when`,
  measure: `\\d+(?=%) | \\d+,\\d{3} | \\d+(st|nd|rd|th) | (m|b|tr)illion | per ?cent | degrees |
    century |
    (${COUNT}|an|half a) (hours?|minutes?|seconds?|days|weeks|months|years|times (more|less|as|
    \\w+er)) | \\d+ \\w+ (per|an?) | \\d+ (milli|kilo|centi|micro|nano)?(met(re|er)|gram|lit(re|er)|
    mil|mile|volt|joule|calorie|dollar|pound|euro|ton)s?`,
}
