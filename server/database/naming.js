import { camelCase, snakeCase } from "change-case";

const memoizeConversion = convertName => {
    const cache = new Map();
    return name => {
        let converted = cache.get(name);
        if (converted === undefined) {
            converted = convertName(name, cache.size);
            cache.set(name, converted);
        }
        return converted;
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
