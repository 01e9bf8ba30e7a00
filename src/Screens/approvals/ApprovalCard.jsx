import { formatQuantity } from "../../../rules/format.js";
import { getReceiptCode } from "../../../rules/receiptCode.js";
import { approveRequest, rejectRequest } from "../../Api/approvals.js";
import {
    Badge,
    Card,
    Divider,
    RequestButton,
    Row,
    Text,
    ValueRow,
} from "../../Components/index.js";
import { formatRecentTime } from "../../Config/dates.js";
import { joinDetails } from "../../Config/labels.js";
import { useSession } from "../../Hooks/useSession.js";

const ApprovalCard = ({ request }) => {
    const { formatMoney, getBranchName } = useSession();
    return (
        <Card
            title={
                request.customerName ?? `Sale ${getReceiptCode(request.saleId)}`
            }
        >
            <Text variant="caption" tone="muted">
                {joinDetails(
                    getBranchName(request.branchId),
                    request.requestedByName,
                    `Expires ${formatRecentTime(request.expiresAt)}`,
                )}
            </Text>
            <Row wrap>
                {Number(request.amountOver) > 0 && (
                    <Badge
                        label={`${formatMoney(request.amountOver)} over the limit`}
                        tone="danger"
                    />
                )}
                {request.exceedsDiscountCap && (
                    <Badge
                        label={`${formatMoney(request.discountTotal)} of discounts`}
                        tone="warning"
                    />
                )}
            </Row>
            {request.customerId && (
                <ValueRow
                    label="Balance now"
                    details={`Limit ${formatMoney(request.creditLimit)}`}
                    value={formatMoney(request.balance)}
                />
            )}
            <Divider />
            {request.lines.map(line => (
                <ValueRow
                    key={line.id}
                    label={`${formatQuantity(line.qty)} × ${line.name}`}
                    value={formatMoney(line.total)}
                />
            ))}
            <ValueRow
                label="Total"
                value={formatMoney(request.total)}
                isTotal
            />
            <Row>
                <RequestButton
                    label="Reject"
                    variant="dangerOutline"
                    request={() => rejectRequest(request.id)}
                    successMessage="Sale rejected"
                    grow
                />
                <RequestButton
                    label="Approve"
                    request={() => approveRequest(request.id)}
                    successMessage="Sale approved"
                    grow
                />
            </Row>
        </Card>
    );
};

export default ApprovalCard;
