import { memo } from "react";
import { ScrollView } from "react-native";
import { Chip, Row } from "../../Components/index.js";
import { describeDiscount } from "../../Config/labels.js";
import { useCatalogueValue } from "../../Hooks/useCatalogue.js";
import { useSession } from "../../Hooks/useSession.js";
import { parkCart, useTill } from "../../stores/cartStore.js";
import { useDeferredHasLines } from "./useDeferredHasLines.js";

const CartChips = ({ onOpenSheet }) => {
    const { formatMoney } = useSession();
    const hasLines = useDeferredHasLines();
    const parkedCount = useTill(till => till.parkedCarts.length);
    const discount = useTill(till => till.cart.discount);
    const customerId = useTill(till => till.cart.customerId);
    const customer = useCatalogueValue(view => view.getCustomer(customerId));
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
        >
            <Row>
                {parkedCount > 0 && (
                    <Chip
                        icon="layers"
                        label={`Parked ${parkedCount}`}
                        isSelected
                        onPress={() => onOpenSheet({ name: "parked" })}
                    />
                )}
                <Chip
                    icon="user"
                    label={customer?.name ?? "Customer"}
                    isSelected={Boolean(customer)}
                    onPress={() => onOpenSheet({ name: "customer" })}
                />
                {hasLines && (
                    <Chip
                        icon="percent"
                        label={
                            discount
                                ? describeDiscount(discount, formatMoney)
                                : "Discount"
                        }
                        isSelected={Boolean(discount)}
                        onPress={() => onOpenSheet({ name: "discount" })}
                    />
                )}
                {hasLines && (
                    <Chip icon="pause" label="Park" onPress={parkCart} />
                )}
            </Row>
        </ScrollView>
    );
};

export default memo(CartChips);
