/** A running clock that can be moved, for seeding past trade and for tests. */
export const createAdjustableClock = () => {
    let offsetMs = 0;
    return {
        getTime: () => new Date(Date.now() + offsetMs),
        setTime: time => {
            offsetMs = new Date(time) - Date.now();
        },
        advanceMinutes: minuteCount => {
            offsetMs += Math.round(minuteCount * 60_000);
        },
    };
};
