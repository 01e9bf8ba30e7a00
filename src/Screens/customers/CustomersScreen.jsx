import { useState } from "react";
import { ChipGroup, Screen, SearchField } from "../../Components/index.js";
import { useImportEntry } from "../imports/useImportEntry.jsx";
import CustomerList from "./CustomerList.jsx";

const FILTER_OPTIONS = [
    { value: false, label: "Active" },
    { value: true, label: "Archived" },
];
const NONE_ARCHIVED = {
    icon: "archive",
    title: "Nobody is archived",
    message: "Archived customers keep their ledger here.",
};

const CustomersScreen = ({ navigation }) => {
    const [text, setText] = useState("");
    const [archived, setArchived] = useState(false);
    const { importAction, importButton } = useImportEntry("customers");
    const addCustomer = () => navigation.navigate("CustomerForm", {});
    const noCustomers = {
        icon: "users",
        title: "No customers yet",
        message: "Add the people and businesses who buy on account.",
        action: { label: "Add the first customer", onPress: addCustomer },
        children: importButton,
    };
    return (
        <Screen
            title="Customers"
            actions={[importAction]}
            hasList
            addAction={{ label: "New customer", onPress: addCustomer }}
            toolbar={
                <>
                    <SearchField label="Name or phone" onChangeText={setText} />
                    <ChipGroup
                        label="Filter"
                        options={FILTER_OPTIONS}
                        value={archived}
                        onChange={setArchived}
                    />
                </>
            }
        >
            <CustomerList
                text={text}
                archived={archived}
                empty={archived ? NONE_ARCHIVED : noCustomers}
                onSelect={customerId =>
                    navigation.navigate("CustomerDetail", { customerId })
                }
            />
        </Screen>
    );
};

export default CustomersScreen;
