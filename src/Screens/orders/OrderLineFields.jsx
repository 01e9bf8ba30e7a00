import { useFieldArray } from "react-hook-form";
import {
    AddProductButton,
    Card,
    FormText,
    IconButton,
    Notice,
} from "../../Components/index.js";
import { showToast } from "../../stores/toastStore.js";

const OrderLineFields = ({ form }) => {
    const { fields, append, remove } = useFieldArray({
        control: form.control,
        name: "lines",
    });
    const linesError = form.formState.errors.lines;
    const addProduct = ({ id: productId, name }) => {
        if (fields.some(line => line.productId === productId)) {
            showToast(`${name} is already on this order`);
        } else {
            append({ productId, name, qtyOrdered: "1" });
        }
    };
    return (
        <Card title="Products">
            {fields.map((line, index) => (
                <FormText
                    key={line.id}
                    form={form}
                    name={`lines.${index}.qtyOrdered`}
                    label={line.name}
                    kind="decimal"
                    hint={line.note}
                    accessory={
                        <IconButton
                            icon="trash-2"
                            label={`Remove ${line.name}`}
                            tone="muted"
                            onPress={() => remove(index)}
                        />
                    }
                />
            ))}
            <Notice message={(linesError?.root ?? linesError)?.message} />
            <AddProductButton onSelect={addProduct} />
        </Card>
    );
};

export default OrderLineFields;
