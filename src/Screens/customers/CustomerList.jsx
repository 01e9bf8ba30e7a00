import Big from "big.js";
import { useDeferredValue, useMemo } from "react";
import {
    CatalogueContent,
    ListRow,
    RecordList,
    StateMessage,
} from "../../Components/index.js";
import { useCatalogue } from "../../Hooks/useCatalogue.js";
import { useSession } from "../../Hooks/useSession.js";

const NO_MATCH = {
    icon: "search",
    title: "No customers found",
    message: "Try another name, or add a new customer.",
};

/** The customers cached on this phone. `empty` replaces the no-match state. */
const CustomerList = ({ text, archived, empty, onSelect }) => {
    const { formatMoney } = useSession();
    const catalogue = useCatalogue();
    const deferredText = useDeferredValue(text);
    const customers = useMemo(
        () => catalogue.searchCustomers({ text: deferredText, archived }),
        [catalogue, deferredText, archived],
    );
    const renderCustomer = ({ id }) => {
        const { name, phone, balance, creditLimit } = catalogue.getCustomer(id);
        return (
            <ListRow
                title={name}
                details={phone}
                badge={
                    Big(balance).gt(creditLimit) && {
                        label: "Over limit",
                        tone: "danger",
                    }
                }
                value={formatMoney(balance)}
                valueDetails={`Limit ${formatMoney(creditLimit)}`}
                onPress={() => onSelect(id)}
            />
        );
    };
    return (
        <CatalogueContent>
            <RecordList
                records={customers}
                renderRecord={renderCustomer}
                emptyState={
                    <StateMessage {...(text || !empty ? NO_MATCH : empty)} />
                }
            />
        </CatalogueContent>
    );
};

export default CustomerList;
