import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { setImmediate as flushPromises } from "node:timers/promises";
import { scheduleBackgroundTask } from "../../adapters/backgroundTask.js";

const rejectCall = () => Promise.reject(new Error("Call failed"));

const setUpTask = async ({ task = flushPromises, configure } = {}) => {
    const events = [];
    const BackgroundFetch = {
        configure: mock.fn(configure),
        registerHeadlessTask: mock.fn(),
        finish: taskId => events.push(`finish ${taskId}`),
    };
    const isScheduled = await scheduleBackgroundTask(
        BackgroundFetch,
        async () => {
            await task();
            events.push("task done");
        },
    );
    const [options, onEvent, onTimeout] =
        BackgroundFetch.configure.mock.calls[0].arguments;
    const [headlessTask] =
        BackgroundFetch.registerHeadlessTask.mock.calls[0].arguments;
    return { isScheduled, events, options, onEvent, onTimeout, headlessTask };
};

test("the task is scheduled to outlive the app and a reboot", async () => {
    const { isScheduled, options } = await setUpTask();

    assert.equal(isScheduled, true);
    assert.deepEqual(options, {
        minimumFetchInterval: 15,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
    });
});

test("a fetch event is finished after the task is done", async () => {
    const { events, onEvent } = await setUpTask();

    await onEvent("t1");

    assert.deepEqual(events, ["task done", "finish t1"]);
});

test("a fetch event is finished when the task rejects", async () => {
    const { events, onEvent } = await setUpTask({ task: rejectCall });

    await onEvent("t1");

    assert.deepEqual(events, ["finish t1"]);
});

test("a timeout is finished without running the task", async () => {
    const { events, onTimeout } = await setUpTask();

    await onTimeout("t1");

    assert.deepEqual(events, ["finish t1"]);
});

test("a headless event is finished after the task is done", async () => {
    const { events, headlessTask } = await setUpTask();

    await headlessTask({ taskId: "t1", timeout: false });

    assert.deepEqual(events, ["task done", "finish t1"]);
});

test("a headless timeout is finished without running the task", async () => {
    const { events, headlessTask } = await setUpTask();

    await headlessTask({ taskId: "t1", timeout: true });

    assert.deepEqual(events, ["finish t1"]);
});

test("a system that refuses background fetch causes no rejection", async () => {
    const { isScheduled } = await setUpTask({ configure: rejectCall });

    assert.equal(isScheduled, false);
});
