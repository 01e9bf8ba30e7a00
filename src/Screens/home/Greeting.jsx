import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Icon, Row, Text, Touchable } from "../../Components/index.js";
import { space } from "../../Config/theme.js";
import { useSession } from "../../Hooks/useSession.js";

const Greeting = () => {
    const navigation = useNavigation();
    const { user, branch, workBranches } = useSession();
    const canSwitchBranch = workBranches.length > 1;
    const content = (
        <>
            <Text variant="heading" tone="inverse" numberOfLines={1}>
                Welcome, {user.name}
            </Text>
            <Row style={styles.branch}>
                <Text
                    variant="caption"
                    tone="inverse"
                    numberOfLines={1}
                    style={styles.branchName}
                >
                    {branch.name}
                </Text>
                {canSwitchBranch && (
                    <Icon name="chevron-down" tone="inverse" size={14} />
                )}
            </Row>
        </>
    );
    return canSwitchBranch ? (
        <Touchable
            accessibilityHint="Changes the branch"
            style={styles.greeting}
            onPress={() => navigation.navigate("BranchPicker")}
        >
            {content}
        </Touchable>
    ) : (
        <View style={styles.greeting}>{content}</View>
    );
};

const styles = StyleSheet.create({
    greeting: { flex: 1, padding: space.sm },
    branch: { gap: space.xs },
    branchName: { flexShrink: 1 },
});

export default Greeting;
