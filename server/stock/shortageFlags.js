import { formatQuantity } from "../../rules/format.js";

/** Turns the shortages that moveStock covered into at most one flag. `lines` supply the names. */
export const buildShortageFlags = (kind, shortages, lines) => {
    if (shortages.length === 0) {
        return [];
    }
    const namesByProductId = new Map(
        lines.map(line => [line.productId, line.name]),
    );
    const descriptions = shortages.map(
        ({ productId, quantity }) =>
            `${namesByProductId.get(productId)} (${formatQuantity(quantity)} more)`,
    );
    return [
        {
            kind,
            message: `More left than was on record. Count ${descriptions.join(", ")}.`,
        },
    ];
};
