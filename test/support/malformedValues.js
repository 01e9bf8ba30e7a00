import fc from "fast-check";

const EDGE_VALUES = [
    null,
    true,
    0,
    -1,
    0.5,
    1e21,
    1e308,
    2 ** 31,
    2 ** 63,
    "",
    " ",
    "0",
    "-1",
    "1e9999",
    "NaN",
    "Infinity",
    "0.0001",
    "1,234",
    "999999999.999",
    "9999999999.99",
    "9".repeat(400),
    "\0",
    "a\0b",
    "\ud800",
    "%",
    "\\",
    "'",
    "{",
    "İ".repeat(200),
    "x".repeat(3000),
    "__proto__",
    "constructor",
    "toString",
    "${path}",
    "0000-00-00",
    "1000-01-01",
    "2999-12-31",
    "2027-02-30",
    "1000-01-01T00:00:00+14:00",
    "2999-12-31T24:00:00Z",
    "2027-01-01T00:00:00+14:59",
    "00000000-0000-0000-0000-000000000000",
    [],
    [null],
    [[]],
    ["a", "b"],
    [{}],
    {},
    { length: 1 },
    { toString: 1 },
    { toString: 1, valueOf: 1 },
    { constructor: 1 },
    { toJSON: 1 },
    { strings: ["x"], values: [] },
];

/** JSON values of the wrong type, size or form for most fields. */
export const malformedValue = fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...EDGE_VALUES) },
    { weight: 1, arbitrary: fc.string({ unit: "binary" }) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);

export const convertToText = value =>
    typeof value === "string" ? value.toWellFormed() : JSON.stringify(value);

/** Lists the path of every field of a yup `schema`, and in each object that of an inherited property. */
export const listFieldPaths = schema => {
    const childSchemas = schema.innerType
        ? [[0, schema.innerType]]
        : Object.entries(schema.fields ?? {});
    return [
        ...(schema.fields ? [["toString"]] : []),
        ...childSchemas.flatMap(([key, childSchema]) => [
            [key],
            ...listFieldPaths(childSchema).map(path => [key, ...path]),
        ]),
    ];
};

/** Returns a copy of `target` with `value` at `path`. */
export const replaceAtPath = (target, [key, ...remainingPath], value) => {
    if (key === undefined) {
        return value;
    }
    const child = replaceAtPath(target?.[key], remainingPath, value);
    return key === 0 ? [child] : { ...target, [key]: child };
};
