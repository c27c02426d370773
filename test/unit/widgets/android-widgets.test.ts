import { AppRegistry, NativeModules } from 'react-native';
import { phoneClock } from '@/services/clock/phone-clock';
import { createAndroidWidgets } from '@/services/widgets/android/android-widgets';
import { openPaidApp } from '../../support/paid-app';
import { DAY_85 } from '../../support/schengen-scenarios';

const mockWidgetInfo = { widgetName: 'VisaDeadlineWidget', widgetId: 1, width: 360, height: 180 };
let mockFileContent;

// The library's JavaScript runs unmodified; only its native module and the file system are replaced.
jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  StyleSheet: { create: (styles) => styles },
  AppRegistry: { registerHeadlessTask: jest.fn() },
  NativeModules: {
    AndroidWidget: {
      getWidgetInfo: async (name) => (name === mockWidgetInfo.widgetName ? [mockWidgetInfo] : []),
      drawWidgetById: jest.fn(),
    },
  },
}));

jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    get exists() {
      return mockFileContent !== null;
    }
    textSync() {
      return mockFileContent;
    }
    write(content) {
      mockFileContent = content;
    }
  },
}));

const { drawWidgetById } = NativeModules.AndroidWidget;
let snapshot;
let widgets;

function setTime(isoTime) {
  jest.spyOn(phoneClock, 'now').mockReturnValue(Date.parse(isoTime));
}

function collectProp({ props, children = [] }, name) {
  return [props[name] ?? [], ...children.map((child) => collectProp(child, name))].flat();
}

const getLastTrees = () => drawWidgetById.mock.lastCall[0];

async function runPeriodicUpdate() {
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  await getTask()({ ...mockWidgetInfo, widgetAction: 'WIDGET_UPDATE' });
}

beforeAll(async () => {
  const app = await openPaidApp(DAY_85);
  snapshot = app.services.widgets.snapshot;
  jest.spyOn(phoneClock, 'readZone').mockReturnValue(() => 0);
});

beforeEach(() => {
  mockFileContent = null;
  drawWidgetById.mockClear();
  setTime('2027-01-07T23:00Z');
  widgets = createAndroidWidgets();
});

test('publishing renders the entry for today', async () => {
  await widgets.publish(snapshot);
  expect(collectProp(getLastTrees().light, 'text')).toEqual(
    expect.arrayContaining(['Germany', '84', '5 days left', 'Jan 12']),
  );
});

test('the light and dark trees use their own card colors', async () => {
  await widgets.publish(snapshot);
  const { light, dark } = getLastTrees();
  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(['#FFFFFF', '#151E30']);
});

test('each pane opens its own deep link', async () => {
  await widgets.publish(snapshot);
  expect(collectProp(getLastTrees().light, 'clickActionData')).toEqual([
    { uri: 'daymark://' },
    { uri: expect.stringMatching(/^daymark:\/\/visas\/rule\/./) },
  ]);
});

test('publishing an unchanged snapshot renders nothing', async () => {
  await widgets.publish(snapshot);
  await widgets.publish(snapshot);
  expect(drawWidgetById).toHaveBeenCalledTimes(1);
});

test.each([
  ['before the first entry', '2027-01-06T23:00Z', '5 days left'],
  ['three days later', '2027-01-10T00:10Z', '2 days left'],
  ['after the last entry', '2027-01-22T00:10Z', 'Open Daymark to refresh'],
])('a periodic update %s renders from the stored snapshot', async (_name, isoTime, expectedText) => {
  await widgets.publish(snapshot);
  drawWidgetById.mockClear();
  setTime(isoTime);
  await runPeriodicUpdate();
  expect(collectProp(getLastTrees().light, 'text')).toContain(expectedText);
});

test('a widget added before the first launch asks the user to open the app', async () => {
  await runPeriodicUpdate();
  expect(collectProp(getLastTrees().light, 'text')).toContain('Open Daymark to start');
});
