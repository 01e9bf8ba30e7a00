import { useState } from "react";
import {
    Chip,
    ChipGroup,
    QueryContent,
    Row,
    Screen,
} from "../../Components/index.js";
import { toRecordOptions } from "../../Config/labels.js";
import { useDashboard } from "../../Hooks/useDashboard.js";
import { useSession } from "../../Hooks/useSession.js";
import AgeingReport from "./AgeingReport.jsx";
import { DEFAULT_RANGE, describeRange, resolveRange } from "./dateRanges.js";
import DateRangeSheet from "./DateRangeSheet.jsx";
import OverviewReport from "./OverviewReport.jsx";
import ReportCard from "./ReportCard.jsx";
import SalesChart from "./SalesChart.jsx";
import ShiftDifferencesReport from "./ShiftDifferencesReport.jsx";
import TopProductsReport from "./TopProductsReport.jsx";
import TotalsReport from "./TotalsReport.jsx";

const ReportsScreen = () => {
    const { user, branches } = useSession();
    const dashboardQuery = useDashboard();
    const [range, setRange] = useState(DEFAULT_RANGE);
    const [branchId, setBranchId] = useState(null);
    const [isPickingRange, setIsPickingRange] = useState(false);
    const branchOptions = toRecordOptions(
        branches.filter(({ id }) => user.branchIds.includes(id)),
    );

    const renderReports = ({ today }) => {
        const filter = { ...resolveRange(range, today), branchId };
        return (
            <>
                <Row>
                    <Chip
                        icon="calendar"
                        label={describeRange(range)}
                        isSelected
                        onPress={() => setIsPickingRange(true)}
                    />
                </Row>
                {branchOptions.length > 1 && (
                    <ChipGroup
                        label="Branch"
                        scrolls
                        options={[
                            { value: null, label: "All branches" },
                            ...branchOptions,
                        ]}
                        value={branchId}
                        onChange={setBranchId}
                    />
                )}
                <ReportCard
                    name="overview"
                    title="Net sales"
                    filter={filter}
                    Content={OverviewReport}
                />
                <ReportCard
                    name="sales-by-day"
                    title="Sales by day"
                    filter={filter}
                    Content={SalesChart}
                />
                <ReportCard
                    name="top-products"
                    title="Top products"
                    filter={filter}
                    Content={TopProductsReport}
                />
                <ReportCard
                    name="payment-methods"
                    title="By payment method"
                    filter={filter}
                    Content={TotalsReport}
                />
                <ReportCard
                    name="shift-differences"
                    title="Shift differences"
                    filter={filter}
                    Content={ShiftDifferencesReport}
                    emptyMessage="No shift was closed in this period."
                />
                <ReportCard
                    name="receivables-ageing"
                    title="Owed by customers"
                    filter={filter}
                    Content={AgeingReport}
                    emptyMessage="Nobody owed anything at the end of this period."
                />
                <ReportCard
                    name="stock-value"
                    title="Stock at cost today"
                    filter={filter}
                    Content={TotalsReport}
                />
                {isPickingRange && (
                    <DateRangeSheet
                        range={{ ...range, ...filter }}
                        onChange={setRange}
                        onClose={() => setIsPickingRange(false)}
                    />
                )}
            </>
        );
    };
    return (
        <Screen title="Reports">
            <QueryContent query={dashboardQuery}>{renderReports}</QueryContent>
        </Screen>
    );
};

export default ReportsScreen;
