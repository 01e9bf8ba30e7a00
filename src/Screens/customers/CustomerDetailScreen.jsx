import { MAX_PAGE_SIZE } from "../../../rules/limits.js";
import { listLedgerEntries } from "../../Api/customers.js";
import { Button, ListRow, PagedList, Screen } from "../../Components/index.js";
import { formatDay } from "../../Config/dates.js";
import {
    buildStatement,
    describeLedgerEntry,
    getSignedAmount,
} from "../../Documents/statement.js";
import { useCatalogue } from "../../Hooks/useCatalogue.js";
import { useServerList } from "../../Hooks/useServerData.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSharePdf } from "../../Hooks/useSharing.js";
import CustomerBalance from "./CustomerBalance.jsx";

const NO_ENTRIES = {
    icon: "book",
    title: "Nothing on the ledger",
    message: "Sales on account and payments will be listed here.",
};
const SALE_SOURCES = ["sale", "void", "return"];

const CustomerDetailScreen = ({ navigation, route }) => {
    const { customerId } = route.params;
    const { user, formatMoney, hasPermission } = useSession();
    const cachedCustomer = useCatalogue().getCustomer(customerId);
    const customer = cachedCustomer?.deleted ? null : cachedCustomer;
    const query = useServerList({
        name: "ledger",
        request: listLedgerEntries,
        params: { customerId },
        topics: ["customers"],
    });
    const shareStatement = useSharePdf(async session => {
        const { items } = await listLedgerEntries({
            customerId,
            limit: MAX_PAGE_SIZE,
        });
        return buildStatement({ customer, entries: items }, session);
    });

    const renderEntry = entry => {
        const canOpenSale =
            SALE_SOURCES.includes(entry.source) &&
            user.branchIds.includes(entry.branchId);
        return (
            <ListRow
                title={describeLedgerEntry(entry)}
                details={formatDay(entry.businessDay)}
                value={formatMoney(getSignedAmount(entry))}
                valueTone={entry.type === "payment" ? "success" : "default"}
                valueDetails={`Balance ${formatMoney(entry.balanceAfter)}`}
                onPress={
                    canOpenSale
                        ? () =>
                              navigation.navigate("SaleDetail", {
                                  saleId: entry.refId,
                              })
                        : undefined
                }
            />
        );
    };
    const actions = [
        {
            icon: "share-2",
            label: "Share statement",
            onPress: shareStatement.run,
        },
        hasPermission("customers.manage") && {
            icon: "edit-2",
            label: "Edit customer",
            onPress: () => navigation.navigate("CustomerForm", { customer }),
        },
    ];
    return (
        <Screen
            title="Customer"
            hasList
            actions={customer ? actions : []}
            footer={
                customer && (
                    <Button
                        label="Record payment"
                        onPress={() =>
                            navigation.navigate("DebtPayment", { customer })
                        }
                    />
                )
            }
        >
            <PagedList
                query={query}
                empty={NO_ENTRIES}
                header={customer && <CustomerBalance customer={customer} />}
                renderRecord={renderEntry}
            />
        </Screen>
    );
};

export default CustomerDetailScreen;
