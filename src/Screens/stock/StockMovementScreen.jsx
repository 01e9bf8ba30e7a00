import { useState } from "react";
import { useController } from "react-hook-form";
import { movementSchema } from "../../../rules/schemas/stock.js";
import { createMovement } from "../../Api/stock.js";
import {
    Card,
    Field,
    FormChoice,
    FormScreen,
    FormText,
    ListRow,
    ProductPickerSheet,
} from "../../Components/index.js";
import { formatQuantityWithUnit, toOptions } from "../../Config/labels.js";
import { useCatalogue } from "../../Hooks/useCatalogue.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";

const TYPE_OPTIONS = toOptions({ in: "In", out: "Out", adjust: "Adjust" });

const StockMovementScreen = ({ navigation, route }) => {
    const { activeBranchId: branchId } = useSession();
    const catalogue = useCatalogue();
    const [isPicking, setIsPicking] = useState(false);
    const form = useSubmitForm({
        schema: movementSchema,
        defaultValues: {
            branchId,
            productId: route.params?.productId ?? null,
            type: "in",
            quantity: "",
            reason: "",
        },
        request: createMovement,
        successMessage: "Movement recorded",
        onSuccess: () => navigation.goBack(),
    });
    const { field, fieldState } = useController({
        control: form.control,
        name: "productId",
    });
    const product = catalogue.getProduct(field.value);
    const isAdjustment = form.watch("type") === "adjust";

    return (
        <FormScreen
            form={form}
            title="Stock movement"
            submitLabel="Save movement"
        >
            <Field error={fieldState.error?.message}>
                <ListRow
                    icon="package"
                    title={product?.name ?? "Choose a product"}
                    details={
                        product
                            ? `${formatQuantityWithUnit(catalogue.getStock(product.id).quantity, product.unit)} in stock`
                            : "Search or scan"
                    }
                    onPress={() => setIsPicking(true)}
                />
            </Field>
            <Card>
                <FormChoice
                    form={form}
                    name="type"
                    label="Type"
                    options={TYPE_OPTIONS}
                />
                <FormText
                    form={form}
                    name="quantity"
                    label="Quantity"
                    kind={isAdjustment ? "signedDecimal" : "decimal"}
                    hint={
                        isAdjustment &&
                        "The change: 3 adds three, -3 takes three away."
                    }
                />
                <FormText form={form} name="reason" label="Reason" isLast />
            </Card>
            {isPicking && (
                <ProductPickerSheet
                    onSelect={({ id }) => field.onChange(id)}
                    onClose={() => setIsPicking(false)}
                />
            )}
        </FormScreen>
    );
};

export default StockMovementScreen;
