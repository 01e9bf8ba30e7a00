import { mixed, object } from "yup";
import { IMPORT_FIELDS } from "../imports.js";
import { defineBoolean, defineChoice, defineId } from "./fields.js";

const parseJson = text => {
    try {
        return JSON.parse(text);
    } catch {
        return text;
    }
};

const isColumnMap = (value, fieldNames) =>
    typeof value === "object" &&
    Object.entries(value).every(
        ([fieldName, header]) =>
            fieldNames.includes(fieldName) &&
            (header === null || typeof header === "string"),
    );

/** JSON that maps a field to its header, or to null to leave the field out. */
const defineColumnMap = fieldNames =>
    mixed()
        .label("Columns")
        .meta({ jsonSchema: { type: "string", format: "json" } })
        .transform(parseJson)
        .test({
            message: `Columns must be JSON that gives a header for any of: ${fieldNames.join(", ")}.`,
            skipAbsent: true,
            test: value => isColumnMap(value, fieldNames),
        });

export const exportQuerySchema = object({ branchId: defineId("Branch") });

export const buildImportQuerySchema = kind =>
    exportQuerySchema.shape({
        commit: defineBoolean("Commit"),
        columns: defineColumnMap(Object.keys(IMPORT_FIELDS[kind])),
        decimalMark: defineChoice("Decimal mark", [".", ","]),
        dateOrder: defineChoice("Date order", ["dmy", "mdy"]),
    });
