/** Returns a function that runs the tasks passed to it one at a time, in order. */
export const createSerialExecutor = () => {
    let lastRun = Promise.resolve();
    return task => {
        lastRun = lastRun.then(task, task);
        return lastRun;
    };
};

/** Wraps `task` so that runs never overlap, and calls made during a run share the next one. */
export const coalesceCalls = (task, runSerially = createSerialExecutor()) => {
    let nextRun = null;
    return () => {
        nextRun ??= runSerially(() => {
            nextRun = null;
            return task();
        });
        return nextRun;
    };
};
