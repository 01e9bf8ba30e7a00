import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import {
    Button,
    Row,
    SearchField,
    Sheet,
    Toolbar,
} from "../../Components/index.js";
import { setCartCustomer, useTill } from "../../stores/cartStore.js";
import CustomerList from "../customers/CustomerList.jsx";

const CustomerPickerSheet = ({ onClose }) => {
    const navigation = useNavigation();
    const cart = useTill(till => till.cart);
    const [text, setText] = useState("");
    const attachCustomer = customerId => {
        setCartCustomer(customerId);
        onClose();
    };
    const addCustomer = () => {
        onClose();
        navigation.navigate("CustomerForm", {
            name: text,
            attachesToCart: true,
        });
    };
    return (
        <Sheet
            title="Choose a customer"
            hasList
            onClose={onClose}
            footer={
                <Row>
                    {cart.customerId && (
                        <Button
                            label="No customer"
                            variant="outline"
                            onPress={() => attachCustomer(null)}
                            grow
                        />
                    )}
                    <Button
                        label="New customer"
                        variant="outline"
                        onPress={addCustomer}
                        grow
                    />
                </Row>
            }
        >
            <Toolbar>
                <SearchField label="Name or phone" onChangeText={setText} />
            </Toolbar>
            <CustomerList text={text} onSelect={attachCustomer} />
        </Sheet>
    );
};

export default CustomerPickerSheet;
