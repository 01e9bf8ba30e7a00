import { memo } from "react";
import { getReceiptCode } from "../../../rules/receiptCode.js";
import { IconButton, Notice } from "../../Components/index.js";
import { joinDetails } from "../../Config/labels.js";
import { buildReceipt } from "../../Documents/receipt.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSharePdf } from "../../Hooks/useSharing.js";
import { useTill } from "../../stores/cartStore.js";
import WaitingSaleNotice from "./WaitingSaleNotice.jsx";

/** The outcome of the last sale, shown until the next one starts so that it never holds the till up. */
const LastSaleNotice = () => {
    const { formatMoney } = useSession();
    const sale = useTill(till => till.lastSale);
    const shareReceipt = useSharePdf(session => buildReceipt(sale, session));
    if (!sale) {
        return null;
    }
    if (sale.status !== "completed") {
        return <WaitingSaleNotice initialSale={sale} />;
    }
    return (
        <Notice
            tone="success"
            title={
                Number(sale.change) > 0
                    ? `Change due ${formatMoney(sale.change)}`
                    : "Sale complete"
            }
            message={joinDetails(
                formatMoney(sale.total),
                `Receipt ${getReceiptCode(sale.id)}`,
            )}
            accessory={
                <IconButton
                    icon="share-2"
                    label="Share receipt"
                    tone="success"
                    onPress={shareReceipt.run}
                />
            }
        />
    );
};

export default memo(LastSaleNotice);
