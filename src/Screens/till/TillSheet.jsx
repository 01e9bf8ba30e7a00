import CartDiscountSheet from "./CartDiscountSheet.jsx";
import CartLineSheet from "./CartLineSheet.jsx";
import ClearCartDialog from "./ClearCartDialog.jsx";
import CustomerPickerSheet from "./CustomerPickerSheet.jsx";
import ParkedCartsSheet from "./ParkedCartsSheet.jsx";

const SHEETS = {
    line: CartLineSheet,
    discount: CartDiscountSheet,
    customer: CustomerPickerSheet,
    parked: ParkedCartsSheet,
    clear: ClearCartDialog,
};

const TillSheet = ({ name, ...props }) => {
    const NamedSheet = SHEETS[name];
    return <NamedSheet {...props} />;
};

export default TillSheet;
