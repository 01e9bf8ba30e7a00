import moment from "moment";
import { formatDay, toDay } from "../../Config/dates.js";

const buildLastDays = dayCount => today => [
    moment(today).subtract(dayCount - 1, "days"),
    today,
];

const PRESET_BUILDERS = {
    Today: buildLastDays(1),
    "Last 7 days": buildLastDays(7),
    "Last 30 days": buildLastDays(30),
    "This month": today => [moment(today).startOf("month"), today],
    "Last month": today => [
        moment(today).subtract(1, "month").startOf("month"),
        moment(today).subtract(1, "month").endOf("month"),
    ],
    "This year": today => [moment(today).startOf("year"), today],
};

export const PRESET_NAMES = Object.keys(PRESET_BUILDERS);

export const DEFAULT_RANGE = { preset: "Last 7 days" };

/** Resolves `{preset}` against the organization's `today`; `{from, to}` passes through. */
export const resolveRange = (range, today) => {
    const [from, to] = range.preset
        ? PRESET_BUILDERS[range.preset](today).map(toDay)
        : [range.from, range.to];
    return { from, to };
};

export const describeRange = range =>
    range.preset ?? `${formatDay(range.from)} to ${formatDay(range.to)}`;
