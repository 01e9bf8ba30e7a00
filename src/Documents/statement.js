import Big from "big.js";
import { getReceiptCode } from "../../rules/receiptCode.js";
import { formatDay, toDay } from "../Config/dates.js";
import { formatAmountRows } from "../Config/labels.js";
import { renderPage, renderTable, renderTotals } from "./page.js";

const ENTRY_DESCRIBERS = {
    sale: entry => `Sale ${getReceiptCode(entry.refId)}`,
    void: entry => `Void of ${getReceiptCode(entry.refId)}`,
    return: entry => `Return on ${getReceiptCode(entry.refId)}`,
    debt_payment: entry => `Payment by ${entry.method}`,
    opening_balance: () => "Opening balance",
};

export const describeLedgerEntry = entry =>
    ENTRY_DESCRIBERS[entry.source](entry);

export const getSignedAmount = entry =>
    Big(entry.amount).times(entry.type === "charge" ? 1 : -1);

/** `entries` are the latest of the ledger, newest first; anything older is brought forward. */
export const buildStatement = (
    { customer, entries },
    { organization, formatMoney },
) => {
    const oldestEntry = entries.at(-1);
    const formatIfType = type => entry =>
        entry.type === type ? formatMoney(entry.amount) : "";
    return {
        fileName: `statement-${toDay(new Date())}`,
        html: renderPage({
            title: "Statement",
            organizationName: organization.name,
            facts: {
                Customer: customer.name,
                "Tax ID": customer.taxId,
                Date: formatDay(new Date()),
                "Credit limit": formatMoney(customer.creditLimit),
            },
            sections: [
                renderTable(
                    [
                        {
                            title: "Date",
                            getValue: entry => formatDay(entry.businessDay),
                        },
                        { title: "Entry", getValue: describeLedgerEntry },
                        {
                            title: "Charged",
                            getValue: formatIfType("charge"),
                            isNumber: true,
                        },
                        {
                            title: "Paid",
                            getValue: formatIfType("payment"),
                            isNumber: true,
                        },
                        {
                            title: "Balance",
                            getValue: entry => formatMoney(entry.balanceAfter),
                            isNumber: true,
                        },
                    ],
                    entries.toReversed(),
                ),
                renderTotals(
                    formatAmountRows(formatMoney, [
                        {
                            label: "Brought forward",
                            amount: oldestEntry
                                ? Big(oldestEntry.balanceAfter).minus(
                                      getSignedAmount(oldestEntry),
                                  )
                                : 0,
                            isOptional: true,
                        },
                        {
                            label: "Balance",
                            amount: entries[0]?.balanceAfter ?? 0,
                            isTotal: true,
                        },
                    ]),
                ),
            ],
        }),
    };
};
