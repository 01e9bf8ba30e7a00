import { formatCount } from "../../../rules/format.js";
import { listShifts } from "../../Api/shifts.js";
import { ListRow, PagedList, Screen } from "../../Components/index.js";
import { formatRecentTime } from "../../Config/dates.js";
import { describeCashDifference } from "../../Config/labels.js";
import { useServerList } from "../../Hooks/useServerData.js";
import { useSession } from "../../Hooks/useSession.js";

const EMPTY = {
    icon: "briefcase",
    title: "No shifts yet",
    message: "Go back to open the first one.",
};

const ShiftsScreen = ({ navigation }) => {
    const { activeBranchId, formatMoney } = useSession();
    const query = useServerList({
        name: "shifts",
        request: listShifts,
        params: { branchId: activeBranchId },
        topics: ["shifts"],
    });
    const renderShift = shift =>
        shift.status === "open" ? (
            <ListRow
                title={shift.userName}
                details={`Since ${formatRecentTime(shift.openedAt)}`}
                badge={{ label: "Open" }}
                onPress={() =>
                    navigation.navigate("ShiftTransactions", { shift })
                }
            />
        ) : (
            <ListRow
                title={shift.userName}
                details={formatRecentTime(shift.closedAt)}
                badge={describeCashDifference(shift.difference)}
                value={formatMoney(shift.salesTotal)}
                valueDetails={formatCount(shift.saleCount, "sale")}
                onPress={() =>
                    navigation.navigate("ClosingSummary", { shiftId: shift.id })
                }
            />
        );
    return (
        <Screen title="All shifts" hasList>
            <PagedList query={query} empty={EMPTY} renderRecord={renderShift} />
        </Screen>
    );
};

export default ShiftsScreen;
