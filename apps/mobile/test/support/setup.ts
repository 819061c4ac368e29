import 'react-native-gesture-handler/jestSetup';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React Native's preset leaves these two of its globals out.
globalThis.requestIdleCallback = (work) => setTimeout(work);
globalThis.cancelIdleCallback = (waiting) => clearTimeout(waiting);

// NativeWind tells of a class that remounts its view through `console.log`.
const complaints = [];
beforeEach(() => {
  for (const level of ['error', 'warn', 'log'])
    jest.spyOn(console, level).mockImplementation((...said) => complaints.push(format(...said)));
});
afterEach(() => {
  expect(complaints.splice(0)).toEqual([]);
});
