import { formatQuantity } from "../../../rules/format.js";
import { PAYMENT_METHOD_LABELS } from "../../../rules/payments.js";
import { getReceiptCode } from "../../../rules/receiptCode.js";
import {
    AmountCard,
    Card,
    Divider,
    Notice,
    QueryContent,
    Screen,
    ValueRow,
} from "../../Components/index.js";
import { formatDateTime, formatRecentTime } from "../../Config/dates.js";
import {
    formatQuantityWithUnit,
    joinDetails,
    SALE_STATUS_BADGES,
} from "../../Config/labels.js";
import { buildReceipt, listSaleTotals } from "../../Documents/receipt.js";
import { useSale } from "../../Hooks/useSale.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSharePdf } from "../../Hooks/useSharing.js";
import ApprovalNotice from "./ApprovalNotice.jsx";
import SaleActions, { hasSaleActions } from "./SaleActions.jsx";

const SaleDetailScreen = ({ route }) => {
    const { saleId } = route.params;
    const { formatMoney, getBranchName } = useSession();
    const query = useSale(saleId);
    const shareReceipt = useSharePdf(session =>
        buildReceipt(query.data, session),
    );

    const describeLine = line =>
        joinDetails(
            `${formatQuantityWithUnit(line.qty, line.unit)} × ${formatMoney(line.unitPrice)}`,
            line.total !== line.subtotal &&
                `${formatMoney(line.total)} after ${line.promotionId ? "promotion and discounts" : "discounts"}`,
            Number(line.returnedQty) > 0 &&
                `${formatQuantity(line.returnedQty)} returned`,
        );

    const renderSale = sale => (
        <>
            <AmountCard
                title={sale.customerName}
                label="Total"
                value={formatMoney(sale.total)}
                badge={SALE_STATUS_BADGES[sale.status]}
                details={`${joinDetails(getBranchName(sale.branchId), sale.userName)}\n${joinDetails(formatDateTime(sale.createdAt), sale.offline && "Made offline")}`}
            />
            <ApprovalNotice sale={sale} />
            <Notice
                tone="brand"
                message={
                    sale.voidReason && `Reason for the void: ${sale.voidReason}`
                }
            />
            <Card title="Products">
                {sale.lines.map(line => (
                    <ValueRow
                        key={line.id}
                        label={line.name}
                        details={describeLine(line)}
                        value={formatMoney(line.subtotal)}
                    />
                ))}
                <Divider />
                {listSaleTotals(sale, formatMoney).map(row => (
                    <ValueRow key={row.label} {...row} />
                ))}
            </Card>
            {sale.returns.length > 0 && (
                <Card title="Returns">
                    {sale.returns.map(
                        ({ id, reason, total, refunds, createdAt }) => (
                            <ValueRow
                                key={id}
                                label={reason}
                                details={joinDetails(
                                    formatRecentTime(createdAt),
                                    ...refunds.map(
                                        ({ method, amount }) =>
                                            `${PAYMENT_METHOD_LABELS[method]} ${formatMoney(amount)}`,
                                    ),
                                )}
                                value={formatMoney(-total)}
                            />
                        ),
                    )}
                </Card>
            )}
        </>
    );
    return (
        <Screen
            title={`Sale ${getReceiptCode(saleId)}`}
            actions={[
                query.isSuccess && {
                    icon: "share-2",
                    label: "Share receipt",
                    onPress: shareReceipt.run,
                },
            ]}
            footer={
                query.isSuccess &&
                hasSaleActions(query.data) && <SaleActions sale={query.data} />
            }
        >
            <QueryContent query={query}>{renderSale}</QueryContent>
        </Screen>
    );
};

export default SaleDetailScreen;
