import moment from "moment";
import { formatQuantity } from "../../../rules/format.js";
import { sumMoney } from "../../../rules/money.js";
import { toDay } from "../../Config/dates.js";

const MAX_BAR_COUNT = 62;
const PERIODS = [
    { unit: "day", axisFormat: "D MMM", labelFormat: "ddd D MMM" },
    { unit: "month", axisFormat: "MMM YY", labelFormat: "MMMM YYYY" },
    { unit: "year", axisFormat: "YYYY", labelFormat: "YYYY" },
];
const AXIS_STEPS = [1, 2, 3, 4, 6, 8, 10];
const AXIS_UNITS = [
    [1e9, "B"],
    [1e6, "M"],
    [1e3, "k"],
];

/** One bar per day of the range, days without sales included; per month or year if the days would not fit. */
export const buildBars = (days, { from, to }) => {
    const countPeriods = unit =>
        moment(to).diff(moment(from).startOf(unit), unit) + 1;
    const { unit, axisFormat, labelFormat } =
        PERIODS.find(period => countPeriods(period.unit) <= MAX_BAR_COUNT) ??
        PERIODS.at(-1);
    const barCount = countPeriods(unit);
    return Array.from({ length: barCount }, (_, index) => {
        const start = moment(from).startOf(unit).add(index, unit);
        const [firstDay, lastDay] = [
            toDay(start),
            toDay(moment(start).endOf(unit)),
        ];
        const periodDays = days.filter(
            ({ day }) => day >= firstDay && day <= lastDay,
        );
        return {
            axisLabel: start.format(
                unit === "day" && barCount <= 7 ? "ddd" : axisFormat,
            ),
            label: start.format(labelFormat),
            total: sumMoney(periodDays, "total"),
            count: periodDays.reduce((sum, { count }) => sum + count, 0),
        };
    });
};

/** Rounds `value` up to a number whose half is round too. */
export const roundAxisLimit = value => {
    const magnitude = 10 ** Math.floor(Math.log10(Math.max(value, 1)));
    return magnitude * AXIS_STEPS.find(step => step * magnitude >= value);
};

export const formatAxisValue = value => {
    const [divisor, suffix] = AXIS_UNITS.find(
        ([size]) => Math.abs(value) >= size,
    ) ?? [1, ""];
    return formatQuantity(value / divisor) + suffix;
};
