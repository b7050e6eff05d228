export const WE_WILL = `(we|i)(('re|'m| are| am)( \\w+)? (going to|gonna|about to)|'ll| will| shall|
  ('d| would) like to| wanna| (want|wanted|propose|plan|intend) to)`
export const SESSION =
  'lecture | lesson | class | video | session | talk | episode | chapter | seminar'
export const COUNT =
  '\\d+ | one | two | three | four | five | six | seven | eight | nine | ten | eleven | twelve'
