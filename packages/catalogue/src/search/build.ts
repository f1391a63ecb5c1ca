// What the publisher makes. The app must not import this: it uses Intl, and holds the synonym tables.
export { buildIndicationIndex } from './build/indications.ts';
export { buildSearchIndex } from './build/medicine-index.ts';
export { sortRecords } from './build/order.ts';
