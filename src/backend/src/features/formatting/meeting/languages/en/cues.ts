import { anyOf, anywhere, type Cues } from '../language'

const IT = '(?:it|that|this|them|those|that one|this one)'
const BEFORE = '(?:last|previous) (?:time|week|month|quarter|year|meeting)'
const IS = "(?:'s|'re| is| are)"
const GOOD = anyOf(`good; great; fine; perfect; sensible; reasonable; fair; right; better; best;
  ideal; lovely; doable; easier; easiest; simpler; safer; nicer; plenty; a plan; okay`)

const BODY =
  '(?:board|committee|council|trustees|governors|members|management|team|group|everyone|they(?= approved))'
const RESOLVED =
  anyOf(`decided; agreed; settled on; resolved; chosen?; approved; adopted; authori[sz]ed
  voted(?! on| down| against)`)
export const DID =
  'gave|broke|kept|found|saw|went|got|sent|paid|came|wrote|lost|spent|took|made|sold|bought|ran|won|left|spoke|met'

export const ERRANDS = anyOf(`send; e ?mail; mail; call; ring; phone; text; message; write; draft;
  book; order; check; chase; ask; tell; update; fix; prepare; arrange; organi[sz]e; contact; print;
  post; buy; collect; fetch; bring; schedule; circulate; review; confirm; cancel; pay; submit;
  invite; inform; notify; remind; brief; measure; test; redo; rewrite; renew; replace; register;
  apply; upload; share; investigate; research; price; sort; clear; finish; create; compile; file;
  handle; dig; run; pull; put; take; make; get; give; find; set; look; speak; talk; pick; drop;
  draw; work on; go through; go round; go (?:back to|and see); follow up; reach out; have a word; let \\S+(?: \\S+){0,3} know`)

/** After "I'll", these promise no work. */
const IDLE_VERB =
  anyOf(`be; have; need; want; like; love; hate; miss; see; say; admit; bet; believe; think; know; feel
  never; not; also; just; probably; go; come; start; stop; keep; show; explain; let; hand; leave; cost; work; happen; the; a`)

export const cues: Cues = {
  yes: anywhere(`yes; yeah; yep; yup; aye; sure; absolutely; definitely; certainly; exactly; totally
    of course; indeed; uh huh; mm hmm`),
  okay: anywhere(`okay; ok; alright; all right; righto; ^right; ^fine; ^good; ^great; ^cool; ^grand
    ^lovely; ^perfect; ^brilliant; very well`),
  no: anywhere('^no; nope; nah; no$; ^not'),
  so: anywhere(
    '^so; (?:okay|right|yeah|and) so; ^then; then$; so$; in that case; in which case; therefore; that means'
  ),
  but: anywhere('^but; though$; however; except; mind you; trouble is; problem is'),
  wait: anywhere(`wait; hang on; hold on; actually; sorry; oh no; go(?:ing)? back to; i come back to; earlier
    just (?:replied|written|emailed|texted|rung|come|landed|heard|checked|seen|had|realised|realized|remembered|got); thinking about (?:it|that); been thinking; apologies; should have said`),
  backTo: anywhere('^(?:going |coming |to go |can we go )?back to'),
  thanks: anywhere(`thanks; thank you; cheers; ta; good on you; good man; nice one; bless you
    you're a star; legend`),
  praise:
    anywhere(`(?:sounds|seems|that's|that is|that'd be|that would be|\\S+'s) (?:\\S+ ){0,2}${GOOD}
    (?:good|great|nice|lovely|brilliant) (?:idea|call|shout|plan|thinking); makes (?:more )?sense
    works(?: for| better|$); (?:fine|okay|good) (?:by|with) me; suits; fair enough; ^${GOOD}$
    (?:i'm|we're|(?:i|we)'d be) (?:\\S+ )?(?:content|happy|fine|good|okay|in|on board|for it|with you|sold|easy)
    (?:like|love) ${IT}; i (?:\\S+ly )?agree; think so too; me too; ^same; why not$; can live with; much better; (?:no|don't see a) (?:downside|problem with)
    no (?:objections?|arguments?|complaints); can't argue; hear hear; quite right; about time`),
  ratify: anywhere(`agreed; approved; carried; carries; passed; passes; seconded; unanimous(?:ly)?
    settled; decided$; ^(?:deal|sold|done|sorted); (?:done|sorted)$; go (?:for it|ahead|on then)
    (?:^|let's |we'll )(?:do|try|ship|go with) ${IT}; hearing none; consensus; give it a (?:go|try)
    that's (?:the|our) (?:plan|rule|policy|position|one|answer|decision); that's what we'll do; so be it
    lock (?:it|that) in`),
  adopt:
    anywhere(`go (?:for it|ahead); go on then; (?:^|let's |we'll )(?:do|try|go with) ${IT}; let's$; (?<!not )worth (?:it|a try)
    (?:good|great|nice|lovely|brilliant|not a bad) (?:idea|plan|shout); carrie[sd]; passes; approved; give it a (?:go|try)
    that's what we'll do; all for it; why not$; so ordered`),
  concede:
    anywhere(`^fair$; fair (?:enough|point); that's (?:fair|true|right); good point; point taken; ^true$
    you're (?:probably )?right; (?:suppose|guess)(?: so| not)?$; probably not$; (?:has|got) a point; thought of that`),
  defeated: anywhere(
    "(?:motion|^it|^that) (?:fail(?:s|ed)|falls|(?:is|was) lost|(?:does|did)n't pass)(?: \\S+ to \\S+)?$; defeated; outvoted; not carried; voted down"
  ),
  poll: anywhere(`any (?:objections?|opposed|blocks); in favou?r; show of hands; hands up; seconder
    (?:any|every)(?:one|body) (?:\\S+ ){0,2}(?:against|disagree|object|happy|okay|agree|mind|not)
    (?:are we|we're|^) ?all (?:agreed|happy|okay); are we (?:all )?(?:agreed|content|happy|comfortable)`),
  settled:
    anywhere(`(?:we|we've|we have|we're|it's|it was|that's) (?:\\S+ )?(?:decided|agreed?|settled|resolved|chosen)
    (?:decision|consensus|verdict|conclusion|plan|answer) (?:is|made); final answer; (?<!what |how |where |that |so |^)it is(?: then)?$; from now on; starting (?:now|today|tomorrow); effective immediately
    we(?:'ve| have)? (?:\\S+ )?(?:worked out|concluded|chose|opted); (?:\\S+'s|is|are) (?:scrapped|dropped|banned|cancell?ed)
    (?:go|going|goes) (?:with|(?:in )?for|ahead with); stick(?:ing)? (?:with|to); approves?; signed off; wins`),
  declared:
    anywhere(`(?:we|we've|we have|we're|it's been|it was|${BODY}(?: ha(?:s|ve))?) (?:(?!\\S+n't|not|never)\\S+ )?${RESOLVED} \\S+
    (?:is|are) (?:now |hereby )?(?:approved|capped at); ^(?:final )?decision (?:is )?(?:we|the|to)`),
  recalled:
    anywhere(`(?:${BEFORE}|remember|recall) .*we(?: had|'d)? (?:decided|agreed|said)(?!.* but )
    ${RESOLVED} (?:(?!as |than |from )\\S+ ){0,3}${BEFORE}(?!'|.* but ); (?:almost|nearly) ${RESOLVED}; having second thoughts; i was going to (?:suggest|propose) .* but`),
  plan: anywhere(`(?:we'll|we will)(?! (?:need|see|cope|manage$|be (?!\\S+ing))); we won't; we shall; we(?:'re| are) (?:not )?(?:going to|\\S+ing)
    let's; ^we (?!\\S+ed |(?:${DID}|said|thought) |had|have|were|did|could|should|might|can|need|don't|all|used|only|just)\\S+
    (?:it'll|we'll|we) have to; it's going to; it's got to`),
  rule: anywhere(`from (?:now|here|today|tomorrow|next|the|\\S+day); onwards?; going forward; hereafter; henceforth; as of
    in future; starting; effective; no more; no longer; no exceptions; the rule; mandatory; max
    maximum; only$; every(?:one|body)? \\S+s; nobody \\S+s; for now`),
  change: anywhere(`stays?; remains?; keep(?:s|ing)?; mov(?:e|es|ing); switch(?:es|ing)?; goes; cut
    drop(?:s|ped|ping)?; stop(?:s|ping)?; push(?:ed)?; rais(?:e|ing); cap(?:ped)?; (?:set|fixed) at; limited to; close; bin; ditch; skip
    get rid; charge; extend(?:ing)?; swap; split; use; go (?:up|down|to|back)`),
  keep: anywhere(`stays?; staying; remains?; keep(?:s|ing)?; stick(?:ing)? (?:with|to)
    leave (?:\\S+ ){1,3}(?:at|as|alone|where); (?:the|our) (?:old|original|usual); unchanged`),
  suggest:
    anywhere(`(?:we|you) (?:could|should|might|ought to|may as well|can just); what if; suppose we
    (?:could|should|shall|can|couldn't|can't) (?:we|they|it); why (?:don't we|not \\S+); how about
    what about; suggest(?:ion)?; propos(?:e|al); recommend(?:s|ation)?; i move; make a motion; i vote; my vote; i say we; proposing; suggesting; (?:course|thing|way|option) would be; what (?:i|we) can do is
    one option; is it worth; it would (?:be|make); do we want; should (?:be|have|go); ought to`),
  opinion: anywhere(`i (?:\\S+ )?(?:think|reckon|feel|say|want|prefer|wonder); i'd; i would
    i was (?:thinking|wondering); surely; i lean`),
  hedge: anywhere(`maybe; perhaps; possibly; might; probably; i guess; or something; some ?time
    at some point; one day; no promises; imagine`),
  filler: anywhere('i mean; you know; kind of; sort of; or whatever; and stuff; \\S+ yeah'),
  reject:
    anywhere(`no (?:way|chance|thanks); absolutely not; let's not; rather not; maybe not; (?:a|so) no$; still a no; answer is no
    (?:i'm|dead) against; not (?:keen|comfortable|convinced|worth|happening|this year|a chance)
    (?:don't|do not) (?:think|like|want|see|need|fancy); i wouldn't; i'd hate; over my dead body
    forget (?:it|that|i); never mind; take it back; withdrawn?; (?:only|just) (?:a thought|an idea)
    (?:bad|daft|silly|terrible|stupid) idea; (?:scrap|drop|leave) (?:it|that)(?! (?:with|to) me); push back on; falls; fails; outvoted
    point taken; out of the question; that's a no; going to fly; down that road; non starter; (?:we're|we are) not; suppose not; rejected; denied; advise against; veto`),
  drawback: anywhere(`too \\S+; can't; cannot; couldn't; won't; wouldn't; never; afford; expensive
    no (?:money|budget|room|time|point); last time; we tried; (?:we|they|it|that|you)'d; risky
    costs?; thousand; grand; nobody; hate[sd]?; already; only just`),
  instead: anywhere(`instead; rather than; after all; (?:make|call) (?:it|that); change of plan
    changed? (?:my mind|that|it|the); second thoughts?; (?:(?<!^i )move|push|bring|switch|shift) ${IT}
    ^not \\S+; (?:then|it's \\S+|\\S+ty|\\S+day) not \\S+; new plan; rather \\S+ (?:did|took); switch to; revised?; back to`),
  cancel:
    anywhere(`scrap; scratch; forget; never mind \\S+; cancel (?:that|the); ignore what; strike; so much for; undo
    ${IS} (?:off|out|dead|cut|gone|cancell?ed|withdrawn|no good); \\S+'s (?:off|out|dead|cut|no good); (?:that's|is) the end of
    rules? (?:\\S+ ){0,3}out; kills; (?:not going to|won't|doesn't) work; reverse; rethink; there goes
    we can't (?:do|use|have|put|go); take (?:\\S+ )?back; cross (?:\\S+ ){0,2}out`),
  you: anywhere("you(?:'\\S+)?; yours?"),
  request:
    anywhere(`(?:can|could|would|will|might) you; (?:down|over) to you; one for you; that(?:'s|'ll be) you; you do it; (?:do you want|are you able|would you like) to; please; kindly
    (?:need|like|want|ask) you to; (?:i'd like|let's get) (?!to|it|us|this|that)\\S+ to; you (?:could|can(?!')); you'll; you'd; you're (?:going to|doing|on)
    you (?:will|have to|need to); any chance; mind \\S+ing; (?:\\S+'s|is|are) yours; with you$
    don't forget; make sure; ^every(?:one|body) ${ERRANDS}; are you (?:okay|happy|up for|all right)`),
  need: anywhere(`needs?; needed; wants? \\S+ing; (?:has|have|got) to; must; could do with; will want
    ought; overdue`),
  someone:
    anywhere(`some(?:one|body); volunteers?; who(?:'s| is) (?:going to|doing|taking|sorting|getting|bringing|handling|booking|organi[sz]ing)
    who (?:can|will|wants); who'll; can any(?:one|body)`),
  promise:
    anywhere(`(?:i'll|i will)(?! be (?!\\S+ing)| see you); i shall; i(?:'m| am) (?:\\S+ )?going to; i can(?!'); i could; i should; let me; myself
    i'd better; (?:with|to|on) me; i (?:need|have) to; i'm (?!think|wonder|say|guess|assum|talk|try)\\S+ing; i'm happy to`),
  future:
    anywhere(`(?<!\\b(?:i|we|you|it|that|they) )will; (?:is|are|\\S+(?<!\\bit|that|what|who)'s) going to; (?:s?he)'ll; s?he's going to
    (?<!we |we've |we have )(?:agreed|offered|volunteered|promised) to; is (?:directed |instructed )?to; said s?he(?:'d|'ll| would| will); \\S+(?<!\\bit|that|what|who)'s (?:doing|getting|taking|on)
    (?:is|\\S+(?<!\\bit|that|what|who)'s) (?:book|order|sort|organi[sz]|arrang|writ|draft|send|prepar|chas|handl|bring|fix|updat|print)ing (?:the|an?|it|them)
    (?:i've|i have) asked \\S+ to; in charge of; responsible for; action`),
  errand: anywhere(
    `${ERRANDS}; (?<=(?:'ll|will|going to) (?:also |just )?)(?!${IDLE_VERB}\\b)\\S+(?= \\S)`
  ),
  arrival: anywhere(
    '(?:will|going to) (?:\\S+ly )?(?:come(?! up| back)|arrive|deliver|visit|retire|(?:start|join|leave)(?: us)? (?:in|next)|be (?:here|coming))'
  ),
  willing:
    anywhere(`(?<!(?:he|they|it|that) )will do; ^can do; on it; no (?:problem|worries|bother); happy to; gladly; sure thing
    leave ${IT} (?:with|to) me; consider it; got it; on my list; put me down; you bet; pleasure
    (?:i'll|i can|i could|i will) (?:\\S+ ){1,2}${IT}; ^i (?:will|can|shall)$; not at all; go on
    you'll have; i'll (?:manage|try); that's mine`),
  unable:
    anywhere(`i (?:\\S+ )?(?:can't|cannot|couldn't|won't be); i'd (?:rather|prefer) not; i'm afraid
    i(?:'m| am) (?:\\S+ )?(?:away|off|out|swamped|busy|on (?:holiday|leave|vacation)|in \\S+|at (?:an?|the)|flat out)
    i (?:haven't|don't have|have no); i've (?:got|no); ^not (?:me|this|before|with|until); bandwidth
    someone else; all (?:week|day); (?:s?he|^\\S+)(?:'s| is) (?:away|on (?:holiday|leave|vacation)|(?:in|at) (?:\\S+ ){1,2}(?:until|till|all)|off (?:today|sick|till|until|this|that|next)); s?he can't`),
  question: anywhere(`^(?:who|what|when|where|why|how|which|whose)(?:'s)?; whether; or not; question
    ^(?:is|are|was|were|do|does|did|has|have|will|can|am) \\S+; any(?:one|body) know; wondering
    (?:do|are|have|did) we; is (?:it|that|there)`),
  unknown:
    anywhere(`(?:don't|doesn't|do not|won't|didn't) (?:\\S+ )?(?:know|say); no (?:idea|clue|telling|word|answer|news)
    not (?:\\S+ )?(?:sure|clear|certain|known|yet|confirmed|decided|heard); still nothing; nothing (?:yet|official|definite|back); un(?:clear|known|resolved|decided|sure)
    (?:nobody|no one|none of us|who|god)(?:'s)? (?:\\S+ ){0,2}(?:knows?|tell|say|sure); faintest; foggiest; a clue
    (?:couldn't|can't|hard to|too early to|no way to) (?:\\S+ )?(?:say|tell|answer); depends; mystery
    (?:haven't|hasn't) (?:\\S+ )?(?:heard|said|confirmed|decided|replied|answered|told|worked|figured|resolved|come back|got back)
    (?:can't|couldn't) agree on; open (?:question|issue|point|item); (?:still|stays|remains|one|it|that) open; in the air; beats me
    still a?waiting; yet to (?:hear|decide); (?:issue|question) remains; to be (?:seen|confirmed|decided); guess is; anyone's guess; good question; we'll see
    question mark; still (?:need|have) to (?:figure|work|find) out; a maybe; either way; outstanding`),
  postpone:
    anywhere(`(?:come|get|circle) back to; take ${IT} up (?:in|at|next|on|again); circle back; return to; revisit; (?<!(?:car|the|a) )park(?:ing)? (?:${IT}|the); (?:is|'s|stays) parked; table (?:it|that|this|the); tabled
    defer(?:red)?; postponed?; shelve; hold (?:\\S+ ){0,2}(?:over|off); (?:carry|rolls?) (?:\\S+ ){0,2}(?:over|forward)
    (?:leave|save) (?:\\S+ ){1,3}(?:for|until|till|open); leaving (?:\\S+ )?(?:until|till); talk then; sleep on; (?:${IT}|talk|chat) offline; see where we are; decide (?:on \\S+day|tomorrow); ^follow ups?$; a pin in; can wait; have to wait
    pick (?:\\S+ ){1,2}up (?:again|next|at|in|on|when); look (?:at \\S+ )?again; on the (?:\\S+ )?agenda for; on hold
    (?:talk|discuss|decide|settle|think|worry|review|look at)(?: \\S+){0,4} (?:when|once|after|next|later|nearer|again|in the (?:spring|summer|autumn|fall|winter|new year))
    (?:continue|push|move|take|bring) ${IT} to (?:the |our )?\\S+ (?:meeting|agenda)
    not (?:\\S+ ){0,2}(?:today|tonight|now); follow up on; ask me again; bring (?:it|that) (?:up|back); back burner; (?:another|separate|different|\\S+er) conversation; conversation for; wait and see`),
  later:
    anywhere(`next (?:time|meeting|week|month|year|term|session|call); another (?:day|time|meeting|night)
    later; until; till; nearer; for now; once we; when we; yet; still`),
  recap:
    anywhere(`recap; summar(?:y|ise|ize); sum up; to confirm; ^that's \\S+ \\S+ \\S+; wrap up; read (?:it|that) back
    run through; in short`),
  topic:
    anywhere(`^next; item; moving on; move on; other thing; one (?:more )?thing; last thing; brings us
    ^(?:first|second|third|finally|lastly); other business; anything else; the matter of; by the way`),
  chairing:
    anywhere(`(?:hear|see) (?:me|my|that|this|you); screen; (?:next|previous|this|that|one|my) slides?; mute; scroll; speak up; repeat that
    get (?:started|going); crack on; to order; adjourn(?:ed)?; come to the; make a start$; (?:let's|shall we) (?:(?:start|begin)(?: with| by| then|$)|see|move on|go round|wrap); agenda
    bear with; hand over;  i'll (?:be|say|admit|tell you|start|stop|keep|show|explain|just)
    let me (?:just|see|think|say); in a (?:minute|moment|second|sec); go (?:first|over|next)
    presentations?; morning$; welcome; bye; (?:coffee|tea)(?= break| any|$); kettle; the door; talk about; (?:have|need) to (?:decide|discuss|think)
    close (?:the (?:meeting|session)|with|there); whiteboard; (?:make|take) (?:\\S+ )?decisions?`),
  agenda:
    anywhere(`(?:let's|\\S+'ll|will|going to|^we) (?:now |first |just |then )?(?:go|come|get|move|skip|turn) (?:back |on )?(?:to|through|over)
    discuss(?:ion)?; brainstorm; wrap up; (?:the|this|our) (?:meeting|session); introduce ourselves; (?:we|let's) (?:begin|start) with
    ^first (?:we|i)\\S*`),
  inTheRoom:
    anywhere(`(?:hear|see) (?:me|my screen); (?:tell|remind|show) us; (?:walk|take|talk|run) (?:us|you) through
    give us (?:an|a quick) (?:update|summary); share (?:my|your) screen; (?:next|previous|one) slide; speak up; repeat that; to order(?: at|$); (?:go first|go next|to start|kick (?:us )?off)$`),
  condition:
    anywhere(`^if; if (?:we|i|it|they|you|he|she|that|the); unless; ^were it; ^had we; would have
    otherwise; i wish`),
  proviso: anywhere('^if; ^unless'),
  hearsay: anywhere(`said; says; told; apparently; according to; reckons; they (?:say|want); they'll
    they(?:'ve| have) decided`),
  past: anywhere(`last (?:year|week|month|time|meeting|night); yesterday; ago; already; used to; was; were
    did; had; i've \\S+ed; been; (?:i|we|he|she|they) (?:(?!need|agreed|decided|settled)\\S+ed|${DID})`),
}
