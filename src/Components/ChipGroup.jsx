import { memo } from "react";
import { FlatList, StyleSheet } from "react-native";
import { space } from "../Config/theme.js";
import OptionChip from "./OptionChip.jsx";
import Row from "./Row.jsx";

const getOptionKey = option => String(option.value);

const toggleValue = (values, value) =>
    values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value];

/** Chooses among `options` (`{value, label, icon?}`): one, or several if `value` is an array. */
const ChipGroup = ({ label, options, value, onChange, scrolls }) => {
    const isMultiple = Array.isArray(value);
    const groupProps = {
        role: isMultiple ? "group" : "radiogroup",
        "aria-label": label,
    };
    const renderChip = option => {
        const isSelected = isMultiple
            ? value.includes(option.value)
            : value === option.value;
        return (
            <OptionChip
                key={getOptionKey(option)}
                role={isMultiple ? "checkbox" : "radio"}
                label={option.label}
                icon={option.icon}
                isSelected={isSelected}
                nextValue={
                    isMultiple ? toggleValue(value, option.value) : option.value
                }
                onChange={onChange}
            />
        );
    };
    // Virtualized, because a catalogue can have hundreds of categories.
    return scrolls ? (
        <FlatList
            {...groupProps}
            horizontal
            data={options}
            keyExtractor={getOptionKey}
            renderItem={({ item }) => renderChip(item)}
            initialNumToRender={6}
            windowSize={3}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.chips}
        />
    ) : (
        <Row {...groupProps} wrap>
            {options.map(renderChip)}
        </Row>
    );
};

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0, maxWidth: "100%" },
    chips: { gap: space.sm },
});

export default memo(ChipGroup);
