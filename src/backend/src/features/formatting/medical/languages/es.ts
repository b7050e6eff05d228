import { cuePattern } from '../../text/phrases'
import type { MedicalCues } from '../cues'

export const es: MedicalCues = {
  courtesy: cuePattern(
    `vale | bueno | de acuerdo | perfecto | pues | y | hola | buen[oa]s (días|tardes) | adiós | (muchas )?gracias | doctora?`
  ),
  assent: cuePattern(`sí | claro | (muy )?bien | ajá | ya`),
  formality: cuePattern(
    `fecha de nacimiento | (su|mi) nombre | soy (el|la) doctora? | siéntese | alguna (pregunta|duda) | cuídese`
  ),
  reason: cuePattern(
    `puedo ayudar\\p{L}* | qué le (trae|pasa|ocurre) | vengo por(que)? | tengo | llevo | me duelen? | dolor | fiebre | tos`
  ),
  prompt: cuePattern(
    `((vale|bien|y),? )*(algún | alguna(?! vez) | cuénteme | cuéntame | dígame | tiene usted)`,
    'start'
  ),
  tag: cuePattern(`(?<=, ¿?)(vale|de acuerdo)`, 'end'),
  plan: cuePattern(`recomiendo | aconsejo | recet(o|ar|aré|a) | (voy|vamos) a (pedir|mandar|hacer|derivar|dar)\\p{L}* | tome | tómese |
    evite | vuelva | descanse | beba | siga | debe(ría)? | tiene que | necesita | parece (una?|que) | si (no mejora|empeora)`),
  condition: cuePattern('((y|pero) )?si(?!,)', 'start'),
  patientQuestion: cuePattern(
    `(puedo|debo)(?! ayudar) | tengo que | necesito | es (grave|peligroso|contagioso) | efectos secundarios`
  ),
}
