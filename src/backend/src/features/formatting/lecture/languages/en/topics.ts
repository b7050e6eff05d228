import type { CuePhrases } from '../../cues'
import { SESSION, WE_WILL } from './shared'

const DISCUSS = `get to grips with | (talk|talking|speak|think|learn)( \\w+){0,3} about |
  (take a )?look(ing)? at | discuss(ing)? | cover(ing)? |
  (get|go|dig|dive|jump)( \\w+)? (into|to|over|through) | (start|begin) (with|by) |
  turn( \\w+){0,2} to | focus on | introduce | explain | study | explore | examine | tackle |
  describe | consider | come to | deal with | outline | (shift|switch|pass on) to`

export const topics: Partial<CuePhrases> = {
  opener: `(and |so |but |okay,? |ok,? )?now | (okay|ok|al(l )?right|great|good),? (so|let's|now) |
    al(l )?right | next | finally | lastly | another | (second|third)(ly)?(?=,) | by the way |
    so far | before (we|i) | (so,? |but )(what|how|why) | to (see|understand|answer|start|begin) |
    speaking of | (okay|ok|right)(?=,) | (and |so |and so )(finally|lastly) |
    last (bit|thing|part|one) | and then(?= \\w+\\.$)`,
  transition: `(move|moving)( on)?( now)? (on )?to(?= (?!the (left|right|other|top|
    bottom)))(?<=(let's|let us|we|we'll|i|i'll|now|so|^),? mov\\w+( \\w+){1,3}) | (i|we)( now)?
    (turn|come)( now)? to | (now|next),? (on to|onto|for(?= [\\w ]{1,25}\\.$)) | next up( is)? |
    (next|last|final) bit( is)? |
    (let's|let us|let me|${WE_WILL}|time to|shall we|should we)( \\w+){0,2} (${DISCUSS}) |
    (move|moving) on( to)? | (brings|leads|takes|gets) (us|me|you) to | now that (we|you) |
    (next|second|third|last|final|another) (\\w+ )?(topic|part|section|subject|thing)( is)? |
    (we're|we are|welcome) back | side note | to (sum up|summari[sz]e|wrap up|recap) |
    in (summary|conclusion) | on to(?<=^on to)`,
  aim: `today,? (we|i)('re|'m| are| am|'ll| will)?( \\w+){0,2} (doing|do|start(ing)?( on| with)?|
    begin(ning)?( with)?|finish(ing)?|continu(e|ing)( with)?)(?! (by|\\w+ing (about|at)) ) | (today|
    (this|today's) (${SESSION})),?( [\\w']+){0,7}? (${DISCUSS}|about(?! to)|on(?! to))(?! (talk|
    look|discuss|be|do|cover|learn|start|go|focus|spend|see|try|continue|study|explore|examine|
    introduce)\\w* ) | (topic|subject|goal|aim|plan|business|focus) (\\w+ ){0,3}(today|tonight|
    ${SESSION}) is( to (${DISCUSS}|\\w+))? | today's (topic|subject) is | here,? we (${DISCUSS}) |
    (this|today's|welcome( \\w+){1,9}) (${SESSION}) (on|about) | (${SESSION}),? is called |
    ${WE_WILL}( \\w+){0,4} (${DISCUSS}) |
    (topic|subject|theme) this (morning|afternoon|evening|week) is | (take|walk) you through |
    (quick|short|brief|my) (talk|word|lesson|presentation)( is)? (on|about) | welcome to (an? )?intro(duction)? to`,
  today: `today(?!\\W*$) | (?<=\\b(i|we|our|you)\\b.*)today | (this|today's) (${SESSION}) | this (morning|afternoon|evening|week) | tonight`,
  noTopic: `definitions?(?! of) | housekeeping | announcements | admin | logistics | recap |
    homework | everyone | everybody | guess(es)? |
    (?<=^)(think|consider|look|talk|read|creat|tak|writ|load)ing | morning | afternoon | evening |
    tonight | an?(?<=^an?) \\w+$`,
  digression: `because | which | so | but | today | now | first(?=\\W*$) | next(?=\\W*$) |
    for a (\\w+ )?(bit|while|moment|minute|second) | in (\\w+ ){0,3}detail |
    and (then|we|i|you|see|in particular) | a (little )?bit | again |
    (specifically|briefly|quickly) | and \\w+ (it|them|this)(?<!(why|how|what) it)`,
  asks: 'what | why | how',
  greeting: 'hello | hi | welcome | good (morning|afternoon|evening)',
  anotherDay: `(next|last|previous) (time|week|${SESSION}) | tomorrow | yesterday | later`,
  conclusion: `to (sum up|summari[sz]e|conclude|wrap up) | summing up |
    in (summary|conclusion|short(?![- ])) | takeaway | take-home | rule of thumb |
    (thing|important) to remember | bottom line | upshot |
    (main|key|whole|central|big) (point|idea|message|lesson) |
    (most|is the|here's the) important (thing|point|idea|part) |
    if you (only )?(take|remember) (just |only )?(one thing|nothing else)(?!.{0,25}(that|
    this)\\.$)`,
}
