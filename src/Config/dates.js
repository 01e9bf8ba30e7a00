import moment from "moment";

export const toDay = time => moment(time).format("YYYY-MM-DD");

export const formatDay = day => moment(day).format("D MMM YYYY");

export const formatDateTime = time => moment(time).format("D MMM YYYY, H:mm");

/** Leaves out the date for today, and the year for this year. */
export const formatRecentTime = time => {
    const instant = moment(time);
    if (instant.isSame(moment(), "day")) {
        return instant.format("H:mm");
    }
    return instant.isSame(moment(), "year")
        ? instant.format("D MMM, H:mm")
        : formatDateTime(time);
};
