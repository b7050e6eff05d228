import type { CuePhrases } from '../../cues'
import { SESSION } from './shared'

const EXPERTS = `we | you | i | people | they | \\w+(ists|ians|ers|ors)`
const CONCEPT = `effect | law | principle | rule | theorem | theory | hypothesis | paradox |
  fallacy | bias | cycle | reflex | doctrine`

export const terms: Partial<CuePhrases> = {
  defines: `((is|are|(can|may) be)( \\w+ly| just)? (defined (as|to be)|short for|the (name|term|
    word) for)) | refers? to | (just |simply )?(?<!-)means(?! that) | (?<=\\p{Lu}\\d? )stands
    for |
    (is|are|(?<=, )(this is|that's|it's))( just| basically)?(?= (when|(?<=, \\w+( is|'s) )where|
    one (that|where|in which)) ) | (?<=(${CONCEPT}) )(states|says)( that)? | (?<=\\w+ \\w+
    (${CONCEPT}) )is(?= (the|an?) (idea|finding|tendency|principle|claim|view|observation|rule|
    process|fact) ) | (occurs|happens|arises|is reached)(?= (when|where) )`,
  copula: `is your |
    (is|are|was|were|equals|measures|(?<=, )(it's|that's|that is|this is|they're))( (just|simply|
    basically|essentially|really|actually))?`,
  remark: `more | less | (an?|the) (bit|little|lot|good|great|very|really|nice|big (part|deal|\\w+ (of|for))|huge|
    important|same|first|second|last|next|other|one|only|most|more|least|main|key|opposite|reverse|
    reason|problem|(\\w+ )?example|bad|pretty|(?!(inter|t|for|requ|prot|cont|harv|small|simpl|low|
    short)est)\\w+est)`,
  particular: 'the',
  field: `(in|for) (\\w+ ){0,2}\\w+(?=,) |
    (technically|formally|strictly speaking|roughly|by definition)(?=,)`,
  introduces: `by | when (${EXPERTS}) (say|talk about|speak of) | (${EXPERTS})( \\w+ly)? define |
    what (we|i) mean by | the definition of`,
  explains: '(we|i|they)( just| simply)? mean | (?<!such )as | is',
  asksMeaning: "what('s| is| are)( exactly)? | what do (we|i) mean by",
  givesMeaning: `(it's|it is|they're|they are|that's|this is|these
    are)( just| basically| simply)?(?= (an?|the|when) (?!(bit|little|lot|good|very|really|same) )) |
    (it|that|this) means( that)? | (we|i) mean(?!,)`,
  names: `((is|are|was|were|it's|that's|they're)( what's| what is)?|what's|something)(?<!(file|
    folder|directory|variable|frame|column|team|${SESSION}),? is)( \\w+ly| also| often| sometimes)?
    (called|known as|termed|referred to as|said to be)( its| their| your)? |
    (?<=\\w,? )(?<!(file|folder|directory|variable|frame|column|team|be|i|we|he|she|they|who|is|was|
    \\w+ly|${SESSION}),? )(called(?! (an?|the|for|on|in|off) )|known as) | (?<=\\b(an?|these|this)
    ([\\w-]+ ){1,3})(?<!(file|folder|directory|variable|frame|column|team|be|is|\\w+ly) )called |
    so-called | (?<=, )called |
    (((is|are|that's) )?what( \\w+){1,2}|${EXPERTS}|s?he)( would| \\w+ly| often| sometimes)?
    (calls?( (this|these|that) \\w+(?= (an?|the) )| (this|that|it|these|them))?|refer
    to( (this|that|it|these|them))? as) | the (\\w+ )?(word|term|name) ((we use )?for
    (this|that|it)|we use) is | the \\w+(al|ic|cy|er) (word|term|name) is | (uses?|coined) the
    (word|term|phrase) | \\w+'s (word|term|name) for( \\w+){1,4} is | has a name, |
    (by|given) the name( of)? | dubbed |
    (that's|(that|this|which) is)(?= the ([\\w'-]+ ){1,2}(${CONCEPT})\\.) |
    (?<=(^|[^\\w'])(when|if) .*, )we're talking about | the (word|term|name) for( \\w+){1,5} is`,
  identifies:
    "(is|are|(?<=^|, |and |so )(that's|this is)) (the|its|their|your) | (?<=^|, |and )that's",
  glosses: `(which|that) (is|are)( \\w+ly| just)?(?= (an?|the|when) ) |
    which (just )?means( that)? | meaning( that)? | by which (i|we) mean | that is to say | i\\.e |
    that is, | (?= (an?|the) (\\w+ ){1,2}(of|that|which|where|in which) ) |
    (?= (in which|whereby) )`,
  article: 'a | an | the',
  generic: `(system|code|resource|project|object|effect|test|item|program|value|process|model|group|
    input|output|work|level|form|area|team|user|tool|service)(e?s)? | data | world | information`,
  abstract: `\\w{3,}([ts]ion|ment|ism|sis|ity|ence|ance|ology|ating)s? |
    \\w{5,}(al|ive)`,
  link: 'of',
  vague: `(way|example|idea|case|time|question|answer|problem|point|part|fact|reason|sense|type|
    version|situation|topic|detail|moment|minute|second|hour|day|week|year|end|side|place|name|
    person|guy|folk|couple|bunch|step|result|term|note|slide|page|screen|exercise|section|course|
    break|look|one|two|three|four|five|half|amount|number|goal|thought|approach|purpose|context|
    issue|instance|method|technique|pair|solution|variety|discussion|comment|link|student|viewer|
    picture|story|top|bottom|rest|middle|beginning|use|make|take|want|need|know|think|see|say|mean|
    give|come|put|tell|talk|call|show|start|happen|keep|find|ask|seem|guess|remember|notice|
    ${SESSION})s? | people | today | tomorrow | plus | minus | equals? | squared | different |
    good | great | nice | big | little | whole | new | first | next | last | previous | certain |
    particular | specific | given | various | important | interesting | actual | possible | huge |
    exact | correct | separate | similar | entire | able | main | final | several | third | making |
    taking | using | used | looking | talking | saying | thinking | trying | try | made | said |
    called | thanks? | hello | bye | sorry`,
}
