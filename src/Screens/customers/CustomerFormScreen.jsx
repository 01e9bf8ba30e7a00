import { customerSchema } from "../../../rules/schemas/customers.js";
import {
    createCustomer,
    deleteCustomer,
    updateCustomer,
} from "../../Api/customers.js";
import {
    Card,
    FormScreen,
    FormText,
    RetireButton,
    Text,
} from "../../Components/index.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";
import { setCartCustomer } from "../../stores/cartStore.js";

const CustomerFormScreen = ({ navigation, route }) => {
    const { customer, name = "", attachesToCart } = route.params;
    const { hasPermission } = useSession();
    const form = useSubmitForm({
        schema: customerSchema,
        defaultValues: {
            name: customer?.name ?? name,
            phone: customer?.phone ?? "",
            taxId: customer?.taxId ?? "",
            creditLimit: customer?.creditLimit ?? "",
        },
        request: values =>
            customer
                ? updateCustomer({
                      ...form.pickChanges(values),
                      id: customer.id,
                  })
                : createCustomer(values),
        successMessage: "Customer saved",
        onSuccess: ({ id }) => {
            if (attachesToCart) {
                setCartCustomer(id);
            }
            navigation.goBack();
        },
    });
    return (
        <FormScreen
            form={form}
            title={customer ? "Edit customer" : "New customer"}
            submitLabel="Save customer"
        >
            <Card>
                <FormText
                    form={form}
                    name="name"
                    label="Name"
                    autoCapitalize="words"
                />
                <FormText
                    form={form}
                    name="phone"
                    label="Phone"
                    kind="phone"
                    placeholder="Optional"
                />
                <FormText
                    form={form}
                    name="taxId"
                    label="Tax ID"
                    kind="code"
                    placeholder="Optional"
                />
                {hasPermission("customers.setCredit") ? (
                    <FormText
                        form={form}
                        name="creditLimit"
                        label="Credit limit"
                        kind="decimal"
                        hint="At 0, every sale on account needs approval."
                    />
                ) : (
                    <Text variant="caption" tone="muted">
                        An administrator sets the credit limit.
                    </Text>
                )}
            </Card>
            {customer && (
                <RetireButton
                    record={customer}
                    noun="customer"
                    canDelete={Number(customer.balance) === 0}
                    updateRecord={updateCustomer}
                    deleteRecord={deleteCustomer}
                />
            )}
        </FormScreen>
    );
};

export default CustomerFormScreen;
