import { fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import {
    createAndroidDayPicker,
    createIosDayPicker,
} from "../../adapters/dayPickers.jsx";

const LOCAL_MIDNIGHT = new Date(2027, 0, 8);
const LATE_EVENING = new Date(2027, 1, 28, 23, 59);

const renderDayPicker = DayPicker => {
    const onChange = jest.fn();
    render(<DayPicker label="From" day="2027-01-08" onChange={onChange} />);
    return onChange;
};

// Each returns the props that reach the library, and the field's onChange.
const PICKER_OPENERS = {
    "Android dialog": () => {
        const open = jest.fn();
        const onChange = renderDayPicker(createAndroidDayPicker({ open }));
        fireEvent.press(
            screen.getByRole("button", { name: "From: 8 Jan 2027" }),
        );
        return { pickerProps: open.mock.lastCall[0], onChange };
    },
    "iOS picker": () => {
        const onChange = renderDayPicker(createIosDayPicker(View));
        return { pickerProps: screen.getByLabelText("From").props, onChange };
    },
};

describe.each(Object.entries(PICKER_OPENERS))("the %s", (_name, openPicker) => {
    test("starts at local midnight of the field's day", () => {
        expect(openPicker().pickerProps.value).toEqual(LOCAL_MIDNIGHT);
    });

    test("reports the local day of the chosen instant", () => {
        const { pickerProps, onChange } = openPicker();

        pickerProps.onValueChange({}, LATE_EVENING);

        expect(onChange).toHaveBeenCalledWith("2027-02-28");
    });
});
