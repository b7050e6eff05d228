import { cuePattern } from '../../text/phrases'
import type { MedicalCues } from '../cues'

export const fr: MedicalCues = {
  courtesy: cuePattern(
    `d'accord | ok | bon | alors | parfait | et | bonjour | au revoir | merci( beaucoup)? | docteure? | madame | monsieur`
  ),
  assent: cuePattern(`oui | ouais | si | (très )?bien | voilà`),
  formality: cuePattern(
    `date de naissance | (votre|mon) nom | je suis l[ea] docteure? | asseyez-vous | (des|autres) questions | bonne journée`
  ),
  reason: cuePattern(
    `vous amène | vous aider | faire pour vous | je viens | j'ai | douleurs? | fièvre | tousse`
  ),
  prompt: cuePattern(
    `((d'accord|bon|et),? )*(est-ce qu[e'] | (avez|êtes|prenez|fumez)-vous | (dites|parlez|racontez)-moi)`,
    'start'
  ),
  tag: cuePattern(`(?<=, )(d'accord|ok|hein)`, 'end'),
  plan: cuePattern(`je (vous )?(recommande|conseille|prescris) | prescrire | ordonnance | (je vais|on va) (vous|faire|demander) | prenez(?!-) |
    évitez | revenez | reposez-vous | buvez(?!-) | continuez | il (faut|faudra) | vous devez | pas besoin | ça ressemble | il s'agit | probablement une?`),
  condition: cuePattern('((et|mais) )?si(?!,)', 'start'),
  patientQuestion: cuePattern(
    `(dois|puis)-je(?! (vous|faire pour)) | je (dois|peux|pourrai)(?! vous) | (c'est|est-ce) (grave|dangereux|contagieux) | effets secondaires`
  ),
}
