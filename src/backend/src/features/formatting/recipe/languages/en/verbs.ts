import { formTable } from '../lists'
import type { RecipeLanguage, Verbs } from '../types'

export const verbs: Verbs = {
  adds: `add, pour, sprinkle, scatter, drizzle, season, dump, tip, toss, stir, mix, combine, fold, whisk,
    incorporate, crumble, ladle, spoon, dust, dot, top, put, throw, chuck, drop, pop, place`,
  mixes: 'mix, combine, stir, whisk, beat, blend, sift, cream, knead, pulse, blitz, whizz',
  heats: `cook, boil, parboil, simmer, fry, stir-fry, deep-fry, pan-fry, sauté, sear, brown, braise,
    stew, steam, poach, blanch, grill, broil, toast, char, caramelise, caramelize, sweat, soften,
    heat, reheat, warm, melt, reduce, scald, scramble, microwave, bubble, wilt, thicken, render,
    barbecue, blister, crisp up, temper, flambé, evaporate, sizzle, shallow-fry, air-fry,
    pressure cook, precook`,
  bakes: 'bake, roast, blind bake',
  rests: `rest, rise, prove, proof, soak, marinate, chill, refrigerate, freeze, cool, steep, infuse,
    ferment, thaw, defrost, sit, stand`,
  works: `preheat, chop, dice, slice, mince, cut, cube, halve, quarter, julienne, grate, shred, peel,
    core, pit, deseed, devein, trim, zest, juice, squeeze, crush, smash, bash, bruise, pound, mash,
    grind, blend, blitz, whizz, pulse, process, purée, beat, whip, cream, sift, sieve, strain, drain,
    rinse, wash, scrub, clean, pat, dry, knead, punch, roll, flatten, stretch, shape, form, divide,
    separate, split, tear, break, crack, score, prick, pierce, poke, slash, rub, massage, coat, dredge,
    dip, dunk, brush, baste, glaze, grease, butter, oil, flour, salt, pepper, line, spread, smear,
    layer, arrange, lay, pile, stack, fill, stuff, pack, wrap, seal, crimp, pinch, pleat, press, tuck,
    tie, thread, pipe, frost, cover, uncover, flip, shake, swirl, tilt, rotate, scrape, scoop, skim,
    deglaze, dissolve, dilute, loosen, moisten, sweeten, transfer, remove, discard, reserve, return,
    lower, raise, increase, adjust, taste, unmould, invert, carve, assemble, weigh, measure, repeat,
    sterilise, sterilize, nestle, submerge, smooth, wet, wipe, wring, dimple, debone, shuck, hull,
    butterfly, truss, tenderise, tenderize, snip, shave, fluff,  slather, smother,
    drape, unwrap, unroll, unmold, empty, portion, distribute, immerse, plunge, emulsify,
    dab, spray, thin out, knock back`,
  serves: 'serve, garnish, decorate, eat',
  general: `put, throw, chuck, drop, pop, place, stick, shove, slide, set, let, leave, allow, keep, turn,
    switch, bring, give, finish, check, wait, push, pull, lift, move, work, apply, save, store,
    close, continue, sit, stand, eat, break, form, clean, process, increase, raise, return, pass, take,
    get, grab, use, do, test, empty, screw`,
  fetches: 'take, get, grab, use, do, check',
  makes: 'make, create',
  washes: 'wash, rinse, scrub, drain, skim',
  soaks: 'soak, thaw, defrost',
}

/** "Got" is left out, since it nearly always means "have". */
const IRREGULAR = formTable(`put put put, cut cut cut, let let let, set set set, split split split,
  spread spread spread, beat beat beaten, take took taken, give gave given, get gotten gotten,
  make made made, keep kept kept, leave left left, bring brought brought, throw threw thrown,
  break broke broken, shake shook shaken, tear tore torn, grind ground ground, freeze froze frozen,
  lay laid laid, stick stuck stuck, rise rose risen, sit sat sat, stand stood stood, eat ate eaten,
  do did done`)

export const conjugate: RecipeLanguage['conjugate'] = (verb) => {
  const doubles = /^[^aeiou]*[aeiou][bdgmnprt]$|transfer/.test(verb)
  const stem = doubles ? verb + verb.slice(-1) : verb.replace(/(?<![eé])e$/, '')
  const regular = `${stem.replace(/(?<=[^aeiou])y$/, 'i').replace(/e$/, '')}ed`
  const [past = regular, participle = regular] = IRREGULAR.get(verb) ?? []
  return {
    command: [verb],
    third: inflect(verb),
    past: [past, participle],
    ongoing: [`${stem}ing`],
  }
}

export function inflect(word: string): string[] {
  if (/[^aeiou]y$/.test(word)) return [word.replace(/y$/, 'ies')]
  if (/(ea|oa|al)f$/.test(word)) return [word.replace(/f$/, 'ves')]
  return /(s|x|z|ch|sh|o|i)$/.test(word) ? [`${word}es`, `${word}s`] : [`${word}s`]
}
