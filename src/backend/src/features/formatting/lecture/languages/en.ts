import type { LectureLanguage } from '../cues'

const WE_WILL = `(we|i)(('re|'m| are| am)( \\w+)? (going to|gonna|about to)|'ll| will| shall|
  ('d| would) like to| wanna| want(ed)? to)`
const DISCUSS = `(talk|talking|speak|think|learn)( \\w+){0,3} about | (take a )?look(ing)? at |
  discuss(ing)? | cover(ing)? | (get|go|dig|dive|jump)( \\w+)? (into|to|over|through) |
  (start|begin) (with|by) | turn( \\w+){0,2} to | focus on | introduce | explain | study | explore |
  examine | tackle | describe`
const SESSION = 'lecture | lesson | class | video | session | talk | episode | chapter | seminar'
const EXAM = 'exam | midterm | quiz | final exam'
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
    (what )?(this|that) (means|tells us|shows)( is)? that | we (know|see|saw|can see|learned) that(?! (is|was)) | as a (quick )?reminder |
    as you (can see|know)(?=,) | in other words | that is(?=,) | to be (clear|honest|fair) |
    (in|to) (summary|short|conclusion|sum up|summari[sz]e|recap)(?=,) | on the (flip side|other hand) |
    (you (can|should|might) )?(remember|notice|note|recall|keep in mind)( that(?! (is|was) )(?! \\w+([,.]| (for|because|from) ))|(?=,)) |
    here's (a|the|one)( \\w+){1,4}(?=[:,]) | it turns out( that|(?=,)) | (a |as a )?(quick )?side note(?=,) |
    (it's|it is) (important|worth) (to (note|remember)|noting|mentioning) that |
    (the|my|one) (\\w+ )?(point|thing|idea|takeaway|upshot)( here| to remember)? is( that|(?=,))`,
  tail: `(?<=, )(right|okay|ok|yeah|you know|so to speak|as i said|as we saw)| basically | or something( like that)? |
    or whatever | and (that|this) (sort|kind) of (things?|stuff) | and (stuff|things) like that`,
  padding: `basically | actually | literally |
    (?<=\\b(is|are|it's|just|to|you|we|and|they) )(kind|sort) of(?! like) |
    (?<=\\b(a|an|the|these|of|on|contains?|provides?|there's|with|for|in|because|but|as|use|have|has|get|take) )like`,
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
    (graph|figure|table|plot|picture|diagram) (\\w+ ){0,3}shows`,
  question: `(is|are|does|do|did|can|could|should|would|was|isn't|wouldn't) (it|you|we|i|there|that|this|the) |
    (how|what|why|where) (do|does|did|can|should|are|is (the|an?|this|that|it)|about|if)`,
  speaker: "i | i'm | i've | i'll | i'd | me | my | myself",
  audience: "you | your | you're | you'll | we | we're | we've | our | us",
  stagecraft: `${WE_WILL} | let's | let me | let us | (${SESSION})s? | slides? | (the|this) course |
    (a|the|lunch) break | the (notes|chat|exercises?) | (any|good|some|your|more|other) questions? |
    thanks? | sorry | welcome | hello | bye | today | tomorrow | yesterday | (last|next) (time|week) |
    in a (moment|minute|second|bit) | later on | earlier | so far | right now | mention(ed)? |
    (talk|talked|talking) about | discuss(ed)? | we (saw|just) | viewers? | (of|for) you`,
  stumble: `(the|an|a|of|to|and|or|but|if|when|is|it's|your|in|with|can|you|we)(?=, (?!for (example|instance)|in (fact|general|practice)|of course|say))|
    (the|an|your|our) (the|a|it|we|you|i|that|this|is|and|so|in) | (the|and|or|but|because|if|your|so|although|which)(?=\\W*$)`,
  hedge: `maybe | perhaps | probably | hopefully | i (think|guess|suppose|believe|mean|hope) |
    (don't|not) (know|sure) | somehow | or something`,
  chatter: `yeah | yes | okay | ok | oh | like | stuff | things? | really | mess | well(?=,) | something | whatever | you know |
    (kind|sort) of | a bit | bunch | gonna | guys? | pretty | just | nice | fun | cool`,
  illustration: `for (example|instance) | (an|this|our|one) example | suppose | imagine | let's say |
    consider | notice (what|how) | in (this|our|that) case | would`,

  definition: `(is|are)( \\w+ly| just| like)? (an?|the|what|when|called|known|defined) | called | known as |
    we call | refers? to | means | stands for | definition | consists? of | states that | says that |
    measures | tells (you|us) | describes | represents`,
  reason: `because | since | therefore | so that | (is|that's) why | the reason | leads? to | led to |
    results? in | causes? | caused | depends? on | determines? | due to | in order to | allows? |
    makes it | proportional | whereas | rather than | instead of | unlike | difference between | than`,
  emphasis: `important(ly)? | key | crucial(ly)? | essential | fundamental | main | remember |
    keep in mind | the point is | takeaway | upshot | rule of thumb | in other words | in short |
    in summary | to (sum up|summari[sz]e) | bottom line | it turns out | the goal`,
  advice: `should(n't)? | must | recommend | good idea | better to | best (to|way|practice) |
    make sure | be careful | avoid | mistake | (need|needs|have|has) to | cannot | requires?`,
  generality: `always | never | usually | typically | generally | in general | in practice | often |
    commonly | every | any | each | whenever | tends? to | law | theorem | principle | rule`,

  opener: `(and |so |but |okay,? |ok,? )?now | (okay|ok|al(l )?right|great|good),? (so|let's|now) | al(l )?right | next |
    finally | lastly | another | (second|third)(ly)?(?=,) | by the way | so far | before (we|i) |
    (so,? |but )(what|how|why) | to (see|understand|answer|start|begin) | speaking of`,
  transition: `(let's|let us|let me|${WE_WILL}|time to|shall we|should we)( \\w+){0,2} (${DISCUSS}) |
    (move|moving) on( to)? | (brings|leads|takes) (us|me|you) to | now that (we|you) |
    (next|second|third|last|final|another) (\\w+ )?(topic|part|section|subject|thing)( is)? |
    (we're|we are|welcome) back | side note | to (sum up|summari[sz]e|wrap up|recap) | in (summary|conclusion)`,
  aim: `(today|(this|today's) (${SESSION})),?( [\\w']+){0,7} (${DISCUSS}|about|on) |
    (topic|subject|goal|aim|plan) (\\w+ ){0,3}(today|${SESSION}) is | today's (topic|subject) is | here,? we (${DISCUSS}) |
    (this|today's|welcome( \\w+){1,9}) (${SESSION}) (on|about) | (${SESSION}),? is called | ${WE_WILL}( \\w+){0,4} (${DISCUSS})`,
  greeting: 'hello | hi | welcome | good (morning|afternoon|evening)',
  anotherDay: `(next|last|previous) (time|week|${SESSION}) | tomorrow | yesterday | later`,
  conclusion: `to (sum up|summari[sz]e|conclude|wrap up) | summing up | in (summary|conclusion|short) |
    takeaway | take-home | rule of thumb | (thing|important) to remember | bottom line | upshot | (main|key|whole|central|big) (point|idea|message|lesson) |
    (most|is the|here's the) important (thing|point|idea|part)`,

  defines: `(is|are)( \\w+ly| just)? defined (as|to be) | refers? to | means(?! that) | stands for |
    (is|are)( \\w+ly| just)?(?= (an?(?! (bit|little|lot|good|great|very|really|nice|big|huge|important) )|the(?! (same|first|last|other|one|only) )|what|when|how|any|one (that|where|in which)) ) |
    (?=((states|says) that | measures|describes|tells (you|us)) )`,
  names: `(is|are|it's|that's|what's|they're|something|\\w+,?)(?<!file|folder|directory|variable|frame|column|team|(${SESSION}),?( is)?|to be)( \\w+ly| also| often| sometimes)? (called|known as|termed|referred to as) |
    (we|you|people|they|\\w+(ists|ians))('ll| will| would| \\w+ly| often)? call( (this|these) \\w+(?= (an?|the) )| (this|that|it|these|them))?`,
  glosses: `(which|that) (is|are)( \\w+ly| just)?(?= (like )?(an?(?! (bit|little|lot) )|the) ) | which means | meaning`,
  article: 'a | an | the',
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

  assignment: `(for|as) (your )?homework | (your|the|today's|this week's) (homework|reading|assignment)( \\w+){0,3} is (to|chapters?|on) |
    (be|is|are|not|appear|come up|comes up|it's|that's|put \\w+) (on|in) (the|your|our)( next)? (${EXAM}|(test|final)(?! \\w)) |
    examinable | (an?|classic|typical) (${EXAM}) question | (${EXAM}) (material|will|won't|covers?) | for the (${EXAM}) |
    (read|review|finish|skim|study|do|solve|complete|prepare|try|work through) (\\w+ ){0,2}(chapters?|pages|sections?|exercises|problems|questions) (\\d+|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve) |
    leave (\\w+ ){1,4}as (an exercise|homework) | (don't|not|won't) (need|have) to memori[sz]e |
    (for|before|by) (the |our )?next (time|week|class|lecture|session),? (please|read|try|do|finish|write|bring|prepare|think|i('d like| want) you|you (should|need|must)) |
    (please|you (should|need to|must)|i('d like| want) you to|make sure)( \\S+){1,10} (for|before|by) (the |our )?(next (time|week|class|lecture|session)|${DAY})`,
  coursework: `homework | problem sets? | p-?sets? | assignments? | essays? | (lab|project) (reports?|proposals?) |
    (term|your) (papers?|projects?) | worksheets? | exercise sheets? | (${EXAM})s? | office hours | reading list`,
  deadline: `due(?! to) | deadline | (hand|turn)(ed)? (\\w+ ){0,3}in | submit(ted)? | ${DAY} | (next|this) week |
    weeks? from | in \\w+ (weeks|days) | posted | extended | postponed | (open|closed)[- ]book | graded | percent of`,
}
