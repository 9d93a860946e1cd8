// expo-file-system needs nothing here: its makers' mock keeps files in memory.
import { jest } from '@jest/globals';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
