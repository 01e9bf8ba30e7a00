import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { sizes, space } from "../Config/theme.js";

const getRecordId = record => record.id;

/** A virtualized list. `header` scrolls with the rows; `emptyState` shows when there are none. */
const RecordList = ({
    records,
    renderRecord,
    getKey = getRecordId,
    header,
    emptyState,
    ...props
}) => (
    <FlashList
        data={records}
        renderItem={({ item, index }) => (
            <View style={styles.row}>{renderRecord(item, index)}</View>
        )}
        keyExtractor={getKey}
        ListHeaderComponent={
            header ? <View style={styles.header}>{header}</View> : null
        }
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        tabIndex={0}
        {...props}
    />
);

const styles = StyleSheet.create({
    // The bottom padding lets the last row scroll clear of the add button.
    content: { paddingTop: space.sm, paddingBottom: 80 },
    header: {
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        gap: sizes.cardGap,
    },
    row: { paddingHorizontal: space.md, paddingVertical: space.xs },
});

export default RecordList;
