import memoizeOne from "memoize-one";

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const dayFormatters = new Map();

export const systemClock = { getTime: () => new Date() };

export const addMinutes = (time, minuteCount) =>
    new Date(time.getTime() + minuteCount * MINUTE_MS);

/** Adds calendar days to a `YYYY-MM-DD` day. */
export const addDays = (day, dayCount) =>
    new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().split("T")[0];

const createDayFormatter = timeZone =>
    // Swedish dates are written in ISO 8601.
    memoizeOne(new Intl.DateTimeFormat("sv-SE", { timeZone }).format);

/** Returns the `YYYY-MM-DD` on which `time` falls in `timeZone`. */
export const getBusinessDay = (time, timeZone) => {
    if (!dayFormatters.has(timeZone)) {
        dayFormatters.set(timeZone, createDayFormatter(timeZone));
    }
    // A day starts on a whole second, so the times within one share a result.
    return dayFormatters.get(timeZone)(Math.floor(time / 1000) * 1000);
};

/** Returns the first instant of `day` in `timeZone`. Every UTC offset is a multiple of 15 minutes, up to 14 hours. */
export const getDayStart = (day, timeZone) => {
    let time = addMinutes(new Date(day), -14 * 60);
    while (getBusinessDay(time, timeZone) < day) {
        time = addMinutes(time, 15);
    }
    return time;
};
