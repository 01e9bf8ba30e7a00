import { useSession } from "../../Hooks/useSession.js";
import OpenShiftForm from "./OpenShiftForm.jsx";
import ShiftTransactions from "./ShiftTransactions.jsx";

const ShiftScreen = ({ navigation }) => {
    const session = useSession();
    const actions = [
        {
            icon: "list",
            label: "All shifts",
            onPress: () => navigation.navigate("Shifts"),
        },
    ];
    return session.openShift ? (
        <ShiftTransactions shift={session.openShift} actions={actions} />
    ) : (
        <OpenShiftForm
            title="Shift"
            prompt="No shift is open"
            actions={actions}
        />
    );
};

export default ShiftScreen;
