import type { CuePhrases } from '../../cues'
import { COUNT } from './shared'

const EXAM = `(?<!(physical|clinical|eye|\\w+(al|ic)) )exam | (final|practical|oral) exam |
  midterm | quiz | osce | viva`
const TASK = `read | re-?read | review | revise | finish | skim | study |
  do(?! (you|we|i|not|they)) | solve | complete | prepare | try | work through | write | bring |
  watch | practi[sc]e | memori[sz]e | learn | submit | upload | (hand|turn) in | answer | attempt |
  pick | choose | find | listen to | email | sign up | have a (go|look) at | look over | go over |
  come (in|prepared|ready) | jot | draw | make a | post | print | download`
const NEXT_CLASS = `(the |our |your )?(next (time|week|class|lecture|session|lesson|meeting)|
  tutorial|seminar)`
const DAY = '(mon|tues|wednes|thurs|fri|satur|sun)day | tomorrow | tonight | midnight | noon'

export const hints: Partial<CuePhrases> = {
  assignment: `(for|as) (your )?homework | homework(?<=^homework)(?=[,:]) |
    (^|(your|the|today's|this week's) )(homework|reading|assignment)( \\w+){0,3} is (to|chapters?|
    on|the|pages?|questions?|exercises?) | (be|is|are|not|appears?|(come|comes|turns?|shows?)
    up|it's|that's|put \\w+|questions?|(ask|asked|calculation)( \\w+){0,4}) (on|in)
    (the|your|our)( next)? (${EXAM}|(test|final)(?! (?!on|next|and|so|for)\\w)) | examinable |
    (${EXAM}) (questions?|material|will|won't|covers?) |
    (?<!(was|were) )(for|in|on) (the|your) (${EXAM}) | examiners? (love|like|want|look)s? |
    (for|on|in) the (test|final)(?=,? (on (${DAY})|next week|i('ll| will| won't)|
    you('ll| will| won't))) | (${TASK}) (\\w+ ){0,4}(chapters?|pages?|sections?|exercises?|problems|
    questions) (${COUNT}) | leave (\\w+ ){1,4}as (an exercise|homework) | (don't|not|won't)
    (need|have) to memori[sz]e | i('ll| will| won't|'m going to) (test|examine|quiz) you |
    comes? up (\\w+ ){0,2}every year | (for|worth) (${COUNT}) marks`,
  coursework: `homework | problem sets? | p-?sets? | assignments? | essays? |
    (lab|project) (reports?|proposals?) | (term|your) (papers?|projects?) | worksheets? |
    exercise sheets? | (${EXAM})s? | office hours | reading list |
    your (\\w+ ){1,2}(papers?|reports?|drafts?) | coursework | (about|for) the examination |
    presentations | portfolios? (are|is) due |
    (the|your|required) readings?(?= (for|is|are|this|next) ) | \\w+ credits |
    your (\\w+ ){0,2}(logs?|tests?(?= (is|are|will) ))|your presentation | write-?ups?`,
  due: `(for|by|before) ((next )?(${DAY})|${NEXT_CLASS})`,
  task: `(please |also |don't forget to |remember to |make sure (you|to) |i('d like| want) you
    to )?(${TASK})(?! (is|are|of|was|has) )`,
  material: `chapters? | pages? | sections? | questions | exercises? | articles? | (text)?book |
    papers? | (the|a|your) test(?! \\w{4}) | marks | grades? | paragraphs? | words | drafts? |
    (discussion )?(board|forum) | module | revis(e|ing|ion) | fair game`,
  deadline: `due(?! to) | deadline | (hand|turn)(ed)? (\\w+ ){0,3}in | submit(ted)? | ${DAY} |
    (next|this) week | weeks? from | in \\w+ (weeks|days) | posted | extended | postponed | (been|is) (moved|rescheduled|cancell?ed) |
    (open|closed)[- ]book | graded | percent of |
    (by|before) (the end of (the )?(week|month|term|semester)|then|class) | over the weekend |
    (for|before|by) ${NEXT_CLASS} | closes | last day |
    (is|are|be) on (the \\d+\\w\\w|(january|february|march|april|may|june|july|august|\\w+ber)
    \\w+) | no later than`,
  request: `i('d like| would like| want| need| expect)( all of| each of)? you
    to(?! (imagine|remember is|notice|see|look|think|picture|understand|appreciate|focus|pause|
    consider|realize|feel|take away)) | i('ll)? (need|want) your`,
  demand: `you('ll| will| do not| don't| won't)? (need|have) to |
    you (must|should|can bring|may bring) | (no|full|extra|partial) (credit|marks) | lose marks |
    please | make (\\w+ )?sure | every(one|body) (needs|has) to | i (want|need) an? | don't forget |
    needs? to be in | let me know | there will be an? |
    (each|every) (team|group|student) (should|must|needs) | has to be (\\w+ )?in`,
  examinedThing: `(this|that|these|it)( one)?('s|'ll| is| are| will| comes?)( \\w+){0,3} (on|in) the
    (${EXAM}|test|final)`,
}
