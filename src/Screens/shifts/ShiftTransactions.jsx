import { useNavigation } from "@react-navigation/native";
import { listShiftTransactions } from "../../Api/shifts.js";
import {
    AmountCard,
    Button,
    PagedList,
    Row,
    Screen,
    SheetButton,
} from "../../Components/index.js";
import { formatRecentTime } from "../../Config/dates.js";
import { joinDetails } from "../../Config/labels.js";
import { useServerList } from "../../Hooks/useServerData.js";
import { useSession } from "../../Hooks/useSession.js";
import CashMovementSheet from "./CashMovementSheet.jsx";
import TransactionRow from "./TransactionRow.jsx";

const EMPTY = {
    icon: "inbox",
    title: "No transactions yet",
    message: "Sales and cash movements will be listed here.",
};

const ShiftTransactions = ({ shift, actions }) => {
    const navigation = useNavigation();
    const { formatMoney } = useSession();
    const query = useServerList({
        name: "shiftTransactions",
        request: listShiftTransactions,
        params: { shiftId: shift.id },
        topics: ["sales", "shifts"],
    });
    const footer = !shift.closedAt && (
        <>
            <Row>
                <SheetButton
                    label="Cash in"
                    icon="plus"
                    variant="outline"
                    grow
                    renderSheet={close => (
                        <CashMovementSheet
                            shiftId={shift.id}
                            type="cash_in"
                            title="Cash in"
                            onClose={close}
                        />
                    )}
                />
                <SheetButton
                    label="Cash out"
                    icon="minus"
                    variant="outline"
                    grow
                    renderSheet={close => (
                        <CashMovementSheet
                            shiftId={shift.id}
                            type="cash_out"
                            title="Cash out"
                            onClose={close}
                        />
                    )}
                />
            </Row>
            <Button
                label="Close shift"
                onPress={() =>
                    navigation.navigate("CloseShift", { shiftId: shift.id })
                }
            />
        </>
    );
    return (
        <Screen title="Shift" actions={actions} footer={footer} hasList>
            <PagedList
                query={query}
                empty={EMPTY}
                header={
                    <AmountCard
                        label="Opening float"
                        value={formatMoney(shift.openingFloat)}
                        details={joinDetails(
                            shift.userName,
                            `Opened ${formatRecentTime(shift.openedAt)}`,
                        )}
                    />
                }
                renderRecord={transaction => (
                    <TransactionRow transaction={transaction} />
                )}
            />
        </Screen>
    );
};

export default ShiftTransactions;
