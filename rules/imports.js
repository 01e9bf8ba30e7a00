export const MEGABYTE = 1024 * 1024;
export const MAX_IMPORT_BYTES = 20 * MEGABYTE;
export const MAX_IMPORT_UNPACKED_BYTES = 200 * MEGABYTE;
export const MAX_IMPORT_ROW_COUNT = 200_000;
export const MAX_LISTED_PROBLEM_COUNT = 10_000;

export const FILE_TOO_LARGE_MESSAGE = `A file can be at most ${MAX_IMPORT_BYTES / MEGABYTE} MB. Split it and import each part.`;

/**
 * The fields that a file's columns can fill, for each kind of import. `type` names the cell
 * reader. `isIdentifier` fields tell records apart.
 */
export const IMPORT_FIELDS = {
    products: {
        name: { label: "Name", type: "text", isRequired: true },
        price: { label: "Price", type: "money", isRequired: true },
        sku: { label: "SKU", type: "code", isIdentifier: true },
        barcode: { label: "Barcode", type: "code", isIdentifier: true },
        category: { label: "Category", type: "text" },
        unit: { label: "Unit", type: "text" },
        cost: { label: "Cost", type: "money" },
        quantity: { label: "Opening stock", type: "quantity" },
        minQuantity: { label: "Minimum stock", type: "quantity" },
        taxRate: { label: "Tax rate", type: "percent" },
        archived: { label: "Archived", type: "boolean" },
        option1: { label: "Variant option 1", type: "option" },
        option2: { label: "Variant option 2", type: "option" },
        option3: { label: "Variant option 3", type: "option" },
    },
    customers: {
        name: { label: "Name", type: "text", isRequired: true },
        lastName: { label: "Last name", type: "text" },
        phone: { label: "Phone", type: "code", isIdentifier: true },
        taxId: { label: "Tax ID", type: "code", isIdentifier: true },
        creditLimit: { label: "Credit limit", type: "money" },
        balance: { label: "Opening balance", type: "signedMoney" },
        balanceDate: { label: "Balance date", type: "day" },
    },
};

/** A report's `updated` counts every row that matched a stored record, the `unchanged` ones included. */
export const countWrittenRecords = ({ created, updated, unchanged }) =>
    created + updated - unchanged;
