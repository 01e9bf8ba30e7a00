import { useNavigation } from "@react-navigation/native";
import { formatCount } from "../../../rules/format.js";
import { draftSuggestedOrders } from "../../Api/orders.js";
import { RequestButton } from "../../Components/index.js";
import { useSession } from "../../Hooks/useSession.js";
import { showToast } from "../../stores/toastStore.js";

const SuggestOrdersButton = () => {
    const navigation = useNavigation();
    const { activeBranchId } = useSession();
    const showDrafts = ({ items }) => {
        showToast(
            items.length > 0
                ? `${formatCount(items.length, "draft")} made`
                : "Nothing more needs ordering",
        );
        if (items.length === 1) {
            navigation.navigate("OrderDetail", { orderId: items[0].id });
        } else if (items.length > 1) {
            navigation.navigate("Orders", { status: "draft" });
        }
    };
    return (
        <RequestButton
            label="Draft what to order"
            icon="truck"
            request={() => draftSuggestedOrders(activeBranchId)}
            onSuccess={showDrafts}
        />
    );
};

export default SuggestOrdersButton;
