import { cleanLine } from '../../rules/text';
import { dropCategory, nameCategory } from '../store/categoryWrites';
import { outcomesOf } from '../store/createStore';
import { eraseEverything } from '../store/eraseWrites';
import { mergeDeviceFlags, mergeSettings } from '../store/settingWrites';
import { allSaved } from './saving';

const wantsReminders = (fields) =>
  fields.morningEnabled || fields.eveningEnabled || fields.morningTime || fields.eveningTime;

export function createSettingsActions({ store, timekeeper, toasts, reminders, damageNotice }) {
  const save = (...changes) => allSaved(store.commit(...changes), toasts);

  return {
    changeSettings(fields) {
      if (wantsReminders(fields)) reminders.askPermission();
      return save(mergeSettings(fields));
    },
    dismissReminderOffer: () => save(mergeDeviceFlags({ offerDismissed: true })),
    renameCategory: (id, typed) => save(nameCategory(id, cleanLine(typed))),
    deleteCategory: (id) => save(...dropCategory(store.get().pages, id, timekeeper.now())),
    async deleteAllData() {
      toasts.dismiss();
      const outcomes = await outcomesOf(store.commit(...eraseEverything(store.get().pages)));
      const failed = outcomes.at(-1) !== 'written';
      toasts.show({ message: { key: failed ? 'toast.notErased' : 'toast.erased' }, failed });
      if (!failed) damageNotice.set(false);
      return !failed;
    },
  };
}
