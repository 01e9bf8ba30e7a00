import moment from "moment";
import { StyleSheet, View } from "react-native";
import { Text, Touchable } from "../src/Components/index.js";
import { formatDay, toDay } from "../src/Config/dates.js";
import { corners, palette, sizes } from "../src/Config/theme.js";
import { showErrorToast } from "../src/stores/toastStore.js";

// The pickers work in local time; `new Date(day)` would be UTC, and the day before west of Greenwich.
const buildPickerProps = (day, onChange) => ({
    mode: "date",
    value: moment(day).toDate(),
    onValueChange: (_event, date) => onChange(toDay(date)),
});

/** A field that opens the system dialog. The library's component form would reopen it on a re-render. */
export const createAndroidDayPicker = DateTimePickerAndroid => {
    const AndroidDayPicker = ({ label, day, onChange }) => {
        const openDialog = () =>
            DateTimePickerAndroid.open({
                ...buildPickerProps(day, onChange),
                onError: () =>
                    showErrorToast("The calendar could not be opened."),
            });
        return (
            <Touchable
                aria-label={`${label}: ${formatDay(day)}`}
                style={[styles.box, styles.padded]}
                onPress={openDialog}
            >
                <Text variant="input">{formatDay(day)}</Text>
            </Touchable>
        );
    };
    return AndroidDayPicker;
};

/** The compact system picker. Its calendar is a popover, so it also opens from inside a sheet. */
export const createIosDayPicker = DateTimePicker => {
    const IosDayPicker = ({ label, day, onChange }) => (
        <View style={[styles.box, styles.centered]}>
            <DateTimePicker
                {...buildPickerProps(day, onChange)}
                display="compact"
                accentColor={palette.brand}
                accessibilityLabel={label}
            />
        </View>
    );
    return IosDayPicker;
};

const styles = StyleSheet.create({
    box: {
        minHeight: sizes.control,
        justifyContent: "center",
        borderWidth: 1,
        borderColor: palette.fieldBorder,
        borderRadius: corners.field,
        backgroundColor: palette.surface,
    },
    padded: { paddingHorizontal: sizes.cardGap },
    centered: { alignItems: "center" },
});
