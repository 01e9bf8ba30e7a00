import { useNavigation } from "@react-navigation/native";
import { PAYMENT_METHOD_LABELS } from "../../../rules/payments.js";
import { getReceiptCode } from "../../../rules/receiptCode.js";
import { ListRow } from "../../Components/index.js";
import { formatRecentTime } from "../../Config/dates.js";
import { joinDetails, SALE_STATUS_BADGES } from "../../Config/labels.js";
import { useSession } from "../../Hooks/useSession.js";

const TYPES = {
    sale: { label: "Sale", icon: "shopping-bag", tone: "brand" },
    return: { label: "Return on", icon: "corner-up-left", tone: "danger" },
    debt_payment: { label: "Debt payment", icon: "book", tone: "indigo" },
    cash_in: { label: "Cash in", icon: "plus", tone: "success" },
    cash_out: { label: "Cash out", icon: "minus", tone: "warning" },
};

const TransactionRow = ({ transaction }) => {
    const navigation = useNavigation();
    const { formatMoney } = useSession();
    const { type, saleId, status, amount, note, methods, createdAt } =
        transaction;
    const { label, icon, tone } = TYPES[type];
    return (
        <ListRow
            icon={icon}
            iconTone={tone}
            title={saleId ? `${label} ${getReceiptCode(saleId)}` : label}
            details={joinDetails(
                formatRecentTime(createdAt),
                ...methods.map(method => PAYMENT_METHOD_LABELS[method]),
                note,
            )}
            badge={status !== "completed" && SALE_STATUS_BADGES[status]}
            value={formatMoney(amount)}
            onPress={
                saleId
                    ? () => navigation.navigate("SaleDetail", { saleId })
                    : undefined
            }
        />
    );
};

export default TransactionRow;
