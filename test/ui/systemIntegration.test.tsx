import { afterEach, beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { randomUUID } from 'node:crypto';
import { refreshLibrary } from '@/hooks/libraryRefresh';
import type { WidgetSnapshot } from '@/services/widget/widgetSnapshot';
import { removeAccount } from '@/sync/accounts';
import { getRuntime } from '../../bootstrap/runtime';
import { defineHeadlessTasks, startSystemIntegration } from '../../bootstrap/systemIntegration';
import type { TestDevice } from '../library/testDevice';
import { createDevice } from './renderWithLibrary';

let mockSnapshot: WidgetSnapshot | null = null;
let device: TestDevice;
let accountId: number;

jest.mock('expo-network', () => ({ getNetworkStateAsync: async () => ({ isConnected: true }) }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('../../bootstrap/runtime', () => ({ getRuntime: jest.fn() }));
jest.mock('@/services/widget/widgetThumbnail', () => ({}));
jest.mock('@/services/widget/widgetHost', () => ({
  widgetHost: {
    readSnapshot: async () => mockSnapshot,
    writeSnapshot: async (snapshot: WidgetSnapshot) => void (mockSnapshot = snapshot),
  },
}));

// Like the app, the tests have one runtime for the whole process.
beforeAll(async () => {
  device = await createDevice();
  jest.mocked(getRuntime).mockResolvedValue(device.runtime);
  jest.useFakeTimers();
});

beforeEach(async () => {
  mockSnapshot = null;
  const { service, ...account } = await device.addAccount('freshrss', randomUUID());
  accountId = account.accountId;
  service.addArticle(service.addFeed('News'), { title: 'Tides' });
});

afterEach(() => removeAccount(device.runtime, accountId));

function listWidgetTitles() {
  return mockSnapshot?.articles.map((article) => article.title);
}

function waitForWidgetTitles(expected: string[]) {
  return waitFor(() => expect(listWidgetTitles()).toEqual(expected));
}

test('a headless launch pulls and writes the widget before its task ends', async () => {
  defineHeadlessTasks();
  const [taskName, runTask] = jest.mocked(defineTask).mock.lastCall!;

  const result = await runTask({ data: {}, error: null, executionInfo: { eventId: '1', taskName } });

  expect(result).toBe(BackgroundTaskResult.Success);
  expect(listWidgetTitles()).toEqual(['Tides']);
});

test('the scheduled task is the defined one', async () => {
  defineHeadlessTasks();
  startSystemIntegration(device.runtime);
  await waitForWidgetTitles([]);

  expect(registerTaskAsync).toHaveBeenCalledWith(jest.mocked(defineTask).mock.lastCall![0], {
    minimumInterval: 30,
  });
});

test('the widget follows a pull and the removal of an account', async () => {
  startSystemIntegration(device.runtime);
  await waitForWidgetTitles([]);

  await device.sync();
  await waitForWidgetTitles(['Tides']);

  await removeAccount(device.runtime, accountId);
  await refreshLibrary(['accounts']);
  await waitForWidgetTitles([]);
});
