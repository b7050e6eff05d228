import type { CuePhrases } from '../../cues'

const PEOPLE = `people | students | everyone | everybody | (many|most|some|a lot) of (you|us) |
  beginners | some(body|one) always | parents`
const TRUE = `true | right | correct | accurate | the case | so(?=[,.]) |
  (what|how) (\\w+ ){0,2}(happens|happened|works)`
const FALSE = `wrong | false | untrue | incorrect | nonsense | rubbish | backwards | mistaken |
  an? (\\w+ )?(myth|lie|misconception|fallacy|legend|misunderstanding)`

export const retractions: Partial<CuePhrases> = {
  correction: `(no|oh),? (wait|sorry|hang on) |
    (wait|actually|sorry|hang on),? no(?=[,.]| (you|let's|it's|make|sorry|wait) ) |
    (no,? )?what am i saying |
    (sorry, )?(i meant( to say)?(?! to)|i misspoke|i should have said|that should (be|say|read)|
    make that(?= \\d)) | (scratch|strike) that | i tell a lie | correction(?=[,:])`,
  apology: `(sorry|excuse me|pardon me|i beg your pardon)(, i mean)?(?! (about|for|to|if|that)) |
    i mean(?=,? \\d) | or rather | (wh)?oops | (hang on|hold on|wait|no)(?=, (it's |about )?\\d) |
    my (mistake|bad) | (?<=^|[.!] )no(?=,)`,
  belief: `(${PEOPLE})( \\w+){0,2} (thinks?|thought|believe[ds]?|assume[ds]?|imagine|tell you|told|
    (say|write)s? that) | you('d| would| might| may| probably)( \\w+)? (think|expect|assume|guess|
    imagine)(?! (of|about)) | tempt(ing|ed) to | you('ve| have| may have| might
    have| were)( \\w+){0,2} (heard|been told|been taught|taught|told) | (it was|it's|it is)
    (once|long|often|widely|commonly) (thought|believed|said|assumed|claimed) |
    used to (think|believe)`,
  myth: `(there's|there is|here's|here is|first|second|third|next|another|one more)( [\\w']+){0,3}
    (myth|misconception|fallacy)(?! (is|that|was))(?![^.]* that ) |
    (myth|misconception) number \\w+(?=\\.$) |
    (intuition|story|argument|myth|legend|thinking) goes( something)? like this |
    (agree with|believe) (this|the following)( statement| claim)?(?=[.:]) | true or false(?=[.?:]) |
    (know|heard) the (myth|legend)(?=[.:]) |
    (${PEOPLE}|they)('ll)?( \\w+){0,2} (say|tell you|write|think) (this|the same thing|the
    following) | what (i|you) (\\w+ )?hear(?=( \\w+){0,3}[.:])`,
  denial: `((that|this|it|which)('s| is| was| turns out to be| turned out to be)|
    they('re| are| were))(,? (\\w+ly|just|all|also|quite|dead|plain|of course|in fact),?){0,2}
    (${FALSE}|not( \\w+ly| quite)? (${TRUE}))(?! (to|that) ) |
    (that|this|it) (isn't|wasn't)( \\w+ly| quite)? (${TRUE})(?! (to|that) ) |
    (don't|do not) (believe|fall for) (it|that|them|a word) |
    (that|this) (gets|has) (it|things)( \\w+ly)? (${FALSE}) | but no(?=[.!]) |
    we now know (that )?(that's|this is|it's) (${FALSE}|not) |
    (sadly|unfortunately) that's (${FALSE}) |
    (?<=^|[.?!,] )(wrong|false|nope|not (so|true|quite|really|at all)|(no,? )?(it|he|she|they)
    (is|are|was|were|do|does|did|ca|can|wo|will)(n't| not)|(no,? )?(it's|they're) not)(?=[.!]) |
    that's (the (story|myth|legend)|what (\\w+ ){1,3}(used to )?(think|thought|believed?)) |
    i( really)? don't (think (it is|so)|buy (it|that))(?=[.!]) |
    (none|neither|not a word) of (that|this|those|it) is true | nothing could be further |
    the (opposite|reverse) is (true|the case) |
    it's (\\w+ )?the (other way (a)?round|opposite|reverse) | quite the (opposite|reverse) |
    on the contrary | (that|this|which|it)('s| is| sounds| seems) [^.]{0,60}(and|but)
    ((it's|it is|they're) (\\w+ly )?(${FALSE}|not (${TRUE}))|it doesn't (work|hold)(?=\\.))`,
  asksAssent: `agrees? | (is|was) (that|this|it) (${TRUE}) | sounds? (right|reasonable|plausible) |
    (buy|believe|happy with) (that|this|it)`,
}
