import moment from "moment";
import "moment/locale/es.js";

const DAY_FORMAT = "YYYY-MM-DD";
const LOCALES = ["en", "es"];
const MAX_DATE_LENGTH = 60;
const TIME_OF_DAY = /[T\s,]+\d{1,2}:\d{2}.*$/i;
const WEEKDAY =
    /^(mon|tue|wed|thu|fri|sat|sun|lun|martes|mi[eé]|jue|vie|s[aá]b|dom)\p{L}*/iu;
const FILLER_WORD = /^(de|del|st|nd|rd|th)$/i;
const SERIAL_NUMBER = /^[2-7]\d{4}([.,]\d+)?$/;
const SERIAL_NUMBER_EPOCH = "1899-12-30";

const UNAMBIGUOUS_FORMATS = [
    "YYYY M D",
    "YYYY M DD",
    "YYYYMMDD",
    "YYYY MMM D",
    "D MMM YYYY",
    "D MMM YY",
    "MMM D YYYY",
    "MMM D YY",
];
const FORMATS_BY_ORDER = {
    dmy: [...UNAMBIGUOUS_FORMATS, "D M YYYY", "D M YY"],
    mdy: [...UNAMBIGUOUS_FORMATS, "M D YYYY", "M D YY"],
};
const DATE_ORDERS = Object.keys(FORMATS_BY_ORDER);

/** Reduces text such as "Friday, 05 March 2027 10:30" to "5 Mar 2027". */
const simplifyDate = text =>
    (
        text
            .replace(TIME_OF_DAY, "")
            .replace(WEEKDAY, "")
            .match(/\d+|\p{L}+/gu) ?? []
    )
        .filter(word => !FILLER_WORD.test(word))
        .map((word, index) => {
            if (/^\D/.test(word)) {
                return word.slice(0, 3);
            }
            return index < 2 ? word.replace(/^0/, "") : word;
        })
        .join(" ");

const parseInOrder = (text, dateOrder) => {
    const simpleText = simplifyDate(text.slice(0, MAX_DATE_LENGTH));
    return LOCALES.map(locale =>
        moment.utc(simpleText, FORMATS_BY_ORDER[dateOrder], locale, true),
    )
        .find(date => date.isValid())
        ?.format(DAY_FORMAT);
};

// A file repeats few dates over many rows, and strict parsing is slow.
const readingsCache = new Map();

const getReadings = text => {
    if (!readingsCache.has(text)) {
        readingsCache.set(text, {
            dmy: parseInOrder(text, "dmy"),
            mdy: parseInOrder(text, "mdy"),
        });
    }
    return readingsCache.get(text);
};

/** Returns `text` as `YYYY-MM-DD`, or null. `dateOrder` matters only to text such as "01/02/2027". */
export const parseDay = (text, dateOrder) => {
    if (SERIAL_NUMBER.test(text)) {
        return moment
            .utc(SERIAL_NUMBER_EPOCH)
            .add(parseInt(text, 10), "days")
            .format(DAY_FORMAT);
    }
    const readings = getReadings(text);
    return readings[dateOrder] ?? readings.dmy ?? readings.mdy ?? null;
};

/** The two ways to order a day and a month. See formats.js. */
export const DATE_NOTATION = {
    parameter: "dateOrder",
    formats: DATE_ORDERS,
    isAmbiguous: text => {
        const { dmy, mdy } = getReadings(text);
        return Boolean(dmy && mdy) && dmy !== mdy;
    },
    findFormat: text => {
        const validOrders = DATE_ORDERS.filter(
            order => getReadings(text)[order],
        );
        return validOrders.length === 1 ? validOrders[0] : null;
    },
    describeReading: (text, dateOrder) =>
        moment
            .utc(parseDay(text, dateOrder))
            .locale("en")
            .format("D MMMM YYYY"),
};
