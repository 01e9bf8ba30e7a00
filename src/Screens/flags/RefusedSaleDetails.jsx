import { getReceiptCode } from "../../../rules/receiptCode.js";
import { Text } from "../../Components/index.js";
import { formatDateTime } from "../../Config/dates.js";
import { joinDetails } from "../../Config/labels.js";
import { useCatalogue } from "../../Hooks/useCatalogue.js";

const RefusedSaleDetails = ({ flag }) => {
    const { description, customerId, createdAt } = flag.details;
    const customer = useCatalogue().getCustomer(customerId);
    return (
        <>
            <Text variant="label">
                {joinDetails(
                    `Sale ${getReceiptCode(flag.refId)}`,
                    createdAt && formatDateTime(createdAt),
                    customer?.name,
                )}
            </Text>
            <Text tone="muted" selectable>
                {description}
            </Text>
        </>
    );
};

export default RefusedSaleDetails;
