export { phraseList, wordList } from './habits'
export * from './paragraphs'
export * from './sentences'
export { sizeOf, type SpokenSegment } from './tokens'
