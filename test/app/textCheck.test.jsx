import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { renderWithTextCheck } from "./support/renderWithTextCheck.jsx";

const ZeroAfterPress = () => {
    const [count, setCount] = useState(null);
    return (
        <Pressable role="button" onPress={() => setCount(0)}>
            {count}
        </Pressable>
    );
};

test("a bare string in the first render throws", () => {
    expect(() => renderWithTextCheck(<View>Total</View>)).toThrow(
        'The string "Total" is a child of <View>',
    );
});

test("a bare number in a later render throws", () => {
    renderWithTextCheck(<ZeroAfterPress />);

    expect(() => fireEvent.press(screen.getByRole("button"))).toThrow(
        'The string "0" is a child of <View>',
    );
});
