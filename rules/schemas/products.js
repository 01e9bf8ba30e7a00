import { object } from "yup";
import { defineMoney, defineQuantity, defineTaxRate } from "./decimalFields.js";
import {
    branchPageQuerySchema,
    defineBoolean,
    defineId,
    defineText,
    requireField,
} from "./fields.js";

export const productSchema = object({
    id: defineId("Product"),
    sku: requireField(defineText("SKU")),
    name: requireField(defineText("Name")),
    unit: requireField(defineText("Unit")),
    price: requireField(defineMoney("Price")),
    cost: requireField(defineMoney("Cost")),
    barcode: defineText("Barcode"),
    category: defineText("Category"),
    taxRate: defineTaxRate("Tax rate"),
    archived: defineBoolean("Archived"),
});

export const productChangesSchema = productSchema.omit(["id"]).partial();

export const productQuerySchema = branchPageQuerySchema.shape({
    q: defineText("Search"),
});

export const minimumStockSchema = object({
    minQuantity: requireField(defineQuantity("Minimum stock", "nonNegative")),
});

/** The product form also sets the active branch's minimum and, for a new product, its opening stock. */
export const productFormSchema = productSchema
    .concat(minimumStockSchema)
    .shape({ openingStock: defineQuantity("Opening stock", "nonNegative") });
