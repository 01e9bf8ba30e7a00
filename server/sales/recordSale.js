import { calculateAmountOverLimit } from "../../rules/credit.js";
import { RuleError } from "../../rules/errors.js";
import { toMoney } from "../../rules/money.js";
import {
    assertStorableTotal,
    DISCOUNT_CAP_MESSAGE,
    needsDiscountApproval,
} from "../../rules/pricing.js";
import {
    closeApprovalRequest,
    requestApproval,
} from "../approvals/requests.js";
import { lockSaleCustomer } from "../customers/customers.js";
import { queueRow, queueRows } from "../database/inserts.js";
import { createForbiddenError, HttpError } from "../http/errors.js";
import { assertShiftOpen } from "../shifts/shifts.js";
import { buildSale, priceSaleInput, settleSaleInput } from "./buildSale.js";
import { completeStoredSale, flagSale, postSale } from "./postSale.js";
import {
    describeApprovalReasons,
    describeArrival,
    findCatalogueConflicts,
} from "./saleConflicts.js";
import { loadSaleContext } from "./saleContext.js";
import { getSale, lockSale, presentSale } from "./saleQueries.js";

const assertShiftAcceptsSale = (user, shift, input) => {
    if (shift.branchId !== input.branchId) {
        throw new RuleError(
            "wrong_branch",
            "That shift belongs to another branch.",
        );
    }
    if (input.offline) {
        return;
    }
    if (shift.userId !== user.id) {
        throw createForbiddenError("You can only sell on your own shift.");
    }
    assertShiftOpen(shift);
};

// The till handed over the goods after the reply "waiting" or "rejected" was lost.
const completeIfSoldOffline = async (tx, user, saleId) => {
    const storedSale = await lockSale(tx, user, saleId);
    if (["pending_approval", "rejected"].includes(storedSale.status)) {
        await closeApprovalRequest(tx, storedSale.approval, {
            status: "approved",
            outcome: "sold_offline",
            decidedBy: null,
        });
        const sale = await completeStoredSale(tx, user, storedSale, {
            offline: true,
        });
        const verdict =
            sale.approval.outcome === "rejected"
                ? " A manager had rejected it."
                : "";
        await flagSale(tx, sale, [
            ...describeApprovalReasons(sale.approval, sale, user.currency).map(
                reason => ({ ...reason, message: reason.message + verdict }),
            ),
            ...describeArrival(sale, user),
        ]);
    }
};

const createSale = async (tx, user, input, context) => {
    const { shift } = context;
    const { currency, timeZone } = user;
    assertShiftAcceptsSale(user, shift, input);
    if (context.isAbandoned && !input.offline) {
        throw new RuleError(
            "sale_abandoned",
            "This sale was not made. Please try again.",
        );
    }

    const cart = priceSaleInput(input, context);
    assertStorableTotal(cart);
    const exceedsDiscountCap = needsDiscountApproval(
        { role: shift.userRole },
        cart,
    );
    if (exceedsDiscountCap && !input.offline && !input.requestApproval) {
        throw new HttpError(403, "manager_required", DISCOUNT_CAP_MESSAGE);
    }
    const settlement = settleSaleInput(input, cart);
    const customer = input.customerId
        ? await lockSaleCustomer(tx, user, input.customerId, {
              changesBalance: false,
          })
        : null;
    const excess = {
        amountOver: toMoney(
            calculateAmountOverLimit(customer, settlement.payments),
        ),
        exceedsDiscountCap,
    };
    const approvalReasons = describeApprovalReasons(excess, cart, currency);
    const needsApproval = approvalReasons.length > 0 && !input.offline;

    const { saleRow, lineRows, sale } = buildSale({
        input,
        cart,
        settlement,
        shift,
        customer,
        needsApproval,
        now: tx.now,
        timeZone,
    });
    const conflicts = findCatalogueConflicts({
        cart,
        customer,
        time: input.offline ? sale.createdAt : tx.now,
        currency,
    });
    if (conflicts.length > 0 && !input.offline) {
        throw new RuleError(conflicts[0].kind, conflicts[0].message);
    }

    queueRow(tx, "sales", saleRow);
    queueRows(tx, "sale_lines", lineRows);
    if (needsApproval) {
        return {
            ...sale,
            approval: await requestApproval(tx, user, sale, {
                ...excess,
                reasons: approvalReasons,
            }),
        };
    }
    await postSale(tx, user, sale);
    await flagSale(tx, sale, [
        ...conflicts,
        ...approvalReasons,
        ...describeArrival(sale, user),
    ]);
    return sale;
};

/**
 * Records a sale exactly once per id. Online, whatever breaks a rule is refused. Offline, the
 * money has already changed hands, so the sale is recorded as charged and flagged.
 */
export const recordSale = async (tx, user, input) => {
    const context = await loadSaleContext(tx, user, input);
    if (!context.isStored) {
        return {
            record: presentSale(
                user,
                await createSale(tx, user, input, context),
            ),
            isNew: true,
        };
    }
    if (input.offline) {
        await completeIfSoldOffline(tx, user, input.id);
    }
    return { record: await getSale(tx, user, input.id), isNew: false };
};
