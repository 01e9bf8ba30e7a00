import { addDays } from "../clock.js";

const PERIODS = [
    {
        name: "year",
        getStart: day => day.replace(/\d{2}-\d{2}$/, "01-01"),
        maxDayCount: 366,
    },
    {
        name: "month",
        getStart: day => day.replace(/\d{2}$/, "01"),
        maxDayCount: 31,
    },
];

const findNearestBoundary = (day, { getStart, maxDayCount }) =>
    getStart(addDays(day, Math.floor(maxDayCount / 2)));

const getDistance = (day, otherDay) =>
    Math.abs(Date.parse(day) - Date.parse(otherDay));

const buildPart = (period, start, end) =>
    start < end
        ? { period, start, end, sign: 1 }
        : { period, start: end, end: start, sign: -1 };

/**
 * Expresses the days from `start` up to `end` as `{period, start, end, sign}` parts that cover few
 * stored totals: 9 January to the year's end is the whole year less 8 days.
 */
export const splitRange = (
    start,
    end,
    [period, ...shorterPeriods] = PERIODS,
) => {
    if (start === end) {
        return [];
    }
    if (!period) {
        return [buildPart("day", start, end)];
    }
    const [firstBoundary, lastBoundary] = [start, end].map(day =>
        findNearestBoundary(day, period),
    );
    if (
        getDistance(start, firstBoundary) + getDistance(lastBoundary, end) >=
        getDistance(start, end)
    ) {
        return splitRange(start, end, shorterPeriods);
    }
    return [
        ...splitRange(start, firstBoundary, shorterPeriods),
        buildPart(period.name, firstBoundary, lastBoundary),
        ...splitRange(lastBoundary, end, shorterPeriods),
    ];
};
