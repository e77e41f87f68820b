import BackgroundFetch from 'react-native-background-fetch';
import { BehaviorSubject } from 'rxjs';

import { registerBackgroundTask } from './backgroundTask';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const library = jest.mocked(BackgroundFetch);
const runTask = jest.fn<Promise<void>, []>();
const runHeadlessTask = (timeout = false) =>
  library.registerHeadlessTask.mock.lastCall?.[0]({ taskId: 'task-1', timeout });

function launchApp({ isForeground }: { isForeground: boolean }) {
  registerBackgroundTask(runTask, { state$: new BehaviorSubject({ isForeground, changedAt: 0 }) });
}

beforeEach(() => {
  jest.clearAllMocks();
  runTask.mockResolvedValue();
});

it('schedules a job that survives termination and a reboot', () => {
  launchApp({ isForeground: true });

  expect(library.configure.mock.lastCall?.[0]).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

it('does not schedule the job again in a headless launch', () => {
  launchApp({ isForeground: false });

  expect(library.configure).not.toHaveBeenCalled();
});

it('finishes a task only after it has run', async () => {
  launchApp({ isForeground: false });

  const pendingTask = runHeadlessTask();
  expect(library.finish).not.toHaveBeenCalled();
  await pendingTask;

  expect(library.finish).toHaveBeenCalledWith('task-1');
});

it('finishes a task that failed', async () => {
  runTask.mockRejectedValue(new Error('sync failed'));
  launchApp({ isForeground: false });

  await Promise.allSettled([runHeadlessTask()]);

  expect(library.finish).toHaveBeenCalledWith('task-1');
});

it('answers a timeout by finishing without another run', async () => {
  launchApp({ isForeground: false });

  await runHeadlessTask(true);

  expect(runTask).not.toHaveBeenCalled();
  expect(library.finish).toHaveBeenCalledWith('task-1');
});
