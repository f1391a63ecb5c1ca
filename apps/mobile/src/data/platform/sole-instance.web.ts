import { create } from 'zustand';

/**
 * Two tabs would each trust their own picture of the same files, and delete or overwrite the other's.
 * So the newest tab takes over, and this turns true in the one before it.
 */
export const useSuperseded = create(() => false);

navigator.locks
  .request('app', { steal: true }, () => new Promise(() => undefined))
  .catch(() => useSuperseded.setState(true));

export const takeOver = (): void => location.reload();
