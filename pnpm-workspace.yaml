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
  '@react-native/metro-config': 0.86.3

minimumReleaseAgeExclude:
  - zod@4.7.3

patchedDependencies:
  pdfjs-dist: patches/pdfjs-dist.patch
