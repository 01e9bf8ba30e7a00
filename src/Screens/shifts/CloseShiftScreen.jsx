import { formatCount } from "../../../rules/format.js";
import { closeShiftSchema } from "../../../rules/schemas/shifts.js";
import { closeShift, getShift } from "../../Api/shifts.js";
import {
    Card,
    FormScreen,
    FormText,
    Screen,
    StateMessage,
} from "../../Components/index.js";
import { useQueueEntries } from "../../Hooks/useCatalogue.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";
import { isUnsettled } from "../../Offline/queueEntries.js";
import { setOpenShift } from "../../stores/sessionStore.js";

const CloseShiftScreen = ({ navigation, route }) => {
    const { shiftId } = route.params;
    const session = useSession();
    const unsentCount = useQueueEntries().filter(
        entry => isUnsettled(entry) && entry.sale.shiftId === shiftId,
    ).length;
    const form = useSubmitForm({
        schema: closeShiftSchema,
        defaultValues: {
            installationId: session.installationId,
            countedCash: "",
        },
        // After a lost reply the shift is closed already, and its summary is the answer.
        request: count =>
            closeShift(shiftId, count).catch(error =>
                error.code === "shift_closed"
                    ? getShift(shiftId)
                    : Promise.reject(error),
            ),
        onSuccess: shift => {
            if (session.openShift?.id === shiftId) {
                setOpenShift(shift.branchId, null);
            }
            navigation.reset({
                index: 1,
                routes: [
                    navigation.getState().routes[0],
                    { name: "ClosingSummary", params: { shiftId } },
                ],
            });
        },
    });

    if (unsentCount > 0) {
        return (
            <Screen title="Close shift">
                <StateMessage
                    icon="upload-cloud"
                    tone="warning"
                    title={`${formatCount(unsentCount, "sale")} still to send`}
                    message="The shift can close once the server has all of its sales."
                    action={{
                        label: "See unsent sales",
                        onPress: () => navigation.navigate("UnsentSales"),
                    }}
                />
            </Screen>
        );
    }
    return (
        <FormScreen
            form={form}
            title="Close shift"
            submitLabel="Confirm count and close"
        >
            <Card>
                <StateMessage
                    icon="lock"
                    title="Count the drawer"
                    message="Include the opening float. You will see the expected cash once the shift is closed."
                />
                <FormText
                    form={form}
                    name="countedCash"
                    label="Counted cash"
                    kind="decimal"
                    autoFocus
                />
            </Card>
        </FormScreen>
    );
};

export default CloseShiftScreen;
