import { useNavigation } from "@react-navigation/native";
import { Button } from "../../Components/index.js";
import { useSale } from "../../Hooks/useSale.js";
import ApprovalNotice from "../sales/ApprovalNotice.jsx";

const WaitingSaleNotice = ({ initialSale }) => {
    const navigation = useNavigation();
    const { data: sale = initialSale } = useSale(initialSale.id);
    return (
        <ApprovalNotice
            sale={sale}
            accessory={
                <Button
                    label="Open"
                    variant="outline"
                    onPress={() =>
                        navigation.navigate("SaleDetail", { saleId: sale.id })
                    }
                />
            }
        />
    );
};

export default WaitingSaleNotice;
