import { formatQuantity } from "../../../rules/format.js";
import { getReceiptCode } from "../../../rules/receiptCode.js";
import { ListRow } from "../../Components/index.js";
import { formatRecentTime } from "../../Config/dates.js";
import { formatSignedQuantity, joinDetails } from "../../Config/labels.js";

const TYPE_LABELS = {
    in: "Stock in",
    out: "Stock out",
    adjust: "Adjustment",
    sale: "Sale",
    return: "Return",
    transfer_in: "Transfer in",
    transfer_out: "Transfer out",
};

const MovementRow = ({ movement }) => (
    <ListRow
        title={joinDetails(
            TYPE_LABELS[movement.type],
            movement.type === "sale"
                ? getReceiptCode(movement.refId)
                : movement.reason,
        )}
        details={joinDetails(
            formatRecentTime(movement.createdAt),
            movement.userName,
        )}
        value={formatSignedQuantity(movement.quantity)}
        valueTone={Number(movement.quantity) > 0 ? "success" : "default"}
        valueDetails={`${formatQuantity(movement.quantityAfter)} left`}
    />
);

export default MovementRow;
