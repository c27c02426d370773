import { EMPTY_SNAPSHOT } from '@/services/widgets/empty-snapshot';

jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../../app.json').expo }));

const userDefaults = new Map();
const reloadWidget = jest.fn();

// The library reads its native module from this global when it is imported.
globalThis.expo = {
  modules: {
    ExtensionStorage: {
      get: (key, group) => userDefaults.get(`${group}/${key}`) ?? null,
      setString: (key, value, group) => userDefaults.set(`${group}/${key}`, value),
      reloadWidget,
    },
  },
};
const widgets = jest.requireActual('@/services/widgets/ios-widgets').createIosWidgets();

beforeEach(() => {
  userDefaults.clear();
  reloadWidget.mockClear();
});

test('the snapshot is stored as JSON in the app group', async () => {
  await widgets.publish(EMPTY_SNAPSHOT);
  expect(JSON.parse(userDefaults.get('group.app.daymark.mobile/snapshot'))).toEqual(EMPTY_SNAPSHOT);
});

test('an unchanged snapshot requests no second reload', async () => {
  await widgets.publish(EMPTY_SNAPSHOT);
  await widgets.publish(EMPTY_SNAPSHOT);
  expect(reloadWidget).toHaveBeenCalledTimes(1);
});
