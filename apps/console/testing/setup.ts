// Stand-ins for the native modules, which cannot run under Jest. React Native itself is the real one.
import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'GoogleMap',
  Marker: 'GoogleMarker',
  Polyline: 'GooglePolyline',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 4 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (name) => items.get(name) ?? null,
    setItemAsync: async (name, value) => void items.set(name, value),
    deleteItemAsync: async (name) => void items.delete(name),
  };
});
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('@expo/vector-icons/Ionicons', () => ({ __esModule: true, default: 'Icon' }));
jest.mock('react-hot-toast/headless', () => ({
  ...jest.requireActual('react-hot-toast/headless'),
  toast: { success: jest.fn(), error: jest.fn(), custom: jest.fn(), remove: jest.fn(), removeAll: jest.fn() },
}));

// FlashList draws nothing until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// Jest's own screen is large enough to count as a tablet.
const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
require('react-native').Dimensions.set({ window: phone, screen: phone });

jest.useFakeTimers();
configure({ asyncUtilTimeout: 5_000 });
beforeEach(() => jest.clearAllMocks());
require('@/services/language');
