import {
    PAYMENT_METHOD_LABELS,
    PAYMENT_METHODS,
} from "../../../rules/payments.js";
import { Button, Card, TextField } from "../../Components/index.js";

const SplitFields = ({ payment }) => (
    <Card>
        {PAYMENT_METHODS.map(method => (
            <TextField
                key={method}
                label={PAYMENT_METHOD_LABELS[method]}
                kind="decimal"
                value={payment.amountTexts[method] ?? ""}
                onChangeText={text => payment.setAmountText(method, text)}
                accessory={
                    <Button
                        label="The rest"
                        aria-label={`The rest by ${method}`}
                        variant="link"
                        onPress={() => payment.fillRemainder(method)}
                    />
                }
            />
        ))}
    </Card>
);

export default SplitFields;
