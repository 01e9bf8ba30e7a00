import { randomUUID } from "node:crypto";
import { prepareSale, quoteCart } from "../../src/Offline/checkout.js";
import {
    calculateTotalCents,
    formatCents,
    sumNumbers,
    toThousandths,
} from "./tally.js";

// 25% is above the cashier's cap, so it needs approval.
const DISCOUNT_PERCENTS = ["5", "5", "10", "10", "15", "25"];

const drawDiscount = random =>
    random.drawBoolean(0.06)
        ? { kind: "percent", value: random.drawItem(DISCOUNT_PERCENTS) }
        : null;

const drawCart = (random, products) => {
    const cartProducts = new Set(
        Array.from({ length: random.drawInteger(1, 4) }, () =>
            random.drawItem(products),
        ),
    );
    return {
        id: randomUUID(),
        discount: drawDiscount(random),
        lines: [...cartProducts].map(product => ({
            product,
            qty: (product.unit === "kg"
                ? random.drawInteger(50, 2500) / 1000
                : random.drawInteger(1, 4)
            ).toFixed(3),
            discount: drawDiscount(random),
        })),
    };
};

const drawCentsByMethod = (random, totalCents, customer) => {
    const cashCents = random.drawItem([
        0,
        totalCents,
        random.drawInteger(0, totalCents),
    ]);
    const otherMethod = customer
        ? "account"
        : random.drawItem(["card", "transfer"]);
    return Object.fromEntries(
        [
            ["cash", cashCents],
            [otherMethod, totalCents - cashCents],
        ].filter(([, cents]) => cents > 0),
    );
};

/**
 * Takes a random cart through the app's checkout. Returns the `submission` for the queue and the
 * `charge` by the tally's own arithmetic, or null if the till's local data rules the cart out.
 */
export const drawCheckout = (random, { shop, runtime, shift, user }) => {
    const view = runtime.getView();
    const time = runtime.getServerTime();
    const cart = drawCart(random, shop.products);
    const quote = quoteCart(cart, view, time);
    if (quote.error) {
        return null;
    }
    const customer = random.drawBoolean(0.2)
        ? view.getCustomer(random.drawItem(shop.customers).id)
        : null;
    const totalCents = calculateTotalCents(quote.lines, cart.discount);
    const centsByMethod = drawCentsByMethod(random, totalCents, customer);
    const tenders = Object.entries(centsByMethod).map(([method, cents]) => ({
        method,
        amount: formatCents(
            method === "cash" ? cents + random.drawItem([0, 35, 500]) : cents,
        ),
    }));
    return {
        submission: prepareSale({
            cart,
            quote,
            tenders,
            customer,
            shift,
            user,
            time,
        }),
        charge: {
            totalCents,
            centsByMethod,
            shiftId: shift.id,
            customerId: customer?.id ?? null,
            soldThousandths: sumNumbers(
                cart.lines.map(line => toThousandths(line.qty)),
            ),
        },
    };
};
