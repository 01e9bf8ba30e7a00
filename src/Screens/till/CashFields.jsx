import { suggestCashAmounts } from "../../../rules/payments.js";
import { Card, ChipGroup, TextField } from "../../Components/index.js";
import { useSession } from "../../Hooks/useSession.js";

const CashFields = ({ payment }) => {
    const { formatMoney } = useSession();
    const { total } = payment.quote;
    const text = payment.amountTexts.cash ?? "";
    const setText = nextText => payment.setAmountText("cash", nextText);
    const options = [
        { value: "", label: "Exact" },
        ...suggestCashAmounts(total).map(amount => ({
            value: amount,
            label: formatMoney(amount).replace(/\.00$/, ""),
        })),
    ];
    return (
        <Card>
            <TextField
                label="Cash received"
                kind="decimal"
                placeholder={total}
                value={text}
                onChangeText={setText}
            />
            <ChipGroup
                label="Quick amounts"
                options={options}
                value={text}
                onChange={setText}
            />
        </Card>
    );
};

export default CashFields;
