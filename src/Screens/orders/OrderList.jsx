import { useNavigation } from "@react-navigation/native";
import { formatCount } from "../../../rules/format.js";
import { describeOrderRoute, getOrderTitle } from "../../../rules/orders.js";
import { listOrders } from "../../Api/orders.js";
import { Badge, ListRow, PagedList } from "../../Components/index.js";
import { formatRecentTime } from "../../Config/dates.js";
import { joinDetails } from "../../Config/labels.js";
import { useServerList } from "../../Hooks/useServerData.js";
import { getStatusBadge } from "./orderBadges.js";

const OrderList = ({ params, empty }) => {
    const navigation = useNavigation();
    const query = useServerList({
        name: "orders",
        request: listOrders,
        params,
        topics: ["orders"],
    });
    const renderOrder = order => (
        <ListRow
            title={getOrderTitle(order)}
            details={`${describeOrderRoute(order)}\n${joinDetails(formatCount(order.lineCount, "product"), formatRecentTime(order.createdAt))}`}
            onPress={() =>
                navigation.navigate("OrderDetail", { orderId: order.id })
            }
        >
            <Badge {...getStatusBadge(order)} />
        </ListRow>
    );
    return <PagedList query={query} empty={empty} renderRecord={renderOrder} />;
};

export default OrderList;
