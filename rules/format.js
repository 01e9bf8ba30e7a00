const LOCALE = "en-US";
const moneyFormatters = new Map();
const quantityFormatter = new Intl.NumberFormat(LOCALE, {
    maximumFractionDigits: 3,
});

// Amounts are already rounded and have at most 15 digits, so Number() is exact here.
export const formatMoney = (amount, currency) => {
    if (!moneyFormatters.has(currency)) {
        moneyFormatters.set(
            currency,
            new Intl.NumberFormat(LOCALE, {
                style: "currency",
                currency,
                minimumFractionDigits: 2,
                maximumFractionDigits: 2,
            }),
        );
    }
    const value = Number(amount);
    const digits = moneyFormatters.get(currency).format(Math.abs(value));
    return value < 0 ? `−${digits}` : digits;
};

export const formatQuantity = quantity =>
    quantityFormatter.format(Number(quantity)).replace("-", "−");

/** Formats a count with a regular noun: "1 sale", "1,200 sales". */
export const formatCount = (count, noun) =>
    `${formatQuantity(count)} ${noun}${Number(count) === 1 ? "" : "s"}`;
