import { branchPageQuerySchema, defineDay, requireField } from "./fields.js";

export const reportQuerySchema = branchPageQuerySchema.shape({
    from: requireField(defineDay("From")),
    to: requireField(defineDay("To")).test({
        message: "The last day cannot be before the first.",
        test: (to, { parent }) => !(to < parent.from),
    }),
});
