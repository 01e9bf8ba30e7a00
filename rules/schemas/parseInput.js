/** Returns `input` cast and without unknown fields, or throws yup's ValidationError. */
export const parseInput = (schema, input) =>
    schema.validateSync(input, { stripUnknown: true });

// Each parser below returns undefined for a value that it leaves to yup.

const buildObjectParser = schema => {
    const fieldParsers = Object.entries(schema.fields).map(([name, field]) => [
        name,
        buildParser(field),
    ]);
    return value => {
        if (typeof value !== "object" || Array.isArray(value)) {
            return undefined;
        }
        const record = {};
        for (const [name, parseField] of fieldParsers) {
            const fieldValue = parseField(value[name]);
            if (fieldValue !== undefined) {
                record[name] = fieldValue;
            }
        }
        return record;
    };
};

const buildListParser = schema => {
    const parseItem = buildParser(schema.innerType);
    return value =>
        schema.isValidSync(value, { strict: true, recursive: false })
            ? value.map(parseItem)
            : undefined;
};

const PARSER_BUILDERS = { object: buildObjectParser, array: buildListParser };

/**
 * Returns a function that does what parseInput does with `schema`, several times faster. Most of
 * yup's time is overhead per field, so a value that its field's `meta().parseValid` accepts skips it.
 * No field of `schema` may depend on another, and no object may have tests of its own.
 */
export const buildParser = schema => {
    const parseValid =
        PARSER_BUILDERS[schema.type]?.(schema) ?? schema.meta()?.parseValid;
    const keptAbsentValues = [undefined, null].filter(
        value => schema.isValidSync(value) && schema.cast(value) === value,
    );
    return value => {
        if (value === undefined || value === null) {
            return keptAbsentValues.includes(value)
                ? value
                : parseInput(schema, value);
        }
        return parseValid?.(value) ?? parseInput(schema, value);
    };
};
