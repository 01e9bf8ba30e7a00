import { useNavigation } from "@react-navigation/native";
import { applyOrderAction } from "../../Api/orders.js";
import {
    Button,
    RequestButton,
    Row,
    SheetButton,
} from "../../Components/index.js";
import { buildDeliveryNote } from "../../Documents/deliveryNote.js";
import { useSharePdf } from "../../Hooks/useSharing.js";
import AssignDriverSheet from "./AssignDriverSheet.jsx";

const OrderActions = ({ order, actions }) => {
    const navigation = useNavigation();
    const shareNote = useSharePdf(session => buildDeliveryNote(order, session));
    return (
        <>
            <Row>
                <Button
                    label="Delivery note"
                    variant="outline"
                    isBusy={shareNote.isPending}
                    onPress={shareNote.run}
                    grow
                />
                {actions.includes("assign") && (
                    <SheetButton
                        label={
                            order.driverId ? "Change driver" : "Assign driver"
                        }
                        variant="outline"
                        grow
                        renderSheet={close => (
                            <AssignDriverSheet order={order} onClose={close} />
                        )}
                    />
                )}
            </Row>
            {actions.includes("send") && (
                <RequestButton
                    label="Send order"
                    request={() => applyOrderAction(order.id, "send")}
                />
            )}
            {actions.includes("deliver") && (
                <RequestButton
                    label="Mark delivered"
                    request={() => applyOrderAction(order.id, "deliver")}
                />
            )}
            {actions.includes("receive") && (
                <Button
                    label="Receive"
                    onPress={() =>
                        navigation.navigate("ReceiveOrder", { order })
                    }
                />
            )}
        </>
    );
};

export default OrderActions;
