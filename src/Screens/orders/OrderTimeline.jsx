import { StyleSheet, View } from "react-native";
import { ORDER_STATUS_LABELS } from "../../../rules/orders.js";
import { Card, IconDisc, Row, Text } from "../../Components/index.js";
import { formatRecentTime } from "../../Config/dates.js";

const STATUS_FLOW = ["draft", "sent", "in_transit", "delivered", "received"];

const OrderTimeline = ({ order }) => {
    const upcomingStatuses =
        order.status === "cancelled"
            ? []
            : STATUS_FLOW.slice(STATUS_FLOW.indexOf(order.status) + 1);
    return (
        <Card>
            {order.timeline.map(
                ({ status, userName, driverName, createdAt }, index) => (
                    <Row key={index}>
                        <IconDisc
                            size={28}
                            icon={status === "cancelled" ? "x" : "check"}
                            tone={status === "cancelled" ? "danger" : "success"}
                        />
                        <View style={styles.step}>
                            <Text variant="label">
                                {ORDER_STATUS_LABELS[status]}
                            </Text>
                            <Text variant="caption" tone="muted">
                                {driverName
                                    ? `${userName} assigned ${driverName}`
                                    : userName}
                            </Text>
                        </View>
                        <Text variant="caption" tone="muted">
                            {formatRecentTime(createdAt)}
                        </Text>
                    </Row>
                ),
            )}
            {upcomingStatuses.map(status => (
                <Row key={status}>
                    <IconDisc size={28} icon="more-horizontal" tone="muted" />
                    <Text tone="muted">{ORDER_STATUS_LABELS[status]}</Text>
                </Row>
            ))}
        </Card>
    );
};

const styles = StyleSheet.create({ step: { flex: 1 } });

export default OrderTimeline;
