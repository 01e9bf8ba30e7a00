import { IMMEDIATE_PAYMENT_METHODS } from "../../../rules/payments.js";
import { debtPaymentSchema } from "../../../rules/schemas/customers.js";
import { createDebtPayment } from "../../Api/customers.js";
import {
    Card,
    ConfirmDialog,
    FormChoice,
    FormScreen,
    FormText,
    Notice,
} from "../../Components/index.js";
import { toMethodOptions } from "../../Config/labels.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";
import { showToast } from "../../stores/toastStore.js";
import CustomerBalance from "./CustomerBalance.jsx";

const METHOD_OPTIONS = toMethodOptions(IMMEDIATE_PAYMENT_METHODS);

const DebtPaymentScreen = ({ navigation, route }) => {
    const { customer } = route.params;
    const session = useSession();
    const form = useSubmitForm({
        schema: debtPaymentSchema,
        defaultValues: {
            branchId: session.activeBranchId,
            method: "cash",
            amount: "",
        },
        request: payment => createDebtPayment(customer.id, payment),
        onSuccess: payment => {
            showToast(
                `Payment of ${session.formatMoney(payment.amount)} recorded`,
            );
            navigation.goBack();
        },
    });
    return (
        <FormScreen
            form={form}
            title="Record payment"
            submitLabel="Save payment"
        >
            <CustomerBalance customer={customer} />
            <Card>
                <FormText
                    form={form}
                    name="amount"
                    label="Amount"
                    kind="decimal"
                    autoFocus
                />
                <FormChoice
                    form={form}
                    name="method"
                    label="Paid by"
                    options={METHOD_OPTIONS}
                />
            </Card>
            {!session.openShift && form.watch("method") === "cash" && (
                <Notice
                    tone="warning"
                    message="You have no open shift, so the managers will be told about this cash."
                />
            )}
            {form.error?.code === "overpayment" && (
                <ConfirmDialog
                    title="Record an overpayment?"
                    message={`${form.error.message} The rest stays on the account as credit.`}
                    confirmLabel="Record it"
                    onConfirm={() =>
                        form.submitWith({ confirmOverpayment: true })
                    }
                    onClose={form.clearError}
                />
            )}
        </FormScreen>
    );
};

export default DebtPaymentScreen;
