/* global afterAll */
const { setFlagsFromString } = require('node:v8');
const { runInNewContext } = require('node:vm');

// V8 keeps the modules of finished test files until a worker exceeds 1 GB. Freeing
// that at exit outlasts Jest's 500 ms timeout: "failed to exit gracefully".
setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');
afterAll(() => collectGarbage());
