packages:
  - apps/*
  - packages/*
  - tools
  - e2e

# Gradle's autolinking does not follow symlinks.
nodeLinker: hoisted

allowBuilds:
  core-js: false
  esbuild: true
  node: true
  tesseract.js: false

catalog:
  zod: ^4.7.3

overrides:
  # The summary's preview and its exports share one parser.
  markdown-it: ^15.3.0
  '@react-native/metro-config': 0.86.3

minimumReleaseAgeExclude:
  - zod@4.7.3

patchedDependencies:
  '@shopify/flash-list': patches/@shopify__flash-list.patch
  expo-sqlite: patches/expo-sqlite.patch
  react-native-pdf: patches/react-native-pdf.patch
  react-native-tcp-socket: patches/react-native-tcp-socket.patch
