export * from './body'
