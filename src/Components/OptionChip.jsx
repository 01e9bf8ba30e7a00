import { memo } from "react";
import Chip from "./Chip.jsx";

const OptionChip = ({ label, icon, role, isSelected, nextValue, onChange }) => (
    <Chip
        label={label}
        icon={icon}
        role={role}
        aria-checked={isSelected}
        isSelected={isSelected}
        onPress={() => onChange(nextValue)}
    />
);

// A change of selection then renders two chips, not every category's.
export default memo(OptionChip);
