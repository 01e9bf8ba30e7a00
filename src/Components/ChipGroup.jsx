import { memo } from "react";
import { ScrollView, StyleSheet } from "react-native";
import OptionChip from "./OptionChip.jsx";
import Row from "./Row.jsx";

const toggleValue = (values, value) =>
    values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value];

/** Chooses among `options` (`{value, label, icon?}`): one, or several if `value` is an array. */
const ChipGroup = ({ label, options, value, onChange, scrolls }) => {
    const isMultiple = Array.isArray(value);
    const chips = (
        <Row
            wrap={!scrolls}
            role={isMultiple ? "group" : "radiogroup"}
            aria-label={label}
        >
            {options.map(option => {
                const isSelected = isMultiple
                    ? value.includes(option.value)
                    : value === option.value;
                return (
                    <OptionChip
                        key={String(option.value)}
                        role={isMultiple ? "checkbox" : "radio"}
                        label={option.label}
                        icon={option.icon}
                        isSelected={isSelected}
                        nextValue={
                            isMultiple
                                ? toggleValue(value, option.value)
                                : option.value
                        }
                        onChange={onChange}
                    />
                );
            })}
        </Row>
    );
    return scrolls ? (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
        >
            {chips}
        </ScrollView>
    ) : (
        chips
    );
};

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0, maxWidth: "100%" },
});

export default memo(ChipGroup);
