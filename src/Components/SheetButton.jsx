import { useState } from "react";
import Button from "./Button.jsx";

/** A button that opens the sheet returned by `renderSheet(closeSheet)`. */
const SheetButton = ({ renderSheet, ...buttonProps }) => {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Button {...buttonProps} onPress={() => setIsOpen(true)} />
            {isOpen && renderSheet(() => setIsOpen(false))}
        </>
    );
};

export default SheetButton;
