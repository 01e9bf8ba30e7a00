import Big from "big.js";
import { formatCount, formatQuantity } from "../../../rules/format.js";
import {
    describeOrderRoute,
    getOrderTitle,
    listOrderActions,
} from "../../../rules/orders.js";
import { applyOrderAction, getOrder } from "../../Api/orders.js";
import {
    Badge,
    Card,
    ListRow,
    Notice,
    QueryContent,
    RequestButton,
    Screen,
    ValueRow,
} from "../../Components/index.js";
import { formatQuantityWithUnit, joinDetails } from "../../Config/labels.js";
import { useServerRecord } from "../../Hooks/useServerData.js";
import { useSession } from "../../Hooks/useSession.js";
import OrderActions from "./OrderActions.jsx";
import { getStatusBadge } from "./orderBadges.js";
import OrderTimeline from "./OrderTimeline.jsx";

const describeLine = (order, { qtyOrdered, qtyReceived, note }) => {
    if (qtyReceived === null) {
        return note;
    }
    const qtyMissing = Big(qtyOrdered).minus(qtyReceived);
    return joinDetails(
        `${formatQuantity(qtyReceived)} received`,
        order.shortfall &&
            qtyMissing.gt(0) &&
            `${formatQuantity(qtyMissing)} ${order.shortfall}`,
    );
};

const OrderDetailScreen = ({ navigation, route }) => {
    const { orderId } = route.params;
    const { user } = useSession();
    const query = useServerRecord({
        name: "order",
        request: getOrder,
        params: orderId,
        topics: ["orders"],
    });
    const actions = query.isSuccess ? listOrderActions(user, query.data) : [];

    const renderOrder = order => (
        <>
            <ListRow
                title={describeOrderRoute(order)}
                details={joinDetails(
                    formatCount(order.lineCount, "product"),
                    order.driverName
                        ? `Driver: ${order.driverName}`
                        : "No driver",
                )}
            >
                <Badge {...getStatusBadge(order)} />
            </ListRow>
            {actions.includes("edit") && !actions.includes("send") && (
                <Notice
                    tone="brand"
                    message={`A manager of ${order.fromBranchName} has been asked to send this.`}
                />
            )}
            <OrderTimeline order={order} />
            <Card title="Products">
                {order.lines.map(line => (
                    <ValueRow
                        key={line.productId}
                        label={line.name}
                        details={describeLine(order, line)}
                        value={formatQuantityWithUnit(
                            line.qtyOrdered,
                            line.unit,
                        )}
                    />
                ))}
            </Card>
            {actions.includes("cancel") && (
                <RequestButton
                    label="Cancel order"
                    variant="dangerOutline"
                    request={() => applyOrderAction(orderId, "cancel")}
                    confirmation={{
                        title: `Cancel ${getOrderTitle(order)}?`,
                        message: "Any goods reserved for it are released.",
                        confirmLabel: "Cancel it",
                        isDestructive: true,
                    }}
                />
            )}
        </>
    );
    return (
        <Screen
            title={query.data ? getOrderTitle(query.data) : "Order"}
            actions={[
                actions.includes("edit") && {
                    icon: "edit-2",
                    label: "Edit draft",
                    onPress: () =>
                        navigation.navigate("OrderForm", { order: query.data }),
                },
            ]}
            footer={
                query.isSuccess &&
                query.data.status !== "cancelled" && (
                    <OrderActions order={query.data} actions={actions} />
                )
            }
        >
            <QueryContent query={query}>{renderOrder}</QueryContent>
        </Screen>
    );
};

export default OrderDetailScreen;
