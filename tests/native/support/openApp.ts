import { jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

configure({ asyncUtilTimeout: 30_000 });

/** Starts the whole app, real routes and all, at `path` and against the server at `apiUrl`. */
export function openApp(apiUrl: string, path = '/') {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  const app = renderRouter('./app', { initialUrl: path });
  // renderRouter turns fake timers on, under which no real request would finish.
  jest.useRealTimers();
  // Answers arrive from a real server whenever they like, as on a phone, and not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return app;
}
