// Longer than the camera takes to refocus, so one label held in view is one scan.
export const REARM_DELAY_MS = 1000;

/**
 * The camera reports a code on every frame that shows it. Returns a function that takes a frame's
 * `codes` and gives the values that were not seen in the last REARM_DELAY_MS.
 */
export const createScanFilter = () => {
    const lastSeenTimes = new Map();

    return (codes, frameTimeMs) => {
        for (const [value, seenTimeMs] of lastSeenTimes) {
            if (frameTimeMs - seenTimeMs >= REARM_DELAY_MS) {
                lastSeenTimes.delete(value);
            }
        }
        const newValues = [];
        for (const { value } of codes.filter(code => code.value)) {
            if (!lastSeenTimes.has(value)) {
                newValues.push(value);
            }
            lastSeenTimes.set(value, frameTimeMs);
        }
        return newValues;
    };
};
