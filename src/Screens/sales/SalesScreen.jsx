import { useState } from "react";
import { getReceiptCode } from "../../../rules/receiptCode.js";
import { listSales } from "../../Api/sales.js";
import {
    ChipGroup,
    ListRow,
    PagedList,
    Screen,
    SearchField,
} from "../../Components/index.js";
import { formatRecentTime } from "../../Config/dates.js";
import {
    joinDetails,
    SALE_STATUS_BADGES,
    toOptions,
} from "../../Config/labels.js";
import { useServerList } from "../../Hooks/useServerData.js";
import { useSession } from "../../Hooks/useSession.js";

const STATUS_OPTIONS = [
    { value: null, label: "All" },
    ...toOptions({
        pending_approval: "Waiting",
        rejected: "Rejected",
        voided: "Voided",
    }),
];
const NO_SALES = {
    icon: "file-text",
    title: "No sales yet",
    message: "Sales made at this branch will be listed here.",
};
const NO_MATCH = {
    icon: "search",
    title: "No sales found",
    message:
        "Type a whole receipt code or part of a customer's name, or change the filter.",
};

const SalesScreen = ({ navigation, route }) => {
    const { activeBranchId: branchId, formatMoney } = useSession();
    const [text, setText] = useState("");
    const [status, setStatus] = useState(route.params?.status ?? null);
    const query = useServerList({
        name: "sales",
        request: listSales,
        params: { branchId, status, q: text.trim() },
        topics: ["sales"],
    });
    const renderSale = sale => (
        <ListRow
            title={joinDetails(getReceiptCode(sale.id), sale.customerName)}
            details={joinDetails(
                formatRecentTime(sale.createdAt),
                sale.userName,
            )}
            badge={
                sale.status !== "completed" && SALE_STATUS_BADGES[sale.status]
            }
            value={formatMoney(sale.total)}
            onPress={() =>
                navigation.navigate("SaleDetail", { saleId: sale.id })
            }
        />
    );
    return (
        <Screen
            title="Sales"
            hasList
            toolbar={
                <>
                    <SearchField
                        label="Receipt code or customer"
                        onChangeText={setText}
                    />
                    <ChipGroup
                        label="Status"
                        scrolls
                        options={STATUS_OPTIONS}
                        value={status}
                        onChange={setStatus}
                    />
                </>
            }
        >
            <PagedList
                query={query}
                empty={text || status ? NO_MATCH : NO_SALES}
                renderRecord={renderSale}
            />
        </Screen>
    );
};

export default SalesScreen;
