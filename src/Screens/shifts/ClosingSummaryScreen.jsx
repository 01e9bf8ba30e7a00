import { getReceiptCode } from "../../../rules/receiptCode.js";
import { getShift } from "../../Api/shifts.js";
import {
    AmountCard,
    Button,
    Card,
    MenuRow,
    QueryContent,
    Screen,
    Text,
    ValueRow,
} from "../../Components/index.js";
import { formatRecentTime } from "../../Config/dates.js";
import { describeCashDifference, joinDetails } from "../../Config/labels.js";
import {
    buildClosingSummary,
    listSummarySections,
} from "../../Documents/closingSummary.js";
import { useServerRecord } from "../../Hooks/useServerData.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSharePdf } from "../../Hooks/useSharing.js";

const ClosingSummaryScreen = ({ navigation, route }) => {
    const { shiftId } = route.params;
    const { formatMoney, getBranchName } = useSession();
    const query = useServerRecord({
        name: "shift",
        request: getShift,
        params: shiftId,
        topics: ["flags"],
    });
    const shareSummary = useSharePdf(session =>
        buildClosingSummary(query.data, session),
    );

    const renderSummary = shift => (
        <>
            <AmountCard
                label="Difference"
                value={formatMoney(shift.difference)}
                tone={describeCashDifference(shift.difference).tone}
                badge={describeCashDifference(shift.difference)}
                details={`${joinDetails(getBranchName(shift.branchId), shift.userName)}\n${formatRecentTime(shift.openedAt)} to ${formatRecentTime(shift.closedAt)}`}
            />
            {listSummarySections(shift, formatMoney).map(({ title, rows }) => (
                <Card key={title} title={title}>
                    {rows.map(row => (
                        <ValueRow key={row.label} {...row} />
                    ))}
                </Card>
            ))}
            {shift.lateSales.length > 0 && (
                <Card title="Late sales">
                    <Text tone="muted">
                        These arrived after closing and are not in the figures
                        above.
                    </Text>
                    {shift.lateSales.map(sale => (
                        <MenuRow
                            key={sale.id}
                            label={`Sale ${getReceiptCode(sale.id)}`}
                            value={formatMoney(sale.total)}
                            onPress={() =>
                                navigation.navigate("SaleDetail", {
                                    saleId: sale.id,
                                })
                            }
                        />
                    ))}
                </Card>
            )}
            <Button
                label="See the transactions"
                variant="link"
                onPress={() =>
                    navigation.navigate("ShiftTransactions", { shift })
                }
            />
        </>
    );
    return (
        <Screen
            title="Closing summary"
            actions={[
                query.isSuccess && {
                    icon: "share-2",
                    label: "Share summary",
                    onPress: shareSummary.run,
                },
            ]}
        >
            <QueryContent query={query}>{renderSummary}</QueryContent>
        </Screen>
    );
};

export default ClosingSummaryScreen;
