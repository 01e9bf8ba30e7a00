import { camelCase, snakeCase } from "change-case";

const memoizeConversion = convertName => {
    const cache = new Map();
    return name => {
        if (!cache.has(name)) {
            cache.set(name, convertName(name, cache.size));
        }
        return cache.get(name);
    };
};

export const toFieldName = memoizeConversion(columnName =>
    camelCase(columnName),
);

export const toColumnName = memoizeConversion(fieldName =>
    snakeCase(fieldName),
);

export const toStatementName = memoizeConversion(
    (_text, index) => `statement_${index}`,
);
