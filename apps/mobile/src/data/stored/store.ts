import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { serial } from '../serial';
import { decodeStored, encodeStored } from './format';
import { SCHEMAS, type Collection, type Item } from './schema';

/** The id in a collection that has one item. */
export const ONLY = 'only';

type Collections = { [Name in Collection]: ReadonlyMap<string, Item<Name>> };
type StoredState = Collections & { loaded: boolean; unreadable: number };

const PREFIX = 'vdr/';
const KEY = /^vdr\/(\w+)\/([^#]+)#*$/;
const names = Object.keys(SCHEMAS) as Collection[];
const emptyCollections = () =>
  Object.fromEntries(names.map((name) => [name, new Map()])) as Record<Collection, Map<string, never>>;

export const useStored = create<StoredState>(() => ({
  ...emptyCollections(),
  loaded: false,
  unreadable: 0,
}));
export const stored = useStored.getState;

/** Entries that could not be read are never written over: their item moves to the same key with a `#` added. */
const unreadableKeys = new Set<string>();
/** The keys that hold each item. The last is the one in use. */
const keysOf = new Map<string, string[]>();
const baseKey = (name: string, id: string) => `${PREFIX}${name}/${id}`;

async function readAll(keys: string[]): Promise<readonly (readonly [string, string | null])[]> {
  // One entry that cannot be read fails the whole batch, and must not take the others with it.
  const oneByOne = () =>
    Promise.all(keys.map(async (key) => [key, await AsyncStorage.getItem(key).catch(() => null)] as const));
  return AsyncStorage.multiGet(keys).catch(oneByOne);
}

async function load(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX)).sort();
  const collections = emptyCollections();
  for (const [key, text] of await readAll(keys)) {
    const [, name = '', id = ''] = KEY.exec(key) ?? [];
    try {
      const item = SCHEMAS[name as Collection].parse(decodeStored(name, text ?? ''));
      collections[name as Collection].set(id, item as never);
      keysOf.set(baseKey(name, id), [...(keysOf.get(baseKey(name, id)) ?? []), key]);
    } catch {
      unreadableKeys.add(key);
    }
  }
  useStored.setState({ ...collections, loaded: true, unreadable: unreadableKeys.size });
}

let loading: Promise<void> | null = null;

export function loadStored(): Promise<void> {
  loading ??= load().catch((error: unknown) => {
    loading = null;
    throw error;
  });
  return loading;
}

const inOrder = serial();

function show<Name extends Collection>(name: Name, edit: (items: Map<string, Item<Name>>) => void): void {
  const collections: Collections = stored();
  const items = new Map(collections[name]);
  edit(items);
  useStored.setState({ [name]: items });
}

function keyToWrite(base: string): string {
  let key = keysOf.get(base)?.at(-1) ?? base;
  while (unreadableKeys.has(key)) key += '#';
  return key;
}

/**
 * Changes one item, or leaves it where `change` returns nothing. It waits for the load, and the screen shows
 * the change only once it is on disk, so a failed write rejects and changes nothing.
 */
export const update = <Name extends Collection>(
  name: Name,
  id: string,
  change: (item: Item<Name> | undefined) => Item<Name> | undefined,
): Promise<void> =>
  inOrder(async () => {
    await loadStored();
    const collections: Collections = stored();
    const item = change(collections[name].get(id));
    if (!item) return;
    const base = baseKey(name, id);
    const key = keyToWrite(base);
    await AsyncStorage.setItem(key, encodeStored(item));
    if (!keysOf.has(base)) keysOf.set(base, [key]);
    show(name, (items) => items.set(id, item));
  });

export const put = <Name extends Collection>(name: Name, id: string, item: Item<Name>): Promise<void> =>
  update(name, id, () => item);

/** Removes items, and returns how to put them back. */
export const remove = <Name extends Collection>(name: Name, ids: readonly string[]): Promise<() => Promise<unknown>> =>
  inOrder(async () => {
    await loadStored();
    const collections: Collections = stored();
    const before = collections[name];
    const bases = ids.map((id) => baseKey(name, id));
    const keys = bases.flatMap((base) => keysOf.get(base) ?? []);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    bases.forEach((base) => keysOf.delete(base));
    show(name, (items) => ids.forEach((id) => items.delete(id)));
    return () => Promise.all(ids.map((id) => update(name, id, (newer) => newer ?? before.get(id))));
  });
