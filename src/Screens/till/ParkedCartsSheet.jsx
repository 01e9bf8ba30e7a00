import { formatCount } from "../../../rules/format.js";
import { MenuRow, Sheet } from "../../Components/index.js";
import { formatRecentTime } from "../../Config/dates.js";
import { joinDetails } from "../../Config/labels.js";
import { useCatalogue } from "../../Hooks/useCatalogue.js";
import { useSession } from "../../Hooks/useSession.js";
import { quoteCart } from "../../Offline/checkout.js";
import { resumeCart, useTill } from "../../stores/cartStore.js";
import { getServerTime } from "../../stores/connectionStore.js";

const PREVIEW_LINE_COUNT = 3;

const ParkedCartsSheet = ({ onClose }) => {
    const { formatMoney } = useSession();
    const parkedCarts = useTill(till => till.parkedCarts);
    const catalogue = useCatalogue();
    return (
        <Sheet title="Parked carts" onClose={onClose}>
            {parkedCarts.map(cart => (
                <MenuRow
                    key={cart.id}
                    icon="shopping-cart"
                    label={cart.lines
                        .slice(0, PREVIEW_LINE_COUNT)
                        .map(line => line.product.name)
                        .join(", ")}
                    details={joinDetails(
                        formatRecentTime(cart.parkedAt),
                        formatCount(cart.lines.length, "product"),
                        catalogue.getCustomer(cart.customerId)?.name,
                    )}
                    value={formatMoney(
                        quoteCart(cart, catalogue, getServerTime()).total,
                    )}
                    onPress={() => {
                        resumeCart(cart);
                        onClose();
                    }}
                />
            ))}
        </Sheet>
    );
};

export default ParkedCartsSheet;
