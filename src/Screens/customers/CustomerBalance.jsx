import { AmountCard } from "../../Components/index.js";
import { joinDetails } from "../../Config/labels.js";
import { useSession } from "../../Hooks/useSession.js";

const CustomerBalance = ({ customer }) => {
    const { formatMoney } = useSession();
    const creditBadge = Number(customer.balance) < 0 && {
        label: "In credit",
        tone: "success",
    };
    return (
        <AmountCard
            title={customer.name}
            label="Balance"
            value={formatMoney(customer.balance)}
            badge={
                customer.archived
                    ? { label: "Archived", tone: "muted" }
                    : creditBadge
            }
            details={joinDetails(
                `Limit ${formatMoney(customer.creditLimit)}`,
                customer.phone,
                customer.taxId && `Tax ID ${customer.taxId}`,
            )}
        />
    );
};

export default CustomerBalance;
