import { phrasePattern } from '../../../text/phrases'
import { COUNT } from '../lists'
import type { Cues, RecipeLanguage } from '../types'
import { grammar } from './grammar'
import { pantry } from './pantry'
import { conjugate, inflect, verbs } from './verbs'

const ABOUT = '(?:(?:about|around|roughly|maybe|like|up to|a good|you|a family of) )*'

const OPTIONS = [
  'instead',
  'substitute',
  'last time|by (?:mistake|accident)',
  'is optional|optionally',
  'alternatively',
  '(?:some|many|lot of|other) (?:people|folks|cooks)',
  '(?:can|could) (?:also|always|even|use|swap|skip)',
  'or you (?:can|could)',
  "if you (?:don't have|do not have|haven't got|can't (?:find|get)|prefer)",
  'works? (?:too|as well|just as well|fine|really well)',
  '(?:is|are) (?:fine|best)',
]

const cues: Cues = {
  option: phrasePattern(OPTIONS),
  tip: phrasePattern([
    ...OPTIONS,
    '(?:the|my|her|his|a|one) (?:\\w+ )?(?:secret|trick|tip|key|rule) (?:is|was|to|here|for)',
    'important thing',
    'keeps? (?:for|well|in the|a (?:week|few|good|month))',
    'lasts? (?:for|a|about|up to)',
    'freezes',
    'can (?:freeze|store|keep (?:it|them|this))',
    'leftovers',
    '(?:better|best) (?:the next day|on the|fresh|warm|cold|served|eaten)',
    'in advance',
    'ahead of time',
    'make sure',
    'be careful',
    '(?:ready|done|cooked) when',
    "you(?:'ll)? know (?:it's|they're|when)",
    '(?:it|they) should (?:still )?(?:look|feel|sound|smell|wobble|come|spring|fall)',
  ]),
  warning: phrasePattern(['over ?\\p{L}+|skip|rush|crowd|open|touch|peek|too (?:much|long|hot)']),
  recall: phrasePattern(['said|say']),
  lesson: phrasePattern([
    'lecture|experiments?|flask|beaker|test tubes?|pipette|molecules?|equation|reactions?|enzymes?|agenda',
  ]),
  chatter: phrasePattern([
    'subscribe|channel|videos?|website|blog|comments?|dot com|camera|recording|cookbook',
    'show you|tell you|let (?:me|us) know|a (?:try|look|peek|bite)|(?:this|the|a|my) recipes?',
    'instructions',
  ]),
  naming: phrasePattern(
    [
      '(?:make|makes|making|made|cook|cooking|bake|baking|prepare|preparing|showing you)(?: \\S+){0,3}',
      "(?:recipe for|called|this is|here's|what about)(?: \\S+){0,3}",
      "(?:my|her|his|\\w+'s)(?: famous| own)?",
    ],
    'end'
  ),
  assembly: phrasePattern(['assemble', 'put (?:it|everything) (?:all )?together', 'to serve']),
  total: phrasePattern([
    'whole (?:thing|recipe|dish) (?:only )?(?:takes|took|is)',
    'start to finish',
    'in total|total time|altogether|all in all|all told',
  ]),
  prep: phrasePattern(['prep|preparation|to prepare']),
  serves: phrasePattern([
    `(?:serves|feeds?|fed|will serve|should serve|enough for|good for) ${ABOUT}(${COUNT})(?! (?:minutes|hours|days|weeks|months))`,
    `(${COUNT}) (?:\\w+ )?(?:servings|portions|helpings)`,
    `for ${ABOUT}(${COUNT}) (?:\\w+ )?(?:people|persons|of us|adults|guests)`,
  ]),
  makes: phrasePattern([
    `(?:makes|(?:will|should|'ll) (?:make|get)|yields?|gives you|you get|cuts into) ${ABOUT}(${COUNT})`,
  ]),
}

export const en: RecipeLanguage = {
  pantry,
  grammar,
  cues,
  verbs,
  nounish: `heat, top, brown, warm, cool, dry, clean, smooth, rest, slice, cube, quarter, pound, pinch,
    spoon, ladle, drop, stick, pack, layer, line, form, shape, process, taste, test, finish, work,
    juice, zest, core, pit, tip, dot, dip, glaze, stuff, roast, toast, stew, steam, grill, bubble,
    microwave, purée, crumble, scoop, close, separate, lower, pile, roll, wrap, coat, ground, left`,
  add: 'add',
  put: 'put',
  dont: "don't",
  meant: {
    flower: 'flour',
    'like a flower': 'like a flower',
    'flower water': 'blossom water',
    muscles: 'mussels',
    leaks: 'leeks',
    yoke: 'yolk',
    yokes: 'yolks',
    'egg yokes': 'egg yolks',
    doe: 'dough',
    currents: 'currants',
    'chick in': 'chicken',
    'fresh time': 'fresh thyme',
    'dried time': 'dried thyme',
    'sprig of time': 'sprig of thyme',
    'sprigs of time': 'sprigs of thyme',
    'teaspoon of time': 'teaspoon of thyme',
    'serves for people': 'serves four people',
    'clothes of': 'cloves of',
    'need the dough for': 'knead the dough for',
    'need the dough on': 'knead the dough on',
    'need the dough until': 'knead the dough until',
    'and need it': 'and knead it',
    'for like': 'for about',
    "'em": 'them',
    'in goes': 'add',
    'in go the': 'add the',
    'now in with': 'now add',
    'then in with': 'then add',
    'in went': 'add',
  },
  verbPlace: 'first',
  nounPlace: 'last',
  compounds: false,
  conjugate,
  inflect,
}
