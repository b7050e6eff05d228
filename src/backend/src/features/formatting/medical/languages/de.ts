import { cuePattern } from '../../text/phrases'
import type { MedicalCues } from '../cues'

export const de: MedicalCues = {
  courtesy: cuePattern(
    `okay | ok | also | so | prima | in ordnung | und | hallo | guten (tag|morgen) | auf wiedersehen | danke | vielen dank | (herr|frau) doktor`
  ),
  assent: cuePattern(`ja | doch | genau | gut | mhm`),
  formality: cuePattern(
    `geburtsdatum | (ihr|mein)(en)? namen? | ich bin (doktor|dr) | nehmen sie platz | noch fragen | gute besserung`
  ),
  reason: cuePattern(
    `was führt sie | für sie tun | ihnen helfen | was fehlt | ich habe | habe ich | \\p{L}*schmerz(en)? | fieber | husten | weh`
  ),
  prompt: cuePattern(
    `((okay|gut|und),? )*((haben|hatten|sind|waren|rauchen|erzählen) sie | irgendwelche)`,
    'start'
  ),
  tag: cuePattern(`(?<=, )(okay|ok|in ordnung|ja)`, 'end'),
  plan: cuePattern(`empfehle | rate | verschreibe | überweise | überweisung | rezept | (nehmen|vermeiden|kommen|trinken|schonen|bleiben|melden) sie |
    sie (sollten|müssen|dürfen|brauchen) | (sollten|müssen|brauchen) sie | wir (machen|nehmen) | (machen|nehmen) wir | sieht nach | klingt nach | vermutlich eine?`),
  condition: cuePattern('((und|aber) )?falls', 'start'),
  patientQuestion: cuePattern(
    `(soll|muss|darf|brauche|kann) ich(?! (ihnen|für sie)) | ist (das|es) (\\p{L}+ )?(schlimm|gefährlich|ansteckend) | nebenwirkungen`
  ),
}
