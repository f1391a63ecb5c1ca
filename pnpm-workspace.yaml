packages:
  - apps/*
  - packages/*
  - bench
onlyBuiltDependencies:
  - esbuild
  - node
