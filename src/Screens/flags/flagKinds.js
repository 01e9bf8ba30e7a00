const SALE = { label: "Open the sale", screen: "SaleDetail", param: "saleId" };
const SHIFT = {
    label: "Open the closing summary",
    screen: "ClosingSummary",
    param: "shiftId",
};
const ORDER = {
    label: "Open the transfer",
    screen: "OrderDetail",
    param: "orderId",
};
const COUNT = {
    label: "Open the count",
    screen: "CountDetail",
    param: "countId",
};
const CUSTOMER = {
    label: "Open the customer",
    screen: "CustomerDetail",
    param: "customerId",
};

const FLAG_KINDS = {
    cash_difference: { title: "Cash difference", source: SHIFT },
    shift_review: { title: "Shift to review", source: SHIFT },
    cash_without_shift: { title: "Cash outside a shift", source: CUSTOMER },
    void: { title: "Sale voided", source: SALE },
    return: { title: "Return", source: SALE },
    late_sale: { title: "Late sale", source: SALE },
    sent_by_colleague: { title: "Sale sent by a colleague", source: SALE },
    price_changed: { title: "Sold offline at an old price", source: SALE },
    product_archived: { title: "Archived product sold", source: SALE },
    customer_archived: { title: "Sale to an archived customer", source: SALE },
    promotion_invalid: { title: "Promotion did not apply", source: SALE },
    over_credit_limit: { title: "Sold past the credit limit", source: SALE },
    discount_above_cap: { title: "Discount above the cap", source: SALE },
    stock_shortage: { title: "Stock needs a count", source: SALE },
    sale_refused: { title: "Sale set aside by a till" },
    transit_loss: { title: "Lost in transit", source: ORDER },
    transfer_shortage: { title: "Stock needs a count", source: ORDER },
    count_difference: { title: "Count difference", source: COUNT },
};

// A newer server can send a kind that this version does not know.
export const getFlagKind = ({ kind }) =>
    FLAG_KINDS[kind] ?? { title: "Needs attention" };
