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

// Nothing is laid out here, and FlashList draws only what fits. Its own jestSetup mocks the same
// module, but also replaces the list with an export that no longer exists.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(60),
  };
});

// NativeWind tells of a class that remounts its view through `console.log`.
const complaints = [];
beforeEach(() => {
  for (const level of ['error', 'warn', 'log'])
    jest.spyOn(console, level).mockImplementation((...said) => complaints.push(format(...said)));
});
afterEach(() => {
  expect(complaints.splice(0)).toEqual([]);
});
