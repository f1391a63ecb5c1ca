import { isCheckDue } from '@/domain/clock-rules';

import { CATALOGUE_URL } from '../build-settings';
import { reasonOf } from '../failure';
import { reviewFavourites } from '../favourites/review';
import { removeAllBut } from '../platform/file-store';
import { files } from '../platform/files';
import { sha256 } from '../platform/hash';
import { serial } from '../serial';
import { changeSettings, currentSettings } from '../stored/settings';
import { ONLY, put, stored } from '../stored/store';
import { percentOf, type Progress } from './assemble';
import { fetchMeta, installCatalogue } from './install';
import { CATALOGUES_FOLDER, type Installed } from './layout';
import { openInstalled } from './open';
import { useCatalogueState, type OpenCatalogue } from './state';

const oneAtATime = serial();
const { getState, setState } = useCatalogueState;

export async function openStoredCatalogue(): Promise<void> {
  const installed = stored().catalogue.get(ONLY);
  const opened = installed && (await openInstalled(installed).catch(console.warn));
  setState({ catalogue: opened ? { ...opened, ...installed } : null });
}

async function pointTo(installed: Installed, opened: Omit<OpenCatalogue, keyof Installed>): Promise<void> {
  await put('catalogue', ONLY, installed);
  setState({ catalogue: { ...opened, ...installed } });
}

function showProgress(progress: Progress): void {
  const shown = getState().progress;
  if (!shown || percentOf(shown) !== percentOf(progress)) setState({ progress });
}

async function update(): Promise<void> {
  const current = getState().catalogue ?? null;
  const meta = await fetchMeta(CATALOGUE_URL);
  if (current && !current.damaged && current.meta.sha256 === meta.sha256) {
    await pointTo({ meta, folder: current.folder, indexHash: current.indexHash, damaged: false }, current);
  } else {
    const installed = await installCatalogue({
      baseUrl: CATALOGUE_URL,
      meta,
      current,
      files,
      sha256,
      onProgress: showProgress,
    });
    await pointTo(installed, await openInstalled(installed));
  }
  const folder = getState().catalogue?.folder;
  await removeAllBut(files, CATALOGUES_FOLDER, (path) => path === folder);
  await changeSettings({ lastSyncAt: new Date().toISOString() });
}

/** A fault that a fresh download did not mend must not start one download after another. */
const mended = new Set<string>();

/** Marks a catalogue of which a part could not be read, so that the next check downloads it again. */
function markDamaged({ folder }: Installed): boolean {
  const { catalogue } = getState();
  // A read can also fail because an update has just removed its folder.
  if (catalogue?.folder !== folder || mended.has(catalogue.meta.version)) return false;
  const { meta, indexHash } = catalogue;
  mended.add(meta.version);
  setState({ catalogue: { ...catalogue, damaged: true } });
  put('catalogue', ONLY, { meta, folder, indexHash, damaged: true }).catch(console.warn);
  return true;
}

/** Reads from a catalogue, and has it downloaded again if that fails. */
export async function readFrom<Value>(
  catalogue: OpenCatalogue,
  read: (from: OpenCatalogue) => Promise<Value>,
): Promise<Value> {
  try {
    return await read(catalogue);
  } catch (error) {
    if (markDamaged(catalogue)) void checkCatalogue();
    throw error;
  }
}

async function attempt(step: () => Promise<void>): Promise<boolean> {
  try {
    await step();
    return true;
  } catch (error) {
    setState({ failure: reasonOf(error) });
    return false;
  }
}

async function reviewAgainstCurrent(): Promise<void> {
  const { catalogue } = getState();
  if (catalogue) await reviewFavourites(catalogue.meta, (id) => readFrom(catalogue, (from) => from.record(id)));
}

/**
 * The one way in which the catalogue is checked: at launch, on return to the foreground, in the background
 * and, with `force`, from a button. Tells whether all went well.
 */
export const checkCatalogue = ({ force = false } = {}): Promise<boolean> =>
  oneAtATime(async () => {
    const { disclaimerAcceptedAt, lastSyncAt } = currentSettings();
    if (!disclaimerAcceptedAt) return true;
    const { catalogue } = getState();
    let updated = true;
    if (force || !catalogue || catalogue.damaged || isCheckDue(lastSyncAt, Date.now())) {
      setState({ checking: true, failure: null });
      updated = await attempt(update);
    }
    // Also with no update, in case the app was killed between the last one and its alerts.
    const reviewed = await attempt(reviewAgainstCurrent);
    setState({ checking: false, progress: null });
    return updated && reviewed;
  });
