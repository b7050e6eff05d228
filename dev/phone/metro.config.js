import config from '../../src/mobile/metro.config.js'

// A debug build asks Metro for its project's index, so with this root it runs the dev entry point.
export default { ...config, projectRoot: import.meta.dirname }
