import { getOrderTitle } from "../../rules/orders.js";
import { formatDay } from "../Config/dates.js";
import { formatQuantityWithUnit } from "../Config/labels.js";
import { renderPage, renderSignatures, renderTable } from "./page.js";

const COLUMNS = [
    { title: "No.", getValue: (_line, index) => index + 1, isNumber: true },
    { title: "SKU", getValue: line => line.sku },
    { title: "Product", getValue: line => line.name },
    {
        title: "Quantity",
        getValue: line => formatQuantityWithUnit(line.qtyOrdered, line.unit),
        isNumber: true,
    },
    {
        title: "Received",
        getValue: line =>
            line.qtyReceived
                ? formatQuantityWithUnit(line.qtyReceived, line.unit)
                : "",
        isNumber: true,
    },
];

export const buildDeliveryNote = (order, { organization }) => ({
    fileName: `delivery-note-${order.number}`,
    html: renderPage({
        title: `Delivery note: ${getOrderTitle(order)}`,
        organizationName: organization.name,
        facts: {
            From: order.fromBranchName ?? order.supplierName ?? "Supplier",
            To: order.toBranchName,
            Date: formatDay(
                (
                    order.timeline.find(({ status }) => status === "sent") ??
                    order
                ).createdAt,
            ),
            Driver: order.driverName ?? "Not assigned",
        },
        sections: [
            renderTable(COLUMNS, order.lines),
            renderSignatures([
                "Delivered by (name and signature)",
                "Received by (name and signature)",
            ]),
        ],
    }),
});
