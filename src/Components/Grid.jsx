import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme.js";

/** Lays its children out in `columnCount` equal columns. */
const Grid = ({ columnCount, children }) => (
    <View style={styles.grid}>
        {Children.map(
            children,
            child =>
                child && (
                    <View
                        style={[
                            styles.cell,
                            {
                                width: `${Math.floor(10_000 / columnCount) / 100}%`,
                            },
                        ]}
                    >
                        {child}
                    </View>
                ),
        )}
    </View>
);

const styles = StyleSheet.create({
    grid: { margin: -space.xs, flexDirection: "row", flexWrap: "wrap" },
    cell: { padding: space.xs },
});

export default Grid;
