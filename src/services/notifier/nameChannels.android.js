import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';

export async function nameChannels(names) {
  for (const [id, name] of Object.entries(names)) {
    await setNotificationChannelAsync(id, { name, importance: AndroidImportance.HIGH });
  }
}
