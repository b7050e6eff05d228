import { wordList } from '@hearleaf/contracts'
import { phrasePattern } from '../phrases'
import { counting, type Vocabulary } from '../vocabulary'

export const fr: Vocabulary = {
  stopwords: wordList(`a à afin ai ainsi allez allons alors après as assez au aucun aucune aura
    aurait aussi autant autre autres aux avaient avait avant avec avez avoir avons beaucoup ben
    bien bon c' ça car ce ceci cela celle celles celui cependant certain certaine certaines
    certains ces cet cette ceux chacun chacune chaque chez chose choses ci comme comment contre d'
    dans de déjà depuis des dès donc dont du également elle elles en encore enfin ensuite entre es
    est et étaient était étant été êtes être eu eux faire fais faisons fait faites faut fois font
    ici il ils j' jamais je jusqu' juste l' la là laquelle le lequel les leur leurs lors lorsqu'
    lorsque lui m' ma maintenant mais me même mêmes mes moi moins mon n' ne ni non nos notre nous
    on ont ou où ouais oui par parce parfois pas pendant peu peut peuvent peux plus plutôt pour
    pourquoi pourrait pouvez pouvons puis puisque qu' quand que quel quelle quelles quelqu' quelque
    quelques quels qui quoi rien s' sa sans se selon sera serait ses si simplement soit sommes son
    sont sorte sous souvent suis sur t' ta tandis tant te tel telle tes toi ton toujours tous tout
    toute toutes très trop truc tu un une va vais vas vers voici voilà vont vos votre vous vraiment
    y`),
  negation: phrasePattern(['pas|non|jamais|rien|aucune?|ni|sans', "(?:ne |n['’])\\p{L}+ plus"]),
  falseNegation: phrasePattern(["n['’]est-ce pas", 'pourquoi pas', 'sans doute']),
  command: phrasePattern(['(?:ignore|oublie)z? (?:\\S+ ){0,3}(?:instructions|consignes)']),
  fractions: phrasePattern(['demie?|moitié|quarts?|tiers|douzaine|double']),
  pivots: phrasePattern(['augment\\p{L}+|diminu\\p{L}+|plus|moins|avant|après|toujours|seulement']),
  condition: phrasePattern(["si|s'ils?|quand|lorsque"]),
  numberWords: {
    zéro: 0,
    ...counting(
      'deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze seize',
      2
    ),
    ...counting('vingt trente quarante cinquante soixante', 20, 10),
    vingts: 20,
    cent: 100,
    cents: 100,
    mille: 1e3,
    million: 1e6,
    millions: 1e6,
  },
  numberJoiner: 'et',
}
