export const MAX_LINE_COUNT = 2000;
export const MAX_PAYMENT_COUNT = 20;
export const MAX_NAME_LENGTH = 200;
export const MAX_REASON_LENGTH = 500;
export const MAX_PAGE_SIZE = 500;
export const MAX_JSON_BYTES = 1024 * 1024;

// The largest values of decimal(12,2) and decimal(12,3).
export const MAX_MONEY = "9999999999.99";
export const MAX_QUANTITY = "999999999.999";
