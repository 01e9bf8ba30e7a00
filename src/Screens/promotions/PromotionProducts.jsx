import { useController } from "react-hook-form";
import {
    AddProductButton,
    Badge,
    Card,
    IconButton,
    Row,
    Text,
} from "../../Components/index.js";
import { useCatalogue } from "../../Hooks/useCatalogue.js";

const PromotionProducts = ({ form }) => {
    const catalogue = useCatalogue();
    const { field } = useController({
        control: form.control,
        name: "productIds",
    });
    const listOtherIds = productId =>
        field.value.filter(id => id !== productId);
    return (
        <Card title="Products">
            {field.value.length === 0 && (
                <Text tone="muted">Every product, unless you choose some.</Text>
            )}
            {field.value.map(productId => {
                const { name, deleted } = catalogue.getProduct(productId) ?? {};
                return (
                    <Row key={productId}>
                        <Text grow>{name}</Text>
                        {deleted && (
                            <Badge label="Deleted: remove it" tone="danger" />
                        )}
                        <IconButton
                            icon="x"
                            label={`Remove ${name}`}
                            tone="muted"
                            onPress={() =>
                                field.onChange(listOtherIds(productId))
                            }
                        />
                    </Row>
                );
            })}
            <AddProductButton
                onSelect={({ id }) => field.onChange([...listOtherIds(id), id])}
            />
        </Card>
    );
};

export default PromotionProducts;
