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

# For e2e/, bench/ and scripts/. These cannot be in package.json, because npm reads that file
# when it installs from a git URL, and it stops at `workspace:`.
packageExtensions:
  recovery-tracker:
    dependencies:
      '@recovery/api': workspace:*
      '@recovery/contract': workspace:*
      '@recovery/core': workspace:*
      '@recovery/imports': workspace:*

# Unpatched, Expo makes the web app load every module that two lazy screens share before it starts.
patchedDependencies:
  '@expo/metro-config': patches/@expo__metro-config.patch
