import { useEffect, useState } from "react";
import { DISCOUNT_CAP_MESSAGE } from "../../../rules/pricing.js";
import {
    AmountCard,
    Button,
    ListRow,
    Notice,
    Screen,
    Text,
} from "../../Components/index.js";
import { useSession } from "../../Hooks/useSession.js";
import CashFields from "./CashFields.jsx";
import ConfirmSaleButton from "./ConfirmSaleButton.jsx";
import CustomerPickerSheet from "./CustomerPickerSheet.jsx";
import MethodPicker from "./MethodPicker.jsx";
import SplitFields from "./SplitFields.jsx";
import { SPLIT, usePayment } from "./usePayment.js";

const PaymentScreen = ({ navigation }) => {
    const { formatMoney } = useSession();
    const [isPickingCustomer, setIsPickingCustomer] = useState(false);
    const payment = usePayment({
        onFinished: () => navigation.popTo("Till"),
    });
    const { quote, customer, mode, review, isSubmitting } = payment;

    // A cart that changed while its sale is in flight could be sold twice, so nothing may leave or edit it.
    useEffect(
        () =>
            navigation.addListener(
                "beforeRemove",
                event => isSubmitting() && event.preventDefault(),
            ),
        [navigation, isSubmitting],
    );
    const pickCustomer = () => setIsPickingCustomer(!isSubmitting());

    const selectMethod = method => {
        payment.setMode(method);
        if (method === "account" && !customer) {
            pickCustomer();
        }
    };

    const footer = (
        <>
            {review.exceedsDiscountCap && (
                <Notice tone="warning" message={DISCOUNT_CAP_MESSAGE} />
            )}
            {review.amountOver?.gt(0) && (
                <Notice
                    tone="warning"
                    message={`This is ${formatMoney(review.amountOver)} over the credit limit and needs a manager's approval.`}
                />
            )}
            <Notice tone="warning" message={review.error?.message} />
            {Number(review.change) > 0 && (
                <Notice
                    tone="success"
                    message="Change due"
                    accessory={
                        <Text variant="title" tone="success">
                            {formatMoney(review.change)}
                        </Text>
                    }
                />
            )}
            <ConfirmSaleButton payment={payment} />
        </>
    );
    return (
        <Screen title="Payment" footer={footer}>
            <AmountCard
                label="Total due"
                value={formatMoney(quote.total)}
                details={customer?.name}
            />
            {mode === SPLIT ? (
                <SplitFields payment={payment} />
            ) : (
                <MethodPicker value={mode} onChange={selectMethod} />
            )}
            {mode === "cash" && <CashFields payment={payment} />}
            {(mode === "account" || mode === SPLIT) && (
                <ListRow
                    icon="user"
                    title={customer?.name ?? "Choose a customer"}
                    details={
                        customer
                            ? `Owes ${formatMoney(customer.balance)} of a ${formatMoney(customer.creditLimit)} limit`
                            : "Needed to sell on account"
                    }
                    onPress={pickCustomer}
                />
            )}
            <Button
                label={
                    mode === SPLIT
                        ? "Pay with one method"
                        : "Split between methods"
                }
                variant="link"
                onPress={() => payment.setMode(mode === SPLIT ? "cash" : SPLIT)}
            />
            {isPickingCustomer && (
                <CustomerPickerSheet
                    onClose={() => setIsPickingCustomer(false)}
                />
            )}
        </Screen>
    );
};

export default PaymentScreen;
