import 'expo-router/entry';
import { defineBackgroundWork } from './device/backgroundTask';
import { syncInBackground } from './state/chat/backgroundSync';

defineBackgroundWork(syncInBackground);
