// The independent record of what each customer was charged. It imports none of the product's code.

export const toCents = amount => Math.round(Number(amount) * 100);

export const formatCents = cents => (cents / 100).toFixed(2);

export const toThousandths = qty => Math.round(Number(qty) * 1000);

export const sumNumbers = numbers =>
    numbers.reduce((sum, number) => sum + number, 0);

const multiplyByQuantity = (cents, qty) =>
    Math.round((cents * toThousandths(qty)) / 1000);

const subtractPercent = (cents, percent = 0) =>
    cents - Math.round((cents * Number(percent)) / 100);

const calculatePromotedCents = ({ qty, unitPrice, promotion }) => {
    const priceCents = toCents(unitPrice);
    const lineCents = multiplyByQuantity(priceCents, qty);
    switch (promotion?.kind) {
        case "percent":
            return subtractPercent(lineCents, promotion.value);
        case "fixed":
            return (
                lineCents -
                multiplyByQuantity(
                    Math.min(toCents(promotion.value), priceCents),
                    qty,
                )
            );
        case "buy_x_get_y": {
            const groupCount = Math.floor(
                qty / (promotion.buyQty + promotion.getQty),
            );
            return lineCents - groupCount * promotion.getQty * priceCents;
        }
        default:
            return lineCents;
    }
};

/** Prices `lines` (`{qty, unitPrice, promotion, discount}`) in cents. Discounts are percentages. */
export const calculateTotalCents = (lines, cartDiscount) =>
    subtractPercent(
        sumNumbers(
            lines.map(line =>
                subtractPercent(
                    calculatePromotedCents(line),
                    line.discount?.value,
                ),
            ),
        ),
        cartDiscount?.value,
    );

export const createTally = () => {
    const salesById = new Map();
    const confirmedIds = [];
    return {
        salesById,
        confirmedIds,
        /** The sales for which the cashier was told "approved". */
        approvedIds: new Set(),
        /** The sales that a manager asked to void. */
        voidedIds: new Set(),
        /** Whether the server accepted each return, debt payment, stock entry and transfer, by its id. */
        acceptanceByCreateId: new Map(),
        getConfirmedCount: () => confirmedIds.length,

        /** `outcome` is what the cashier saw: "confirmed", "waiting" for approval, or "refused". */
        recordSale: (saleId, charge, outcome) => {
            salesById.set(saleId, { charge, outcome });
            if (outcome === "confirmed") {
                confirmedIds.push(saleId);
            }
        },
    };
};
