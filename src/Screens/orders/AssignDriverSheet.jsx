import { applyOrderAction } from "../../Api/orders.js";
import {
    MenuRow,
    Notice,
    QueryContent,
    Sheet,
    StateMessage,
} from "../../Components/index.js";
import { useAction } from "../../Hooks/useAction.js";
import { useDrivers } from "./useDrivers.js";

const AssignDriverSheet = ({ order, onClose }) => {
    const query = useDrivers();
    const assignDriver = useAction(
        driverId => applyOrderAction(order.id, "assign", { driverId }),
        { onSuccess: onClose, showsErrorInline: true },
    );
    const renderDrivers = drivers =>
        drivers.length > 0 ? (
            drivers.map(({ id, name }) => (
                <MenuRow
                    key={id}
                    icon="truck"
                    label={name}
                    details={id === order.driverId && "Assigned now"}
                    onPress={() => assignDriver.run(id)}
                />
            ))
        ) : (
            <StateMessage
                icon="truck"
                title="No drivers yet"
                message="An administrator can add one under Users & roles."
            />
        );
    return (
        <Sheet title="Choose a driver" onClose={onClose}>
            <Notice message={assignDriver.error?.message} />
            <QueryContent query={query}>{renderDrivers}</QueryContent>
        </Sheet>
    );
};

export default AssignDriverSheet;
