// Each native module is replaced at its edge, so everything in src/platform runs for real.
import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { device, resetDevice } from './device';

jest.mock('@react-native-async-storage/async-storage', () => {
  globalThis.mockedStorage ??= require('@react-native-async-storage/async-storage/jest/async-storage-mock');
  return globalThis.mockedStorage;
});
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

jest.mock('@react-native-community/netinfo', () => require('./mocks').netInfo);
jest.mock('expo-localization', () => require('./mocks').localization);
jest.mock('expo-secure-store', () => require('./mocks').secureStore);
jest.mock('expo-location', () => require('./mocks').location);
jest.mock('expo-task-manager', () => require('./mocks').taskManager);
jest.mock('expo-notifications', () => require('./mocks').notifications);
jest.mock('expo-image-picker', () => require('./mocks').imagePicker);
jest.mock('expo-image-manipulator', () => require('./mocks').imageManipulator);
jest.mock('expo-file-system', () => require('./mocks').fileSystem);
jest.mock('react-native-maps', () => require('./mock-maps'));
jest.mock('sonner-native', () => require('./mock-sonner'));

// Nothing has a size under Jest, and FlashList draws only what fits.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(400, 900),
    measureFirstChildLayout: box(400, 900),
    measureItemLayout: box(100, 100),
  };
});

const someAppOpens = (url) => device.schemes.includes(url.split(':')[0]);

// Every test begins with a fresh install.
beforeEach(async () => {
  resetDevice();
  await AsyncStorage.clear();
  Linking.canOpenURL = async (url) => someAppOpens(url);
  Linking.openURL = async (url) => {
    if (!someAppOpens(url)) throw new Error(`Could not open URL '${url}'`);
    device.openedLinks.push(url);
  };
});
