import ProductPickerSheet from "./ProductPickerSheet.jsx";
import SheetButton from "./SheetButton.jsx";

const AddProductButton = ({ onSelect }) => (
    <SheetButton
        label="Add a product"
        icon="plus"
        variant="outline"
        renderSheet={close => (
            <ProductPickerSheet onSelect={onSelect} onClose={close} />
        )}
    />
);

export default AddProductButton;
