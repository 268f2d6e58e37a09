packages: [apps/*, packages/*]
nodeLinker: hoisted
verifyDepsBeforeRun: install
ignoredBuiltDependencies:
  [
    esbuild,
    '@ast-grep/lang-kotlin',
    '@ast-grep/lang-swift',
    '@shopify/react-native-skia',
    unrs-resolver,
  ]
