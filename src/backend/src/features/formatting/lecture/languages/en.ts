import type { LectureLanguage } from '../cues'

const WE_WILL = `(we|i)(('re|'m| are| am)( \\w+)? (going to|gonna|about to)|'ll| will| shall|
  ('d| would) like to| wanna| want(ed)? to)`
const DISCUSS = `get to grips with | (talk|talking|speak|think|learn)( \\w+){0,3} about | (take a )?look(ing)? at |
  discuss(ing)? | cover(ing)? | (get|go|dig|dive|jump)( \\w+)? (into|to|over|through) |
  (start|begin) (with|by) | turn( \\w+){0,2} to | focus on | introduce | explain | study | explore |
  examine | tackle | describe | consider | come to | deal with`
const SESSION = 'lecture | lesson | class | video | session | talk | episode | chapter | seminar'
const EXAM = `(?<!(physical|clinical|eye|\\w+(al|ic)) )exam | (final|practical|oral) exam | midterm | quiz | osce | viva`
const PEOPLE = `people | students | everyone | everybody | (many|most|some|a lot) of (you|us) | beginners |
  some(body|one) always | parents`
const EXPERTS = `we | you | i | people | they | \\w+(ists|ians|ers|ors)`
const TRUE = `true | right | correct | accurate | the case | so(?=[,.]) | (what|how) (\\w+ ){0,2}(happens|happened|works)`
const FALSE = `wrong | false | untrue | incorrect | nonsense | rubbish | backwards | mistaken |
  an? (\\w+ )?(myth|lie|misconception|fallacy|legend|misunderstanding)`
const TASK = `read | re-?read | review | revise | finish | skim | study | do(?! (you|we|i|not|they)) | solve | complete |
  prepare | try | work through | write | bring | watch | practi[sc]e | memori[sz]e | learn | submit | upload |
  (hand|turn) in | answer | attempt | pick | choose | find | listen to | email | sign up | have a (go|look) at | look over | go over | come (in|prepared|ready) | jot | draw | make a | post | print | download`
const CONCEPT = `effect | law | principle | rule | theorem | theory | hypothesis | paradox | fallacy | bias | cycle | reflex | doctrine`
const COUNT =
  '\\d+ | one | two | three | four | five | six | seven | eight | nine | ten | eleven | twelve'
const NEXT_CLASS = `(the |our |your )?(next (time|week|class|lecture|session|lesson|meeting)|tutorial|seminar)`
const DAY = '(mon|tues|wednes|thurs|fri|satur|sun)day | tomorrow | tonight | midnight | noon'

export const en: LectureLanguage = {
  nouns: 'tagged',
  closingHeading: 'Summing up',
  overview: 'Covers %.',

  leadIn: `so(?! (far|long|much|many|that (we|you|it|the))) | and( then)? | then(?= there) | though(?=,) | but | now(?! that) | okay | ok |
    al(l )?right | well(?=,) | right(?=,) | yeah | yes | oh | anyway | basically | essentially |
    actually | really | of course | obviously | again | also | indeed | in fact | after all | i mean(?! that) |
    like(?=,| (you|we|if|it|there|when)) | you know(?=,) | you see(?=,) | by the way | however(?=,) |
    similarly(?=,) | likewise | additionally | in addition(?=,) | furthermore | moreover | finally |
    lastly | (as|like) (i|we) (said|mentioned|saw|discussed|talked)( \\w+){0,2}(?=,) |
    ((quite |more |most )?importantly|specifically|interestingly|unfortunately|clearly|overall|great|
    as a result|in particular|in addition to that|either way|long story short)(?=,) |
    (what )?(this|that) (means|tells us|shows)( is)? that | we (know|see|saw|can see|learned) that(?! (is|was|from|because|by|for|already) )(?![,.]) | as a (quick )?reminder |
    as you (can see|know)(?=,) | in other words | that is(?=,) | to be (clear|honest|fair) |
    (in|to) (summary|short|conclusion|sum up|summari[sz]e|recap)(?=,) | on the (flip side|other hand) |
    (you (can|should|might) )?(remember|notice|note|recall|keep in mind)( that(?! (is|was) )(?! \\w+([,.]| (for|because|from) ))|(?=,)) |
    here's (a|the|one)( \\w+){1,4}(?=[:,]) | it turns out( that|(?=,)) | (a |as a )?(quick )?side note(?=,) |
    (it's|it is) (important|worth) (to (note|remember)|noting|mentioning) that |
    (the|my|one) (\\w+ )?(point|thing|idea|takeaway|upshot)( here| to remember)? is( that|(?=,)) |
    ((first|second|third|fourth)(ly| thing| of all)?|number (one|two|three|four|five)|next|no|look|listen|incidentally|honestly)(?=,) |
    the (first|second|third|last|other)( \\w+)? is that | whereas(?=[^,]*(,[^,]*,[^,]*)?$) |
    put simply | simply put | in a (word|nutshell)(?=,) |
    as said(?=,)`,
  tail: `(?<=, )(right|okay|ok|yeah|you know|so to speak|as i said|as we saw)| basically | or something( like that)? |
    or whatever | and (that|this) (sort|kind) of (things?|stuff) | and (stuff|things) like that |
    (?<=, )(by the way|incidentally|honestly|believe it or not|which is (\\w+ ){0,2}(cool|nice|neat|fun|great|amazing|interesting))`,
  padding: `basically | (?<![.?!] )actually | literally |
    (?<=\\b(is|are|it's|just|to|you|we|and|they) )(kind|sort) of(?! like) |
    (?<=\\b(a|an|the|these|of|on|contains?|provides?|there's|with|for|in|because|but|as|use|have|has|get|take) )like(?! \\d)`,
  looseJoint: 'and(?! then| so on) | so(?! that) | but',
  contrast: 'but | however | on the other hand',
  subordinate: 'if | when | whenever | although | because(?! of) | which | who | where | unless',
  condition: `if | when | whenever | unless | suppose | imagine | say | says | said | assume |
    assuming | although | though | while | since | once | thought | believed | claim(s|ed)? | told`,

  leaning: `it(?!('s| is) (\\w+ ){1,4}to )('s|'ll)? | its | they('re|'ll|'ve)? | their | this | these |
    that('s)? | those | he('s)? | she('s)? | his | her | which | such | both(?! \\w+ and) | either |
    then | like | namely | yet | otherwise | instead(?! of) | because | or | as in | here('s)? | the (other|same|latter|former|rest|ones?) |
    the (first|second|third|last)( one)? (is|was) | others | therefore | thus | hence | rather |
    (in|for|with|from|by|after|to do|at|because of) (this|that|these|those|both)`,
  sequel: `it('s)? | they('re)? | (this|that|these|those)('s|(?= (is|are|was|were|\\w+s|can|will) )) | he | she | because | which`,
  pronoun: "it | it's | its | they | they're | them | their | he | she | his | that's",
  pointing: `this | these | those | here | over there | (that|which) one | (in|of|to|at|for|with|by|on|from|do|if|than|about|like|use|uses|add|beyond) that |
    (left|right)-hand | the (red|green|blue|yellow|purple) (?!light|blood)\\w+ | click |
    on the (left|right|screen|board|slide) | (you|we)( can|'ll)? see | shown | axis | the (first|second|former|latter)(?= (in|is|until|one) |[,.]) | (that|those) (\\w+) (is|was|has) | the same thing | the following |
    (graph|figure|table|plot|picture|diagram) (\\w+ ){0,3}shows |
    is the (opposite|reverse) | the same way | like (that|so) | this guy`,
  question: `(is|are|does|do|did|can|could|should|would|was|isn't|wouldn't) (it|you|we|i|there|that|this|the) |
    (how|what|why|where) (do|does|did|can|should|are|is (the|an?|this|that|it)|about|if)`,
  speaker: `(?<!\\b(war|type|\\w*phase|stage|class|part|photosystem|meiosis|charles|elizabeth|james|lambda|minus|plus|current) )i |
    i'm | i've | i'll | i'd | me | my | myself`,
  audience: "you | your | you're | you'll | we | we're | we've | our | us",
  stagecraft: `${WE_WILL} | let's | let me | let us | (lecture|lesson|video)s? |
    (this|last|next|previous|our|today's) (${SESSION}) | in class | the (session|talk|episode) | slides? | (the|this) course |
    (a|the|lunch) break | the (notes|chat|exercises?) | (any|good|some|your|more|other) questions? |
    thanks? | sorry | welcome | hello | bye | today | tomorrow | yesterday | (last|next) (time|week) |
    in a (moment|minute|second|bit) | later on | earlier | so far | right now | mention(ed)? |
    (talk|talked|talking) about | discuss(ed)? | we (saw|just) | viewers? | (of|for) you |
    office hours | moodle | canvas | blackboard | handouts? | hands up | (this|one) semester | any(one|body)(?=.*\\?)`,
  stumble: `(the|an|a|of|to|and|or|but|if|when|is|it's|your|in|with|can|you|we)(?=, (?!for (example|instance)|in (fact|general|practice)|of course|say))|
    (the|an|your|our) (the|a|it|we|you|i|that|this|is|and|so|in)(?!-) | (the|and|or|but|because|if|your|so|although|which)(?=\\W*$) |
    (two|three|four|five|six) (\\w+ )?(principle|type|kind|stage|step|reason|rule|component)s(( of( \\w+){1,6})? (are|were)|(?=,))(?![^.]* (and|or) )(?!([^.,]*,){2})`,
  hedge: `maybe | perhaps | probably | hopefully | i (think|guess|suppose|believe|(?<!which i )mean|hope) |
    (don't|not) (know|sure) | somehow | or something`,
  chatter: `yeah | yes | okay | ok | oh | like(?! \\w+ing) | stuff | (?<!(${COUNT}) )things? | really | mess | well(?=,) | something | whatever | you know |
    (kind|sort) of | a bit | bunch | gonna | guys? | pretty | just(?! (${COUNT}|means)) | nice | fun | cool |
    et cetera | etc | and so on`,
  illustration: `for (example|instance) | (an|this|our|one) example | suppose | imagine | let's say |
    consider | notice (what|how) | in (this|our|that) case | would |
    might | could | going to`,
  correction: `(no|oh),? (wait|sorry|hang on) | (wait|actually|sorry|hang on),? no(?=[,.]) | (no, )?what am i saying |
    (sorry, )?(i meant( to say)?(?! to)|i misspoke|i should have said|that should (be|say|read)|make that(?= \\d)) | (scratch|strike) that | i tell a lie | correction(?=[,:])`,
  apology: `(sorry|excuse me|pardon me|i beg your pardon)(, i mean)?(?! (about|for|to|if|that)) | i mean(?=,? \\d) | or rather |
    (wh)?oops | (hang on|hold on|wait|no)(?=, (it's |about )?\\d) | my (mistake|bad)`,
  belief: `(${PEOPLE})( \\w+){0,2} (thinks?|thought|believe[ds]?|assume[ds]?|imagine|tell you|told|(say|write)s? that) |
    you('d| would| might| may| probably)( \\w+)? (think|expect|assume|guess|imagine)(?! (of|about)) | tempt(ing|ed) to |
    you('ve| have| may have| might have| were)( \\w+){0,2} (heard|been told|been taught|taught|told) |
    (it was|it's|it is) (once|long|often|widely|commonly) (thought|believed|said|assumed|claimed) | used to (think|believe)`,
  myth: `(there's|there is|here's|here is|first|second|third|next|another|one more)( [\\w']+){0,3} (myth|misconception|fallacy)(?! (is|that|was))(?![^.]* that ) |
    (myth|misconception) number \\w+(?=\\.$) | (intuition|story|argument|myth|legend|thinking) goes( something)? like this |
    (agree with|believe) (this|the following)( statement| claim)?(?=[.:]) | true or false(?=[.?:]) |
    (know|heard) the (myth|legend)(?=[.:]) |
    (${PEOPLE}|they)('ll)?( \\w+){0,2} (say|tell you|write|think) (this|the same thing|the following) | what (i|you) (\\w+ )?hear(?=( \\w+){0,3}[.:])`,
  denial: `((that|this|it|which)('s| is| was| turns out to be| turned out to be)|they('re| are| were))(,? (\\w+ly|just|all|also|quite|dead|plain|of course|in fact),?){0,2}
    (${FALSE}|not( \\w+ly| quite)? (${TRUE}))(?! (to|that) ) |
    (that|this|it) (isn't|wasn't)( \\w+ly| quite)? (${TRUE})(?! (to|that) ) | (don't|do not) (believe|fall for) (it|that|them|a word) |
    (that|this) (gets|has) (it|things)( \\w+ly)? (${FALSE}) | but no(?=[.!]) | we now know (that )?(that's|this is|it's) (${FALSE}|not) | (sadly|unfortunately) that's (${FALSE}) |
    (?<=^|[.?!,] )(wrong|false|nope|not (so|true|quite|really|at all)|(no,? )?(it|he|she|they) (is|are|was|were|do|does|did|ca|can|wo|will)(n't| not)|(no,? )?(it's|they're) not)(?=[.!]) |
    that's (the (story|myth|legend)|what (\\w+ ){1,3}(used to )?(think|thought|believed?)) | i( really)? don't (think (it is|so)|buy (it|that))(?=[.!]) |
    (none|neither|not a word) of (that|this|those|it) is true | nothing could be further |
    the (opposite|reverse) is (true|the case) | it's (\\w+ )?the (other way (a)?round|opposite|reverse) | quite the (opposite|reverse) | on the contrary |
    (that|this|which|it)('s| is| sounds| seems) [^.]{0,60}(and|but) ((it's|it is|they're) (\\w+ly )?(${FALSE}|not (${TRUE}))|it doesn't (work|hold)(?=\\.))`,
  asksAssent: `agrees? | (is|was) (that|this|it) (${TRUE}) | sounds? (right|reasonable|plausible) | (buy|believe|happy with) (that|this|it)`,

  definition: `(is|are)( \\w+ly| just| like)? (an?|the|what|when|called|known|defined) | called | known as |
    we call | refers? to | means | stands for | definition | consists? of | states that | says that |
    measures | tells (you|us) | describes | represents |
    if and only if | exactly when |
    (two|three|four|five|six) (\\w+ ){0,4}\\w+[,:] [\\w -]+(,| and)`,
  reason: `because | since | therefore | so that | (is|that's) why | the reason | leads? to | led to |
    results? in | causes? | caused | depends? on | determines? | due to | in order to | allows? |
    makes it | proportional | whereas | rather than | instead of | unlike | difference between | than`,
  emphasis: `important(ly)? | key | crucial(ly)? | essential | fundamental | main | remember |
    keep in mind | the point is | takeaway | upshot | rule of thumb | in other words | in short(?![- ]) |
    in summary | to (sum up|summari[sz]e) | bottom line | it turns out | the goal`,
  advice: `should(n't)? | must | recommend | good idea | better to | best (to|way|practice) |
    make sure | be careful | avoid | mistake | (need|needs|have|has) to | cannot | requires?`,
  generality: `always | never | usually | typically | generally | in general | in practice | often |
    commonly | every | any | each | whenever | tends? to | law | theorem | principle | rule |
    if and only if | exactly when`,
  measure: `\\d+(?=%) | \\d+,\\d{3} | \\d+(st|nd|rd|th) | (m|b|tr)illion | per ?cent | degrees | century |
    (${COUNT}|an|half a) (hours?|minutes?|seconds?|days|weeks|months|years|times (more|less|as|\\w+er)) | \\d+ \\w+ (per|an?) |
    \\d+ (milli|kilo|centi|micro|nano)?(met(re|er)|gram|lit(re|er)|mil|mile|volt|joule|calorie|dollar|pound|euro|ton)s?`,

  opener: `(and |so |but |okay,? |ok,? )?now | (okay|ok|al(l )?right|great|good),? (so|let's|now) | al(l )?right | next |
    finally | lastly | another | (second|third)(ly)?(?=,) | by the way | so far | before (we|i) |
    (so,? |but )(what|how|why) | to (see|understand|answer|start|begin) | speaking of |
    (okay|ok|right)(?=,) | (and |so |and so )(finally|lastly) | last (bit|thing|part|one) |
    and then(?= \\w+\\.$)`,
  transition: `(move|moving)( on)?( now)? (on )?to(?= (?!the (left|right|other|top|bottom)))(?<=(let's|let us|we|we'll|i|i'll|now|so|^),? mov\\w+( \\w+){1,3}) |
    (i|we)( now)? (turn|come)( now)? to | (now|next),? (on to|onto|for(?= [\\w ]{1,25}\\.$)) | next up( is)? | (next|last|final) bit( is)? |
    (let's|let us|let me|${WE_WILL}|time to|shall we|should we)( \\w+){0,2} (${DISCUSS}) |
    (move|moving) on( to)? | (brings|leads|takes) (us|me|you) to | now that (we|you) |
    (next|second|third|last|final|another) (\\w+ )?(topic|part|section|subject|thing)( is)? |
    (we're|we are|welcome) back | side note | to (sum up|summari[sz]e|wrap up|recap) | in (summary|conclusion) |
    on to(?<=^on to)`,
  aim: `today,? (we|i)('re|'m| are| am|'ll| will)?( \\w+){0,2} (doing|do|start(ing)?( on| with)?|begin(ning)?( with)?|finish(ing)?|continu(e|ing)( with)?)(?! (by|\\w+ing (about|at)) ) |
    (today|(this|today's) (${SESSION})),?( [\\w']+){0,7}? (${DISCUSS}|about(?! to)|on(?! to))(?! (talk|look|discuss|be|do|cover|learn|start|go|focus|spend|see|try|continue|study|explore|examine|introduce)\\w* ) |
    (topic|subject|goal|aim|plan|business|focus) (\\w+ ){0,3}(today|tonight|${SESSION}) is( to (${DISCUSS}|\\w+))? | today's (topic|subject) is | here,? we (${DISCUSS}) |
    (this|today's|welcome( \\w+){1,9}) (${SESSION}) (on|about) | (${SESSION}),? is called | ${WE_WILL}( \\w+){0,4} (${DISCUSS}) |
    (topic|subject|theme) this (morning|afternoon|evening|week) is |
    (take|walk) you through`,
  today: `today | (this|today's) (${SESSION}) | this (morning|afternoon|evening|week) | tonight`,
  noTopic: `definitions?(?! of) | housekeeping | announcements | admin | logistics | recap | homework | everyone | everybody | guess(es)? |
    (?<=^)(think|consider|look|talk|read|creat|tak|writ|load)ing |
    morning | afternoon | evening | tonight`,
  digression: `because | which | so | but | today | now | first(?=\\W*$) | next(?=\\W*$) | for a (\\w+ )?(bit|while|moment|minute|second) |
    in (\\w+ ){0,3}detail | and (then|we|i|you|see|in particular) | a (little )?bit | again |
    (specifically|briefly|quickly) |
    and \\w+ (it|them|this)(?<!(why|how|what) it)`,
  asks: 'what | why | how',
  greeting: 'hello | hi | welcome | good (morning|afternoon|evening)',
  anotherDay: `(next|last|previous) (time|week|${SESSION}) | tomorrow | yesterday | later`,
  conclusion: `to (sum up|summari[sz]e|conclude|wrap up) | summing up | in (summary|conclusion|short(?![- ])) |
    takeaway | take-home | rule of thumb | (thing|important) to remember | bottom line | upshot | (main|key|whole|central|big) (point|idea|message|lesson) |
    (most|is the|here's the) important (thing|point|idea|part) |
    if you (only )?(take|remember) (just |only )?(one thing|nothing else)(?!.{0,25}(that|this)\\.$)`,

  defines: `((is|are|(can|may) be)( \\w+ly| just)? (defined (as|to be)|short for|the (name|term|word) for)) | refers? to | (just |simply )?(?<!-)means(?! that) |
    (?<=\\p{Lu}\\d? )stands for | (is|are|(?<=, )(this is|that's|it's))( just| basically)?(?= (when|(?<=, \\w+( is|'s) )where|one (that|where|in which)) ) | (?<=(${CONCEPT}) )(states|says) that |
    (?<=\\w+ \\w+ (${CONCEPT}) )is(?= (the|an?) (idea|finding|tendency|principle|claim|view|observation|rule|process|fact) ) |
    (occurs|happens|arises|is reached)(?= when )`,
  copula:
    "is your | (is|are|was|were|equals|measures|(?<=, )(it's|that's|that is|this is|they're))( (just|simply|basically|essentially|really|actually))?",
  remark: `(an?|the) (bit|little|lot|good|great|very|really|nice|big (part|deal|\\w+ (of|for))|huge|important|same|first|second|last|next|other|one|only|most|
    more|least|main|key|opposite|reverse|reason|problem|(\\w+ )?example|bad|pretty|(?!(inter|t|for|requ|prot|cont|harv|small|simpl|low|short)est)\\w+est)`,
  particular: 'the',
  field:
    '(in|for) (\\w+ ){0,2}\\w+(?=,) | (technically|formally|strictly speaking|roughly|by definition)(?=,)',
  introduces: `by | when (${EXPERTS}) (say|talk about|speak of) | (${EXPERTS})( \\w+ly)? define | what (we|i) mean by | the definition of`,
  explains: '(we|i|they)( just| simply)? mean | (?<!such )as | is',
  asksMeaning: "what('s| is| are)( exactly)? | what do (we|i) mean by",
  givesMeaning:
    "(it's|it is|they're|they are|that's|this is|these are)( just| basically| simply)?(?= (an?|the|when) (?!(bit|little|lot|good|very|really|same) )) | (it|that|this) means( that)? | (we|i) mean(?!,)",
  names: `((is|are|was|were|it's|that's|they're)( what's| what is)?|what's|something)(?<!(file|folder|directory|variable|frame|column|team|${SESSION}),? is)( \\w+ly| also| often| sometimes)? (called|known as|termed|referred to as|said to be)( its| their| your)? |
    (?<=\\w,? )(?<!(file|folder|directory|variable|frame|column|team|be|i|we|he|she|they|who|is|was|\\w+ly|${SESSION}),? )(called(?! (an?|the|for|on|in|off) )|known as) |
    (?<=\\b(an?|these|this) ([\\w-]+ ){1,3})(?<!(file|folder|directory|variable|frame|column|team|be|is|\\w+ly) )called | so-called |
    (((is|are|that's) )?what( \\w+){1,2}|${EXPERTS}|s?he)( would| \\w+ly| often| sometimes)? (calls?( (this|these|that) \\w+(?= (an?|the) )| (this|that|it|these|them))?|refer to( (this|that|it|these|them))? as) |
    the (\\w+ )?(word|term|name) ((we use )?for (this|that|it)|we use) is | the \\w+(al|ic|cy|er) (word|term|name) is |
    (uses?|coined) the (word|term|phrase) | \\w+'s (word|term|name) for( \\w+){1,4} is | has a name, | (by|given) the name( of)? | dubbed |
    (that's|(that|this|which) is)(?= the ([\\w'-]+ ){1,2}(${CONCEPT})\\.) |
    (?<=(^|[^\\w'])(when|if) .*, )we're talking about | the (word|term|name) for( \\w+){1,5} is`,
  identifies:
    "(is|are|(?<=^|, |and |so )(that's|this is)) (the|its|their|your) | (?<=^|, |and )that's",
  glosses: `(which|that) (is|are)( \\w+ly| just)?(?= (an?|the|when) ) | which (just )?means( that)? | meaning( that)? | by which (i|we) mean | that is to say | i\\.e |
    that is, | (?= (an?|the) (\\w+ ){1,2}(of|that|which|where|in which) ) | (?= (in which|whereby) )`,
  article: 'a | an | the',
  generic:
    '(system|code|resource|project|object|effect|test|item|program|value|process|model|group|work|level|form|area|team|user|tool|service)(e?s)? | data | world | information',
  abstract: `\\w{3,}([ts]ion|ment|ism|sis|ity|ence|ance|ology|ating)s? |
    \\w{5,}(al|ive)`,
  link: 'of',
  vague: `(way|example|idea|case|time|question|answer|problem|point|part|fact|reason|sense|type|
    version|situation|topic|detail|moment|minute|second|hour|day|week|year|end|side|place|name|person|
    guy|folk|couple|bunch|step|result|term|note|slide|page|screen|exercise|section|course|break|look|
    one|two|three|four|five|half|amount|number|goal|thought|approach|purpose|context|issue|instance|method|technique|pair|solution|variety|
    discussion|comment|link|student|viewer|picture|story|top|bottom|rest|middle|beginning|use|
    make|take|want|need|know|think|see|say|mean|give|come|put|tell|talk|call|show|start|happen|keep|
    find|ask|seem|guess|remember|notice|${SESSION})s? | people | today | tomorrow | plus | minus |
    equals? | squared | different | good | great | nice | big | little | whole | new | first | next | last |
    previous | certain | particular | specific | given | various | important | interesting | actual |
    possible | huge | exact | correct | separate | similar | entire | able | main | final | several | third | making | taking | using | used | looking | talking |
    saying | thinking | trying | try | made | said | called | thanks? | hello | bye | sorry`,

  assignment: `(for|as) (your )?homework | homework(?<=^homework)(?=[,:]) | (^|(your|the|today's|this week's) )(homework|reading|assignment)( \\w+){0,3} is (to|chapters?|on|the|pages?|questions?|exercises?) |
    (be|is|are|not|appears?|(come|comes|turns?|shows?) up|it's|that's|put \\w+|questions?|(ask|asked|calculation)( \\w+){0,4}) (on|in) (the|your|our)( next)? (${EXAM}|(test|final)(?! (?!on|next|and|so|for)\\w)) |
    examinable | (${EXAM}) (questions?|material|will|won't|covers?) | (?<!(was|were) )(for|in|on) (the|your) (${EXAM}) | examiners? (love|like|want|look)s? |
    (for|on|in) the (test|final)(?=,? (on (${DAY})|next week|i('ll| will| won't)|you('ll| will| won't))) |
    (${TASK}) (\\w+ ){0,4}(chapters?|pages?|sections?|exercises?|problems|questions) (${COUNT}) |
    leave (\\w+ ){1,4}as (an exercise|homework) | (don't|not|won't) (need|have) to memori[sz]e | i('ll| will| won't|'m going to) (test|examine|quiz) you |
    comes? up (\\w+ ){0,2}every year | (for|worth) (${COUNT}) marks`,
  coursework: `homework | problem sets? | p-?sets? | assignments? | essays? | (lab|project) (reports?|proposals?) |
    (term|your) (papers?|projects?) | worksheets? | exercise sheets? | (${EXAM})s? | office hours | reading list |
    your (\\w+ ){1,2}(papers?|reports?|drafts?) | coursework | (about|for) the examination | presentations | portfolios? (are|is) due |
    (the|your|required) readings?(?= (for|is|are|this|next) ) |
    \\w+ credits |
    your (\\w+ ){0,2}(logs?|tests?(?= (is|are|will) ))|your presentation |
    write-?ups?`,
  due: `(for|by|before) ((next )?(${DAY})|${NEXT_CLASS})`,
  task: `(please |also |don't forget to |remember to |make sure (you|to) |i('d like| want) you to )?(${TASK})(?! (is|are|of|was|has) )`,
  material: `chapters? | pages? | sections? | questions | exercises? | articles? | (text)?book | papers? | (the|a|your) test(?! \\w{4}) | marks | grades? |
    paragraphs? | words | drafts? | (discussion )?(board|forum) | module | revis(e|ing|ion) | fair game`,
  deadline: `due(?! to) | deadline | (hand|turn)(ed)? (\\w+ ){0,3}in | submit(ted)? | ${DAY} | (next|this) week |
    weeks? from | in \\w+ (weeks|days) | posted | extended | postponed | (open|closed)[- ]book | graded | percent of |
    (by|before) (the end of (the )?(week|month|term|semester)|then|class) | over the weekend |
    (for|before|by) ${NEXT_CLASS} | closes |
    last day |
    (is|are|be) on (the \\d+\\w\\w|(january|february|march|april|may|june|july|august|\\w+ber) \\w+)`,
  request: `i('d like| would like| want| need| expect)( all of| each of)? you to(?! (imagine|remember is|notice|see|look|think|picture|understand|appreciate|focus|pause|consider|realize|feel|take away)) |
    i('ll)? (need|want) your`,
  demand: `you('ll| will| do not| don't| won't)? (need|have) to | you (must|should|can bring|may bring) | (no|full|extra|partial) (credit|marks) | lose marks |
    please | make (\\w+ )?sure | every(one|body) (needs|has) to | i (want|need) an? | don't forget |
    needs? to be in | let me know | there will be an? |
    (each|every) (team|group|student) (should|must|needs) | has to be (\\w+ )?in`,
  examinedThing: `(this|that|these|it)('s|'ll| is| are| will| comes?)( \\w+){0,3} (on|in) the (${EXAM}|test|final)`,
}
