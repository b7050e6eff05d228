import { cuePattern } from '../../text/phrases'
import type { MedicalCues } from '../cues'

export const en: MedicalCues = {
  courtesy:
    cuePattern(`okay | ok | al(l )?right | great | perfect | lovely | brilliant | fantastic | ohh? | so |
    and | well | now | hello | hiya | hi( there)? | hey | good (morning|afternoon|evening) | (good)?bye | sorry |
    thanks | thank you( (so|very) much)? | doctor | sir | i see`),
  assent: cuePattern(`yes | yeah | yep | sure | right | fine | good | mm-hmm | uh-huh | mm`),
  formality:
    cuePattern(`date of birth | (your|my)( full)? name | (your|my) address | private place |
    confidential | can you (hear|see) me | (i'm|this is|it's) (doctor|dr) | nice to (see|meet) | how are you(?=\\W*$) | sorry to hear | happy to help |
    any (\\w+ )?questions | (that|this) sound | make sense(?=\\?) | take care(?=\\W*$) | have a (good|nice) (day|evening|weekend) | all the best`),
  reason: cuePattern(`(can|may) i (help|do for) | what brings | brought you | seems to be the |
    what's (the matter|wrong|been going on) | i('ve| have)( just)? (been|had|got|an?) | i'm having |
    pain(s|ful)? | hurts? | \\w*aches? | sore | cough | fever | rash | dizzy | unwell`),
  prompt: cuePattern(
    `((ok|okay|and|so|now|just),? )*(any(?! time) | (do|did|have|are|were) you | (is|was) there | tell me | (what|how) about)`,
    'start'
  ),
  tag: cuePattern(`(?<=, )(okay|ok|al(l )?right)`, 'end'),
  plan: cuePattern(`(i|we)('d| would| will)?( \\w+ly| always| also)?,? (recommend|suggest|advise) | prescribe | prescribing |
    (a|the|your) prescription | refer(ral|ring)? | (i|we)('d( also)? like|( do)? want|('d| would| will|'ll)? need) (you|to (see|do|check|examine|arrange|investigate)) |
    (i|we)('ll| will| can|('m|'re)( \\w+ly)? (going to|gonna))( have to)? (send|give you|arrange|book|order|start you|put you|do|check|see you|call|examine|review|increase|reduce|stop) |
    you('ll| will| might| may| don't| do not| won't)? need | you (should|shouldn't|must|mustn't|can (take|try|use|get)) |
    (sounds|seems|looks) like (you|an?|it|this) | i (don't )?(think|suspect) (you|this is|it's important) | you (may|might|probably) have |
    most likely | wonder whether | the possibility of | follow[- ]up | ambulance | have what we call |
    (look|watch) out for | give (me|us) a (call|ring) | we would (also )?(do|give|check|test) | (it's|is)( probably)? worth | make sure |
    if (it|things|you|your|the \\w+)( \\S+){0,5} (worse|better|improve|settle|persists?) | (come|call) back (in|if|next|to) | call back(?=,) |
    (?<=^|^\\w+,? )(please )?(don't |do not )?(take(?! care)|keep|avoid|stop|continue|try|apply|drink plenty|rest)`),
  condition: cuePattern('((so|and|but),? )?if', 'start'),
  patientQuestion:
    cuePattern(`(should|shall|must|will) i | do i (need|have) | (can|could) i (still|take|go|drive|eat|drink|keep|use|work) |
    is (it|that|this) (\\w+ )?(serious|dangerous|contagious|safe|cancer) | (will|could) (it|this|that) (be|go|get|take|hurt|come|affect) |
    how long will | (are there|what are the)( any)? side effects | what does that mean`),
}
