import { createStore } from './createStore';
import { readStored } from './readStored';
import { mergeDeviceFlags, mergeSettings } from './settingWrites';

/** Reads the stored data, and logs what had to be skipped under `device.log`. */
export async function openStore(storage) {
  const { state, faults, hasSettings } = await readStored(storage);
  const store = createStore(storage, state);
  if (!hasSettings) store.commit(mergeSettings({}));

  const log = faults.join('\n');
  const logChanged = log !== (state.device.log ?? '');
  if (logChanged) store.commit(mergeDeviceFlags({ log }));
  const hasNewFaults = logChanged && faults.length > 0;
  if (hasNewFaults) console.warn(`Skipped stored data:\n${log}`);
  return { store, hasNewFaults };
}
