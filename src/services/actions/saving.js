import { outcomesOf } from '../store/createStore';

export const reportUnsaved = (toasts, subject) =>
  toasts.show({ message: { key: 'toast.notSaved' }, subject, failed: true });

/** Waits for the writes, and tells the user if any failed. */
export async function allSaved(receipts, toasts, subject) {
  const failed = (await outcomesOf(receipts)).includes('failed');
  if (failed) reportUnsaved(toasts, subject);
  return !failed;
}
