import { useNavigation } from "@react-navigation/native";
import { Divider, MenuRow, ValueRow } from "../../Components/index.js";
import { formatDay } from "../../Config/dates.js";
import { describeCashDifference, joinDetails } from "../../Config/labels.js";
import { useSession } from "../../Hooks/useSession.js";

const ShiftDifferencesReport = ({ items, summary }) => {
    const navigation = useNavigation();
    const { formatMoney } = useSession();
    return (
        <>
            <ValueRow
                label="All shifts together"
                value={formatMoney(summary.total)}
            />
            <Divider />
            {items.map(({ shiftId, userName, branchName, day, difference }) => (
                <MenuRow
                    key={shiftId}
                    label={userName}
                    details={joinDetails(formatDay(day), branchName)}
                    value={formatMoney(difference)}
                    tone={describeCashDifference(difference).tone}
                    onPress={() =>
                        navigation.navigate("ClosingSummary", { shiftId })
                    }
                />
            ))}
        </>
    );
};

export default ShiftDifferencesReport;
