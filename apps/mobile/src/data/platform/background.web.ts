/** A closed tab cannot run anything, so the web build checks only while it is open. */
export function runInBackground(_check: () => Promise<boolean>): void {}
