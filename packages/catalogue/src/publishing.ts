// What only the publisher needs, kept out of the app's bundle.
export type { AtcvetLabel } from './atcvet/table.ts';
export { contentHash } from './changes/content-hash.ts';
export * from './snapshot/writer.ts';
