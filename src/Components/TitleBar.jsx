import {
    useNavigation,
    useNavigationState,
    useRoute,
} from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette, sizes, space } from "../Config/theme.js";
import IconButton from "./IconButton.jsx";
import Text from "./Text.jsx";

/** `actions` are IconButton props; falsy ones are skipped. `children` replace the back button and title. */
const TitleBar = ({ title, actions = [], children }) => {
    const navigation = useNavigation();
    const route = useRoute();
    const isRoot = useNavigationState(
        state => state.routes[0].key === route.key,
    );
    const { top, left, right } = useSafeAreaInsets();
    const shownActions = actions.filter(Boolean);
    const sideStyle = {
        width: Math.max(shownActions.length, 1) * sizes.touchTarget,
    };
    return (
        <View
            style={[
                styles.background,
                { paddingTop: top, paddingLeft: left, paddingRight: right },
            ]}
        >
            <View style={styles.bar}>
                {children ?? (
                    <>
                        <View style={sideStyle}>
                            {!isRoot && (
                                <IconButton
                                    icon="arrow-left"
                                    label="Back"
                                    tone="inverse"
                                    onPress={navigation.goBack}
                                />
                            )}
                        </View>
                        <Text
                            variant="heading"
                            tone="inverse"
                            align="center"
                            role="heading"
                            numberOfLines={1}
                            grow
                        >
                            {title}
                        </Text>
                    </>
                )}
                <View style={[styles.actions, sideStyle]}>
                    {shownActions.map(action => (
                        <IconButton
                            key={action.label}
                            tone="inverse"
                            {...action}
                        />
                    ))}
                </View>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    background: { backgroundColor: palette.brand },
    bar: {
        minHeight: 60,
        paddingHorizontal: space.sm,
        flexDirection: "row",
        alignItems: "center",
    },
    actions: { flexDirection: "row", justifyContent: "flex-end" },
});

export default TitleBar;
