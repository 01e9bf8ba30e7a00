import Big from "big.js";
import { indexRecords } from "./collections.js";
import { RuleError } from "./errors.js";
import { formatQuantity } from "./format.js";
import { hasPermission } from "./permissions.js";

export const ORDER_STATUS_LABELS = {
    draft: "Draft",
    sent: "Sent",
    in_transit: "In transit",
    delivered: "Delivered",
    received: "Received",
    cancelled: "Cancelled",
};

/** Sent and not yet received: a transfer in one of these holds a reservation at its source. */
export const DISPATCHED_STATUSES = ["sent", "in_transit", "delivered"];

export const getOrderTitle = ({ kind, number }) =>
    `${kind === "transfer" ? "Transfer" : "Order"} ${number}`;

export const describeOrderRoute = order =>
    `${order.fromBranchName ?? order.supplierName ?? "Supplier"} to ${order.toBranchName}`;

export const canViewOrder = (user, order) =>
    hasPermission(user, "deliveries.viewOwn")
        ? order.driverId === user.id
        : [order.fromBranchId, order.toBranchId].some(branchId =>
              user.branchIds.includes(branchId),
          );

// getBranchId names the end of the order at which the user must work, where it matters.
const ORDER_ACTIONS = {
    edit: { statuses: ["draft"], permission: "orders.manage" },
    send: {
        statuses: ["draft"],
        permission: "orders.manage",
        getBranchId: order => order.fromBranchId ?? order.toBranchId,
    },
    assign: {
        statuses: ["draft", "sent", "in_transit"],
        permission: "orders.manage",
    },
    deliver: { statuses: ["in_transit"], permission: "orders.deliver" },
    receive: {
        statuses: ["sent", "delivered"],
        permission: "orders.receive",
        getBranchId: order => order.toBranchId,
    },
    cancel: { statuses: ["draft", "sent"], permission: "orders.manage" },
};

export const isActionPermitted = (user, order, action) => {
    const { permission, getBranchId } = ORDER_ACTIONS[action];
    return (
        hasPermission(user, permission) &&
        canViewOrder(user, order) &&
        (!getBranchId || user.branchIds.includes(getBranchId(order)))
    );
};

export const isActionValidInStatus = (order, action) =>
    ORDER_ACTIONS[action].statuses.includes(order.status);

export const listOrderActions = (user, order) =>
    Object.keys(ORDER_ACTIONS).filter(
        action =>
            isActionValidInStatus(order, action) &&
            isActionPermitted(user, order, action),
    );

/** Merges the receiver's quantities into the order's lines and adds each line's `qtyMissing`. */
export const matchReceivedLines = (order, receivedLines) => {
    const receivedByProductId = indexRecords(receivedLines, "productId");
    const coversOrder =
        receivedLines.length === order.lines.length &&
        order.lines.every(line => receivedByProductId.has(line.productId));
    if (!coversOrder) {
        throw new RuleError(
            "lines_mismatch",
            "Give one received quantity for each product on the order.",
        );
    }
    return order.lines.map(line => {
        const { qtyReceived, unitCost = null } = receivedByProductId.get(
            line.productId,
        );
        const qtyMissing = Big(line.qtyOrdered).minus(qtyReceived);
        if (order.kind === "transfer" && qtyMissing.lt(0)) {
            throw new RuleError(
                "received_exceeds_sent",
                `Only ${formatQuantity(line.qtyOrdered)} of ${line.name} were sent.`,
            );
        }
        return { ...line, qtyReceived, unitCost, qtyMissing };
    });
};

export const hasTransferShortfall = (order, matchedLines) =>
    order.kind === "transfer" &&
    matchedLines.some(line => line.qtyMissing.gt(0));
