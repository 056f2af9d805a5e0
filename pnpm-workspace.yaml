nodeLinker: hoisted
# Lets `start` and `test` install by themselves on a fresh clone.
verifyDepsBeforeRun: install
savePrefix: ''
# None of these needs its install script.
ignoredBuiltDependencies:
  - '@firebase/util'
  - esbuild
  - protobufjs
  - tesseract.js
  - unrs-resolver
