// Stand-ins for native modules, written from each package's types. They show how the app handles each answer,
// not that a phone gives it.
import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';
import { device as mockDevice, resetDevice } from './device';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(60),
  };
});
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', currencyCode: 'USD' }],
  getCalendars: () => [{ firstWeekday: 1 }],
}));
jest.mock('expo-haptics', () => {
  const feel = async (kind: string) => void mockDevice.haptics.push(kind);
  return { ...jest.requireActual('expo-haptics'), notificationAsync: feel, impactAsync: feel };
});

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const database = (mockDevice.database ??= await jest.requireActual('@planner/core/testing').memoryDriver());
    const check = (statement: string) => {
      if (mockDevice.failing?.test(statement)) throw new Error('database or disk is full');
      return statement;
    };
    return {
      execAsync: async (script: string) => database.exec(check(script)),
      getAllAsync: async (statement: string, values: []) => database.all(check(statement), values),
    };
  },
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockDevice.keychain.set(key, value),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: async () => void (mockDevice.secureWindow = true),
  allowScreenCaptureAsync: async () => void (mockDevice.secureWindow = false),
}));
jest.mock('expo-local-authentication', () => ({ authenticateAsync: async () => mockDevice.authentication }));

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    get inside() {
      return [...mockDevice.files.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    get exists() {
      return this.inside.length > 0;
    }
    get size() {
      return mockDevice.files.get(this.uri)?.length ?? 0;
    }
    create() {
      mockDevice.files.set(this.uri, '');
    }
    write(text: string, options?: { append: boolean }) {
      mockDevice.files.set(this.uri, (options?.append ? mockDevice.files.get(this.uri) : '') + text);
    }
    async text() {
      return mockDevice.files.get(this.uri);
    }
    delete() {
      for (const uri of this.inside) mockDevice.files.delete(uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});
jest.mock('expo-sharing', () => ({ shareAsync: async (uri: string) => void mockDevice.shared.push(uri) }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () =>
    mockDevice.pickedUri
      ? { canceled: false, assets: [{ uri: mockDevice.pickedUri }] }
      : { canceled: true, assets: null },
}));

jest.mock('@notifee/react-native', () => {
  // The library's own validators check what the app passes.
  const real = (path: string) => jest.requireActual(`@notifee/react-native/dist/${path}`);
  const settings = async () => ({ authorizationStatus: Number(mockDevice.notificationsAllowed) });
  return {
    ...real('types/Notification'),
    ...real('types/Trigger'),
    default: {
      onBackgroundEvent: () => undefined,
      getNotificationSettings: settings,
      requestPermission: () => ((mockDevice.permissionRequests += 1), settings()),
      createChannel: async (channel: object) => real('validators/validateAndroidChannel').default(channel).id,
      async createTriggerNotification(notification: object, trigger: object) {
        const { id, title } = real('validators/validateNotification').default(notification);
        mockDevice.triggers.set(id, {
          title,
          timestamp: real('validators/validateTrigger').default(trigger).timestamp,
        });
      },
      cancelTriggerNotification: async (id: string) => void mockDevice.triggers.delete(id),
      getTriggerNotificationIds: async () => [...mockDevice.triggers.keys()],
    },
  };
});

// Hermes has neither.
Object.assign(Intl, { PluralRules: undefined, RelativeTimeFormat: undefined });

beforeEach(() => {
  resetDevice();
  NativeModules.NotifeeApiModule = {};
  delete process.env.EXPO_PUBLIC_STORE;
});
