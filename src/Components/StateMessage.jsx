import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme.js";
import Button from "./Button.jsx";
import IconDisc from "./IconDisc.jsx";
import Text from "./Text.jsx";

/** An empty, failed or blocked state: what happened and, with `action`, what to do next. */
const StateMessage = ({ icon, tone, title, message, action, children }) => (
    <View style={styles.container}>
        <IconDisc icon={icon} tone={tone} size={72} />
        <Text variant="heading" align="center">
            {title}
        </Text>
        <Text tone="muted" align="center">
            {message}
        </Text>
        {action && (
            <Button variant="outline" style={styles.action} {...action} />
        )}
        {children}
    </View>
);

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        padding: space.lg,
        alignItems: "center",
        justifyContent: "center",
        gap: space.sm,
    },
    action: { marginTop: space.sm, paddingHorizontal: space.lg },
});

export default StateMessage;
