import { PAYMENT_METHOD_LABELS } from "../../../rules/payments.js";
import { ValueRow } from "../../Components/index.js";
import { useSession } from "../../Hooks/useSession.js";

/** Totals by branch or by payment method, with their sum. */
const TotalsReport = ({ items, summary }) => {
    const { formatMoney } = useSession();
    return (
        <>
            {items.map(({ branchId, name, method, total }) => (
                <ValueRow
                    key={branchId ?? method}
                    label={name ?? PAYMENT_METHOD_LABELS[method]}
                    value={formatMoney(total)}
                />
            ))}
            <ValueRow
                label="Total"
                value={formatMoney(summary.total)}
                isTotal
            />
        </>
    );
};

export default TotalsReport;
