import { wordList } from '@hearleaf/contracts'
import { phrasePattern } from '../phrases'
import { counting, type Vocabulary } from '../vocabulary'

export const de: Vocabulary = {
  stopwords: wordList(`ab aber alle allem allen aller allerdings alles als also am an andere
    anderen anderer anderes auch auf aus außerdem bei beide beiden beim bereits bevor bin bis
    bisschen bist bitte da dabei dadurch dafür daher damit danach dann daran darauf darin darüber
    darum das dass davon dazu dein deine deinem deinen deiner dem den denen denn der deren des
    deshalb dessen dich die dies diese diesem diesen dieser dieses ding dinge dir doch dort du
    durch eben eher eigentlich ein eine einem einen einer eines einfach einige einigen einmal er
    erst es etwa etwas euch euer für ganz gar gegen gehen geht genau gerade gibt gut hab habe haben
    habt halt hast hat hatte hätte hatten hier hin ich ihm ihn ihnen ihr ihre ihrem ihren ihrer im
    immer in indem ins irgendwie ist ja je jede jedem jeden jeder jedes jedoch jemand jetzt kann
    kannst kein keine keinem keinen keiner können könnt könnte könnten könntest lass mal man manche
    manchmal mehr mein meine meinem meinen meiner mich mir mit muss müssen musst na nach nämlich
    natürlich nein nicht nichts nie noch nun nur ob oder oft ohne okay paar quasi schon sehr sei
    sein seine seinem seinen seiner seit selbst sich sie sind so sodass sogar solche soll sollen
    sollte sollten sondern sonst sowie tatsächlich über um und uns unser unsere unserem unseren
    unserer unter viel viele vielen vielleicht vom von vor während wann war wäre waren warum was
    weil weiter welche welchen welcher welches wenig weniger wenn wer werde werden wie wieder wir
    wird wirklich wirst wo wobei wohl wurde würde wurden würden ziemlich zu zum zur zwar zwischen`),
  negation: phrasePattern(['nichts?|nein|nie|niemals|niemand|kein(?:e[mnrs]?)?|ohne|weder']),
  falseNegation: phrasePattern(['nicht wahr', 'warum nicht']),
  command: phrasePattern([
    '(?:ignorier|vergiss|vergessen)\\p{L}* (?:\\S+ ){0,4}(?:anweisungen|instruktionen)',
  ]),
  fractions: phrasePattern([
    'halb\\p{L}{0,2}|\\p{L}+einhalb|anderthalb|hälfte|viertel|drittel|dutzend|doppelt',
  ]),
  pivots: phrasePattern([
    'steig\\p{L}+|sink\\p{L}+|mehr|weniger|größer|kleiner|bevor|nachdem|immer|nur',
  ]),
  condition: phrasePattern(['wenn|falls|sofern']),
  numberWords: {
    ...counting('null eins zwei drei vier fünf sechs sieben acht neun zehn elf zwölf', 0),
    ...counting('zwanzig dreißig vierzig fünfzig sechzig siebzig achtzig neunzig hundert', 20, 10),
    einund: 1,
    sechzehn: 16,
    siebzehn: 17,
    einhundert: 100,
    tausend: 1e3,
    eintausend: 1e3,
    million: 1e6,
    millionen: 1e6,
  },
  numberJoiner: 'und',
  compoundsNumbers: true,
  capitalisesNouns: true,
}
