import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

export const FOREST_FIRE_LINE = '1362';

export async function openPage(url: string): Promise<void> {
  await openBrowserAsync(url);
}

export async function dial(phone: string): Promise<void> {
  await openURL(`tel:${phone.replace(/[^\d+]/g, '')}`);
}

export async function writeEmail(address: string): Promise<void> {
  await openURL(`mailto:${address}`);
}
