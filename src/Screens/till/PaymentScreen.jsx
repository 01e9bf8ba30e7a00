import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { DISCOUNT_CAP_MESSAGE } from "../../../rules/pricing.js";
import {
    AmountCard,
    Button,
    ListRow,
    Notice,
    Screen,
    Text,
} from "../../Components/index.js";
import { sizes } from "../../Config/theme.js";
import { useSession } from "../../Hooks/useSession.js";
import CashFields from "./CashFields.jsx";
import CustomerPickerSheet from "./CustomerPickerSheet.jsx";
import MethodPicker from "./MethodPicker.jsx";
import SplitFields from "./SplitFields.jsx";
import { SPLIT, usePayment } from "./usePayment.js";

const PaymentScreen = ({ navigation }) => {
    const { formatMoney } = useSession();
    const [isPickingCustomer, setIsPickingCustomer] = useState(false);
    const payment = usePayment({ onFinished: () => navigation.popTo("Till") });
    const { quote, customer, mode, review, confirmation } = payment;

    // Going back while the sale is in flight would let its cart be edited and sold twice.
    const { isRunning } = confirmation;
    useEffect(
        () =>
            navigation.addListener(
                "beforeRemove",
                event => isRunning() && event.preventDefault(),
            ),
        [navigation, isRunning],
    );

    const selectMethod = method => {
        payment.setMode(method);
        setIsPickingCustomer(method === "account" && !customer);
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
            <Notice message={confirmation.error?.message} />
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
            <Button
                label={
                    review.needsApproval ? "Ask for approval" : "Confirm sale"
                }
                icon="check"
                disabled={Boolean(review.error)}
                isBusy={confirmation.isPending}
                onPress={confirmation.run}
            />
        </>
    );
    return (
        <Screen title="Payment" footer={footer}>
            <AmountCard
                label="Total due"
                value={formatMoney(quote.total)}
                details={customer?.name}
            />
            <View
                style={[
                    styles.controls,
                    confirmation.isPending && styles.locked,
                ]}
            >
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
                        onPress={() => setIsPickingCustomer(true)}
                    />
                )}
                <Button
                    label={
                        mode === SPLIT
                            ? "Pay with one method"
                            : "Split between methods"
                    }
                    variant="link"
                    onPress={() =>
                        payment.setMode(mode === SPLIT ? "cash" : SPLIT)
                    }
                />
            </View>
            {isPickingCustomer && (
                <CustomerPickerSheet
                    onClose={() => setIsPickingCustomer(false)}
                />
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    controls: { gap: sizes.cardGap },
    locked: { pointerEvents: "none" },
});

export default PaymentScreen;
