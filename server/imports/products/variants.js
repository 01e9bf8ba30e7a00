const OPTION_FIELDS = ["option1", "option2", "option3"];
const INHERITED_FIELDS = ["name", "category", "archived"];
// Shopify's option value for a product without variants.
const PLACEHOLDER_OPTION = /^default title$/i;

// Shopify adds a row for each extra image, with only the handle and the image's address.
const hasProductData = ({ values, errors }) =>
    Object.keys(values).some(
        field =>
            field !== "handle" &&
            (values[field] !== undefined || errors[field]),
    );

const listOptions = values => {
    // In WooCommerce, a row without a parent lists every option that the product is offered in.
    if ("parent" in values && !values.parent) {
        return [];
    }
    const options = OPTION_FIELDS.map(field => values[field]).filter(
        option => option && !PLACEHOLDER_OPTION.test(option),
    );
    return values.name.endsWith(` - ${options.join(", ")}`) ? [] : options;
};

/**
 * Returns the rows that describe a product, and completes their values: a variant inherits from
 * the first row with its handle, and its options are added to its name.
 */
export const resolveVariants = rows => {
    const firstValuesByHandle = new Map();
    const productRows = rows.filter(hasProductData);
    for (const { values, errors } of productRows) {
        if (values.handle) {
            const firstValues = firstValuesByHandle.get(values.handle) ?? {
                ...values,
            };
            firstValuesByHandle.set(values.handle, firstValues);
            for (const field of INHERITED_FIELDS) {
                values[field] ??= firstValues[field];
            }
        }
        if (!errors.name) {
            values.name ??= values.description;
        }
        if (values.name) {
            values.name = [values.name, ...listOptions(values)].join(" / ");
        }
    }
    return productRows;
};
