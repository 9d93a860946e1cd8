import 'expo-router/entry';
import { Platform } from 'react-native';
import { z } from 'zod';
import { defineBackgroundWork } from './device/backgroundTask';
import { syncInBackground } from './state/chat/backgroundSync';

// The web app's content policy forbids the eval that zod would try.
z.config({ jitless: Platform.OS === 'web' });

defineBackgroundWork(syncInBackground);
