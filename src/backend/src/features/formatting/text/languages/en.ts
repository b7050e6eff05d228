import { wordList } from '@hearleaf/contracts'
import { phrasePattern } from '../phrases'
import { counting, type Vocabulary } from '../vocabulary'

export const en: Vocabulary = {
  stopwords: wordList(`a about above actually after again against ah all almost along already
    alright also although always am among an and another any anybody anyone anything anyway are
    aren't around as at away back basically be because been before being below between bit both
    but by can can't cannot could couldn't definitely did didn't do does doesn't doing don't done
    down during each either else enough especially essentially etc even ever every everybody
    everyone everything exactly few for from get gets getting go goes going gone gonna got gotta
    had hadn't has hasn't have haven't having he he'd he'll he's her here here's hers herself hey
    him himself his how however i i'd i'll i'm i've if in indeed instead into is isn't it it'd
    it'll it's its itself just kind kinda least less let let's like little lot lots many may maybe
    me might mine mm mm-hmm more most much must my myself neither never no nobody none nor not
    nothing now obviously of off often oh ok okay on once one ones only onto or other others
    otherwise our ours ourselves out over own per perhaps please pretty probably quite rather
    really right same shall she she'd she'll she's should shouldn't simply since so some somebody
    somehow someone something sometimes somewhat somewhere sort still stuff such sure than that
    that'd that'll that's the their theirs them themselves then there there's therefore these they
    they'd they'll they're they've thing things this those though through thus till to too toward
    towards uh-huh under unless until up upon us usually very via vs
    wanna was wasn't we we'd we'll
    we're we've well went were weren't what what's whatever when whenever where where's whereas
    whether which while who who's whom whose why will with within without won't would wouldn't
    yeah yep yes yet you you'd you'll you're you've your yours yourself`),
  negation: phrasePattern([
    'not|no|never|none|nothing|nobody|nowhere|neither|nor|without|cannot|nope',
    "\\p{L}+n['’]t",
    '(?:do|does|did|is|are|was|were|has|have|ca|wo|would|could|should)nt',
  ]),
  falseNegation: phrasePattern(["why (?:don't|not)", 'no,? wait', ", (?:is|does|do)n't \\w+\\?"]),
  command: phrasePattern([
    '(?:ignore|disregard|forget|override) (?:\\S+ ){0,2}(?:your|previous|prior|earlier|above|all) (?:\\S+ ){0,2}(?:instructions|prompts?)',
  ]),
  fractions: phrasePattern(['half|halves|quarters?|thirds?|eighths?|dozen|twice|double']),
  pivots: phrasePattern([
    '(?:in|de)creas\\w+|reduc\\w+|more|less|fewer|higher|lower|faster|slower|larger|smaller',
    'before|after|above|below|always|only|all|must|positive|negative|better|worse',
  ]),
  condition: phrasePattern(['if|unless|when|whenever']),
  numberWords: {
    ...counting(
      `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
      fifteen sixteen seventeen eighteen nineteen`,
      0
    ),
    ...counting('twenty thirty forty fifty sixty seventy eighty ninety hundred', 20, 10),
    thousand: 1e3,
    million: 1e6,
    billion: 1e9,
  },
  numberJoiner: 'and',
}
