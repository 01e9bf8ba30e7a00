// The shortest interval that either platform allows.
const FETCH_INTERVAL_MINUTES = 15;

/**
 * Runs `task` periodically while the app is in the background, and on Android also after it is
 * swiped away. Resolves to false if the system refuses, as iOS does with Background App Refresh off.
 */
export const scheduleBackgroundTask = async (BackgroundFetch, task) => {
    const finishTask = taskId => BackgroundFetch.finish(taskId);
    const runTask = async taskId => {
        try {
            await task();
        } catch {
            // There is no screen to report to, and the next run retries.
        }
        finishTask(taskId);
    };

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? finishTask(taskId) : runTask(taskId),
    );
    const options = {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
    };
    try {
        await BackgroundFetch.configure(options, runTask, finishTask);
        return true;
    } catch {
        return false;
    }
};
