packages: [apps/*, packages/*]
nodeLinker: hoisted
verifyDepsBeforeRun: install
ignoredBuiltDependencies: [esbuild, '@shopify/react-native-skia', unrs-resolver]
