packages:
  - apps/*
  - packages/*
  - bench
onlyBuiltDependencies:
  - esbuild
  - node
patchedDependencies:
  '@shopify/flash-list@2.3.3': patches/@shopify__flash-list@2.3.3.patch
